import 'reflect-metadata';
import { X509CertificateGenerator } from '@peculiar/x509';
import { addDays, getStartOfDay, type BusinessDate } from '@tiemloc/domain';
import { KeyObject, webcrypto } from 'node:crypto';
import type { SigningCredential } from '../src/features/signatures/schemas';

const ALGORITHM = {
  name: 'RSASSA-PKCS1-v1_5',
  hash: 'SHA-256',
  modulusLength: 2048,
  publicExponent: new Uint8Array([1, 0, 1]),
};
const USER_ID_ATTRIBUTE = '0.9.2342.19200300.100.1.1';
const VALID_FROM = new Date('2020-01-01T00:00:00Z');

/** Takes the place of the certificate that a certificate authority issues to the seller with `taxCode`. */
export async function createSelfSignedCredential(
  taxCode: string,
  validUntil: BusinessDate,
): Promise<SigningCredential> {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.createSelfSigned({
    name: [{ CN: ['Chứng thư thử nghiệm'] }, { [USER_ID_ATTRIBUTE]: [`MST:${taxCode}`] }],
    notBefore: VALID_FROM,
    notAfter: getStartOfDay(addDays(validUntil, 1)),
    signingAlgorithm: ALGORITHM,
    keys,
  });
  return {
    certificatePem: certificate.toString('pem'),
    privateKeyPem: KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
}
