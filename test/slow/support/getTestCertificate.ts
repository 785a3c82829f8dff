import { LOOPBACK_HOST } from '@memory-companion/dev/startup/ports'
import { generate } from 'selfsigned'
import { Agent, setGlobalDispatcher } from 'undici'

const IP_ADDRESS_NAME_TYPE = 7

let certificate: ReturnType<typeof createTrustedCertificate> | undefined

/** Returns a self-signed certificate for the loopback address. This process's `fetch` trusts it. */
export function getTestCertificate() {
  certificate ??= createTrustedCertificate()
  return certificate
}

async function createTrustedCertificate() {
  const { cert, private: key } = await generate([{ name: 'commonName', value: LOOPBACK_HOST }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: LOOPBACK_HOST }] },
    ],
  })
  setGlobalDispatcher(new Agent({ connect: { ca: cert } }))
  return { cert, key }
}
