import { chooseSignature, type BusinessDate, type SignatureStatus } from '@tiemloc/domain';
import { and, asc, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { getOnlyRow } from '../../database/getOnlyRow';
import { equalsAny } from '../../database/sqlFragments';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { decryptSecret } from './encryption';
import type { SignatureRequest, SigningCredential } from './schemas';
import { signatureRequests, type SignatureRequestRow } from './tables';

const QUEUE_PAGE_SIZE = 200;

export function convertRowToRequest(row: SignatureRequestRow): SignatureRequest {
  const { encryptedIdNumber, encryptedPrivateKey, certificatePem, maskedIdNumber, packageId, ...fields } = row;
  return { ...fields, idNumber: maskedIdNumber, package: packageId, createdAt: row.createdAt.toISOString() };
}

export function listShopRequestRows(database: Queryable, shopId: string): Promise<SignatureRequestRow[]> {
  return database.select().from(signatureRequests).where(eq(signatureRequests.shopId, shopId));
}

export async function findSignatureRequests(
  database: Queryable,
  shopId: string,
  ids: string[],
): Promise<SignatureRequest[]> {
  const rows = await database
    .select()
    .from(signatureRequests)
    .where(and(eq(signatureRequests.shopId, shopId), equalsAny(signatureRequests.id, ids)));
  return rows.map(convertRowToRequest);
}

/** The oldest requests of all shops, for operations. */
export async function listRequestsByStatus(
  database: Queryable,
  statuses: SignatureStatus[],
): Promise<SignatureRequest[]> {
  const rows = await database
    .select()
    .from(signatureRequests)
    .where(inArray(signatureRequests.status, statuses))
    .orderBy(asc(signatureRequests.createdAt))
    .limit(QUEUE_PAGE_SIZE);
  return rows.map(convertRowToRequest);
}

/** Throws 409 unless the shop can sign for the seller with `taxCode`. */
export async function getActiveSignature(
  database: Queryable,
  seller: { id: string; taxCode: string | null },
  today: BusinessDate,
): Promise<SignatureRequestRow> {
  const { signature, violation } = chooseSignature(
    await listShopRequestRows(database, seller.id),
    seller.taxCode,
    today,
  );
  if (violation) {
    throw new ApiError(409, violation.code, violation.message);
  }
  return signature;
}

export async function getSigningCredential(
  { database, settings }: Dependencies,
  shopId: string,
  id: string,
): Promise<SigningCredential> {
  const { certificatePem, encryptedPrivateKey } = getOnlyRow(
    await database
      .select()
      .from(signatureRequests)
      .where(and(eq(signatureRequests.shopId, shopId), eq(signatureRequests.id, id))),
  );
  if (certificatePem === null || encryptedPrivateKey === null) {
    throw new Error(`Signature request ${id} has no certificate`);
  }
  return { certificatePem, privateKeyPem: await decryptSecret(settings, encryptedPrivateKey) };
}
