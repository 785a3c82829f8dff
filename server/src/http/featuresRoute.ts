import { featuresSchema } from '@memory-companion/domain/features'
import { describeBilling } from '../billing/describeBilling'
import type { Services } from '../services'
import type { Api } from './api'

export function registerFeaturesRoute(api: Api, services: Services): void {
  const { appleIdentity, googleIdentity } = services
  const schema = {
    summary: 'List the optional services that are configured',
    response: { 200: featuresSchema },
  }
  api.get('/features', { schema }, () => ({
    push: services.push !== null,
    appleSignIn: appleIdentity !== null,
    googleSignIn: googleIdentity && { webClientId: googleIdentity.webClientId },
    billing: describeBilling(services),
  }))
}
