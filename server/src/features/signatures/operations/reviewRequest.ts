import { isOpenSignatureRequest, type SignatureStatus } from '@tiemloc/domain';
import { and, eq } from 'drizzle-orm';
import { getOnlyRow } from '../../../database/getOnlyRow';
import type { Dependencies } from '../../../dependencies';
import { ApiError, createNotFoundError } from '../../../http/ApiError';
import { users } from '../../auth/tables';
import { runShopTransaction } from '../../changes/runShopTransaction';
import { shops } from '../../shops/tables';
import { decryptSecret, encryptSecret } from '../encryption';
import { convertRowToRequest } from '../findSignatureRequests';
import type { SignatureRequest, SignatureVerification, SigningCredential } from '../schemas';
import { signatureRequests, type SignatureRequestRow } from '../tables';
import { parseCredential } from './parseCredential';

async function getRequestRow({ database }: Dependencies, id: string): Promise<SignatureRequestRow> {
  const [row] = await database.select().from(signatureRequests).where(eq(signatureRequests.id, id));
  if (!row) {
    throw createNotFoundError('Signature request', id);
  }
  return row;
}

/** Only an open request changes. A request that already has the new status is returned unchanged. */
function changeStatus(
  { database, clock }: Dependencies,
  { shopId, id }: SignatureRequestRow,
  change: Partial<SignatureRequestRow> & { status: SignatureStatus },
): Promise<SignatureRequest> {
  return runShopTransaction(database, shopId, async ({ transaction, markChanged }) => {
    const isRequest = and(eq(signatureRequests.shopId, shopId), eq(signatureRequests.id, id));
    const row = getOnlyRow(await transaction.select().from(signatureRequests).where(isRequest));
    if (row.status === change.status) {
      return convertRowToRequest(row);
    }
    if (!isOpenSignatureRequest(row)) {
      throw new ApiError(409, 'signature_request_closed', `Signature request ${id} is already ${row.status}`);
    }
    const statusHistory = [...row.statusHistory, { status: change.status, at: clock.now().toISOString() }];
    await transaction
      .update(signatureRequests)
      .set({ ...change, statusHistory })
      .where(isRequest);
    markChanged('signatureRequests', [id]);
    return convertRowToRequest({ ...row, ...change, statusHistory });
  });
}

/** The only way to read the whole ID number. It is a write, so the audit log records who read it. */
export async function startVerification(dependencies: Dependencies, id: string): Promise<SignatureVerification> {
  const row = await getRequestRow(dependencies, id);
  const request = await changeStatus(dependencies, row, { status: 'verifying' });
  const { ownerPhone } = getOnlyRow(
    await dependencies.database
      .select({ ownerPhone: users.phone })
      .from(shops)
      .innerJoin(users, eq(users.id, shops.ownerId))
      .where(eq(shops.id, row.shopId)),
  );
  return { ...request, ownerPhone, idNumber: await decryptSecret(dependencies.settings, row.encryptedIdNumber) };
}

export async function rejectRequest(dependencies: Dependencies, id: string, reason: string): Promise<SignatureRequest> {
  const row = await getRequestRow(dependencies, id);
  return changeStatus(dependencies, row, { status: 'rejected', rejectionReason: reason });
}

export async function activateRequest(
  dependencies: Dependencies,
  id: string,
  credential: SigningCredential,
): Promise<SignatureRequest> {
  const row = await getRequestRow(dependencies, id);
  const { privateKeyPem, ...certificate } = parseCredential(credential, row.taxCode, dependencies.clock.now());
  if (row.certificatePem !== null && row.certificatePem !== certificate.certificatePem) {
    throw new ApiError(409, 'signature_request_closed', `Signature request ${id} is active with another certificate`);
  }
  const encryptedPrivateKey = await encryptSecret(dependencies.settings, privateKeyPem);
  return changeStatus(dependencies, row, { status: 'active', ...certificate, encryptedPrivateKey });
}
