import { z } from 'zod'
import { commaSeparatedListSchema, fileContentSchema } from './settingSchemas'

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Expected comma-separated IP addresses or CIDR ranges',
)

const variablesSchema = z.object({
  PROCESS_ROLE: z.enum(['all', 'api', 'worker'], 'Expected all, api or worker').default('all'),
  HOST: z.string().optional(),
  PORT: z.coerce.number('Expected a port from 0 to 65535').int().min(0).max(65_535).default(3000),
  TLS_CERT_FILE: fileContentSchema.optional(),
  TLS_KEY_FILE: fileContentSchema.optional(),
  TRUSTED_PROXIES: commaSeparatedListSchema.pipe(z.array(proxyAddressSchema).min(1)).optional(),
})
export type ProcessSettings = z.infer<typeof variablesSchema>

export const processSettingsSchema = variablesSchema
  .refine(hasTransportSecurity, {
    path: ['TLS_CERT_FILE'],
    error: 'Set it and TLS_KEY_FILE, or set TRUSTED_PROXIES to the proxy that terminates TLS',
  })
  .refine(({ TLS_CERT_FILE, TLS_KEY_FILE }) => !TLS_CERT_FILE || TLS_KEY_FILE, {
    path: ['TLS_KEY_FILE'],
    error: 'Expected the private key of TLS_CERT_FILE',
  })

function hasTransportSecurity(settings: ProcessSettings): boolean {
  const { PROCESS_ROLE, TLS_CERT_FILE, TLS_KEY_FILE, TRUSTED_PROXIES } = settings
  if (PROCESS_ROLE === 'worker' || TLS_CERT_FILE) return true
  return TRUSTED_PROXIES !== undefined && TLS_KEY_FILE === undefined
}
