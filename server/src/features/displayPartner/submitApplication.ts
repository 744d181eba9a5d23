import { canApplyForDisplay } from '@tiemloc/domain';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { getOnlyRow } from '../../database/getOnlyRow';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { runShopTransaction } from '../changes/runShopTransaction';
import { encodePhoto } from './encodePhoto';
import { convertToApplication } from './findApplications';
import type { ApplicationInput, DisplayApplication } from './schemas';
import { displayApplications, displayPhotos } from './tables';

export async function submitApplication(
  { database, clock }: Dependencies,
  shopId: string,
  { id = randomUUID(), placement, photoBase64 }: ApplicationInput,
): Promise<DisplayApplication> {
  // Encoding precedes the transaction, so that it does not hold the shop's lock.
  const jpeg = await encodePhoto(photoBase64);
  return runShopTransaction(database, shopId, async ({ transaction, markChanged }) => {
    const storedRows = await transaction
      .select()
      .from(displayApplications)
      .where(eq(displayApplications.shopId, shopId));
    const replayedRow = storedRows.find(row => row.id === id);
    if (replayedRow) {
      return convertToApplication(replayedRow);
    }
    if (!canApplyForDisplay(storedRows)) {
      throw new ApiError(409, 'display_application_exists', 'The shop already has an application that is not rejected');
    }
    const rows = await transaction
      .insert(displayApplications)
      .values({ shopId, id, placement, status: 'submitted', createdAt: clock.now() })
      .returning();
    await transaction.insert(displayPhotos).values({ shopId, applicationId: id, jpeg });
    markChanged('displayApplications', [id]);
    return convertToApplication(getOnlyRow(rows));
  });
}
