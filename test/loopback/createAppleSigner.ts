import { webcrypto } from 'node:crypto'
import {
  AuthorityInfoAccessExtension,
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509'
import { SignJWT, type JWTPayload } from 'jose'

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' }
const ASN1_NULL = new Uint8Array([5, 0])
const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1'
const APPLE_RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1'

/** Creates a root of our own, and signs payloads with a certificate chain shaped like Apple's. */
export async function createAppleSigner(ocspUrl: string) {
  const authorityExtension = new BasicConstraintsExtension(true)
  const ocspExtension = new AuthorityInfoAccessExtension({ ocsp: ocspUrl })
  const root = await createCertificate('CN=Test root', [authorityExtension])
  const intermediate = await createCertificate(
    'CN=Test intermediate',
    [authorityExtension, ocspExtension, new Extension(APPLE_INTERMEDIATE_OID, false, ASN1_NULL)],
    root,
  )
  const leaf = await createCertificate(
    'CN=Test signer',
    [ocspExtension, new Extension(APPLE_RECEIPT_SIGNER_OID, false, ASN1_NULL)],
    intermediate,
  )
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'))
  return {
    rootCertificate: root.der,
    signPayload: (payload: JWTPayload) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  }
}

async function createCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: { subject: string; privateKey: webcrypto.CryptoKey },
) {
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(ALGORITHM, false, ['sign'])
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    publicKey,
    extensions,
  })
  return { subject, privateKey, der: Buffer.from(certificate.rawData) }
}
