import { showTabAlert } from '@memory-companion/app/device/tabAlerts'
import type { PushContent } from './displayPush'

export async function displayPush({ title, data }: PushContent): Promise<void> {
  showTabAlert({ ...data, title })
}
