import { addDays, getBusinessDate, type BusinessDate } from '@tiemloc/domain';
import { createPrivateKey, X509Certificate, type KeyObject } from 'node:crypto';
import { ApiError } from '../../../http/ApiError';
import type { SigningCredential } from '../schemas';

const MIN_MODULUS_BITS = 2048;

function createCredentialError(message: string): ApiError {
  return new ApiError(422, 'credential_invalid', message);
}

function parsePem(credential: SigningCredential): { certificate: X509Certificate; privateKey: KeyObject } {
  try {
    return {
      certificate: new X509Certificate(credential.certificatePem),
      privateKey: createPrivateKey(credential.privateKeyPem),
    };
  } catch {
    throw createCredentialError('certificatePem must be a PEM certificate, and privateKeyPem an unencrypted PEM key');
  }
}

/** Checks that the credential can sign for `taxCode` now. `validUntil` is the certificate's last whole day. */
export function parseCredential(
  credential: SigningCredential,
  taxCode: string,
  now: Date,
): SigningCredential & { validUntil: BusinessDate } {
  const { certificate, privateKey } = parsePem(credential);
  const modulusBits = privateKey.asymmetricKeyDetails?.modulusLength ?? 0;
  if (privateKey.asymmetricKeyType !== 'rsa' || modulusBits < MIN_MODULUS_BITS) {
    throw createCredentialError(`privateKeyPem must be an RSA key of at least ${MIN_MODULUS_BITS} bits`);
  }
  if (!certificate.checkPrivateKey(privateKey)) {
    throw createCredentialError('privateKeyPem does not belong to certificatePem');
  }
  if (!certificate.subject.split(/[^\d-]+/).includes(taxCode)) {
    throw createCredentialError("The subject of certificatePem does not contain the request's taxCode");
  }
  const expiry = new Date(Date.parse(certificate.validTo) + 1000);
  const validUntil = addDays(getBusinessDate(expiry), -1);
  if (new Date(certificate.validFrom) > now || validUntil < getBusinessDate(now)) {
    throw createCredentialError(`certificatePem is valid only from ${certificate.validFrom} to ${certificate.validTo}`);
  }
  return {
    certificatePem: certificate.toString(),
    privateKeyPem: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    validUntil,
  };
}
