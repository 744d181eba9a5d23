import { DOMImplementation, DOMParser, XMLSerializer } from '@xmldom/xmldom';
import { createPrivateKey, webcrypto, X509Certificate as NodeCertificate } from 'node:crypto';
import { Application, Parse, setNodeDependencies, SignedXml } from 'xadesjs';
import { KeyInfoX509Data, X509Certificate } from 'xmldsigjs';
import type { SigningCredential } from '../../signatures/schemas';

const ALGORITHM = { name: 'RSASSA-PKCS1-v1_5', hash: 'SHA-256' };

setNodeDependencies({ DOMImplementation, DOMParser, XMLSerializer });
Application.setEngine('NodeJS', webcrypto);

/** Returns a detached XAdES-BES Signature element over the element of `xml` whose Id is `elementId`. */
export async function createXadesSignature(
  xml: string,
  elementId: string,
  credential: SigningCredential,
  signingTime: Date,
): Promise<string> {
  const keyBytes = createPrivateKey(credential.privateKeyPem).export({ type: 'pkcs8', format: 'der' });
  const privateKey = await webcrypto.subtle.importKey('pkcs8', keyBytes, ALGORITHM, false, ['sign']);
  const certificateBytes = new NodeCertificate(credential.certificatePem).raw;
  const certificate = new X509Certificate(new Uint8Array(certificateBytes));

  // The authority requires X509SubjectName, which the library's x509 option omits.
  const certificateData = new KeyInfoX509Data(certificate);
  certificateData.AddSubjectName(certificate.Subject);
  const signedXml = new SignedXml();
  signedXml.XmlSignature.KeyInfo.Add(certificateData);

  await signedXml.Sign(ALGORITHM, privateKey, Parse(xml), {
    references: [{ uri: `#${elementId}`, hash: ALGORITHM.hash, transforms: ['c14n'] }],
    signingCertificate: certificateBytes.toString('base64'),
    signingTime: { value: signingTime },
  });
  return signedXml.toString();
}
