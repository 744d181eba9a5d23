import { isOpenSignatureRequest, maskIdNumber } from '@tiemloc/domain';
import { randomUUID } from 'node:crypto';
import { getOnlyRow } from '../../database/getOnlyRow';
import type { Dependencies, Settings } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { runShopTransaction } from '../changes/runShopTransaction';
import { decryptSecret, encryptSecret } from './encryption';
import { convertRowToRequest, listShopRequestRows } from './findSignatureRequests';
import { listOfferedPackages } from './packages';
import type { SignatureInput, SignatureRequest } from './schemas';
import { signatureRequests, type SignatureRequestRow } from './tables';

async function isReplayOf(settings: Settings, row: SignatureRequestRow, input: SignatureInput): Promise<boolean> {
  return (
    row.legalName === input.legalName &&
    row.taxCode === input.taxCode &&
    row.packageId === input.package &&
    (await decryptSecret(settings, row.encryptedIdNumber)) === input.idNumber
  );
}

/** A shop has at most one open request. Repeating it returns it unchanged. */
export function requestSignature(
  { database, clock, settings }: Dependencies,
  shopId: string,
  input: SignatureInput,
): Promise<SignatureRequest> {
  return runShopTransaction(database, shopId, async ({ transaction, markChanged }) => {
    const openRow = (await listShopRequestRows(transaction, shopId)).find(isOpenSignatureRequest);
    if (openRow) {
      if (!(await isReplayOf(settings, openRow, input))) {
        throw new ApiError(409, 'signature_request_open', `Signature request ${openRow.id} is ${openRow.status}`);
      }
      return convertRowToRequest(openRow);
    }
    const packages = await listOfferedPackages(transaction);
    const signaturePackage = packages.find(({ id }) => id === input.package);
    if (!signaturePackage) {
      const offeredIds = packages.map(({ id }) => id).join(', ');
      throw new ApiError(409, 'signature_package_unavailable', `package is ${input.package}; offered: [${offeredIds}]`);
    }
    const now = clock.now();
    const row = getOnlyRow(
      await transaction
        .insert(signatureRequests)
        .values({
          shopId,
          id: randomUUID(),
          legalName: input.legalName,
          taxCode: input.taxCode,
          encryptedIdNumber: await encryptSecret(settings, input.idNumber),
          maskedIdNumber: maskIdNumber(input.idNumber),
          packageId: signaturePackage.id,
          monthCount: signaturePackage.monthCount,
          priceVnd: signaturePackage.priceVnd,
          status: 'submitted',
          statusHistory: [{ status: 'submitted', at: now.toISOString() }],
          createdAt: now,
        })
        .returning(),
    );
    markChanged('signatureRequests', [row.id]);
    return convertRowToRequest(row);
  });
}
