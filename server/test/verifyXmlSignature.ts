import { XMLSerializer } from '@xmldom/xmldom';
import { X509Certificate } from 'node:crypto';
import { createRequire } from 'node:module';
import { findElement, findText, parseXml } from '../src/features/invoices/gateway/xml';

interface SignatureVerifier {
  loadSignature(signature: string): void;
  checkSignature(xml: string): boolean;
  getSignedReferences(): string[];
}

// An import would load the package's types, which add the browser's DOM declarations to the whole server.
const { SignedXml } = createRequire(import.meta.url)('xml-crypto') as {
  SignedXml: new (options: { publicCert: string }) => SignatureVerifier;
};

/**
 * Verifies the seller's signature with xml-crypto, which shares no signature code with xadesjs. Returns the names of
 * the elements that a valid signature covers, and none for an invalid one.
 */
export function listSignedElements(xml: string): string[] {
  const signature = findElement(parseXml(xml), 'DSCKS', 'NBan', 'ds:Signature');
  if (!signature) {
    return [];
  }
  const certificate = new X509Certificate(Buffer.from(findText(signature, 'ds:X509Certificate') ?? '', 'base64'));
  const verifier = new SignedXml({ publicCert: certificate.toString() });
  verifier.loadSignature(new XMLSerializer().serializeToString(signature));
  return verifier.checkSignature(xml) ? verifier.getSignedReferences().map(text => parseXml(text).nodeName) : [];
}
