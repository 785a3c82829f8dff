import { exitOnSetupError } from '@memory-companion/dev/startup/setupError'
import { createTemplateDatabase } from './acquireDatabase'

export default async function setUpTestRun(): Promise<() => Promise<void>> {
  const template = await createTemplateDatabase().catch(exitOnSetupError)
  return template.drop
}
