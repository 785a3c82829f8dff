import { SIGN_IN_LINK_PATH } from '@memory-companion/domain/auth'
import type { Api } from '../http/api'

/** The apps that may open the mailed link. A null platform opens it in the browser. */
export interface LinkAssociations {
  /** The team id and the bundle identifier, joined by a dot. */
  iosAppId: string | null
  android: { packageName: string; certificateFingerprints: string[] } | null
}

/** Serves the files with which iOS verifies universal links and Android verifies app links. */
export function registerLinkAssociationRoutes(
  api: Api,
  { iosAppId, android }: LinkAssociations,
): void {
  const schema = { hide: true }

  if (iosAppId) {
    api.get('/.well-known/apple-app-site-association', { schema }, () => ({
      applinks: { details: [{ appIDs: [iosAppId], components: [{ '/': SIGN_IN_LINK_PATH }] }] },
    }))
  }

  if (android) {
    api.get('/.well-known/assetlinks.json', { schema }, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: android.packageName,
          sha256_cert_fingerprints: android.certificateFingerprints,
        },
      },
    ])
  }
}
