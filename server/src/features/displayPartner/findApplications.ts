import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import { createNotFoundError } from '../../http/ApiError';
import type { DisplayApplication } from './schemas';
import { displayApplications, displayPhotos } from './tables';

export function convertToApplication(row: typeof displayApplications.$inferSelect): DisplayApplication {
  return { ...row, photoUrl: `/display-applications/${row.id}/photo`, createdAt: row.createdAt.toISOString() };
}

export async function findDisplayApplications(
  database: Queryable,
  shopId: string,
  ids: string[],
): Promise<DisplayApplication[]> {
  const rows = await database
    .select()
    .from(displayApplications)
    .where(and(eq(displayApplications.shopId, shopId), equalsAny(displayApplications.id, ids)));
  return rows.map(convertToApplication);
}

export async function getApplicationByNumber(database: Queryable, number: number): Promise<DisplayApplication> {
  const [row] = await database.select().from(displayApplications).where(eq(displayApplications.number, number));
  if (!row) {
    throw createNotFoundError('Display application', String(number));
  }
  return convertToApplication(row);
}

export async function getPhoto(database: Queryable, shopId: string, applicationId: string): Promise<Buffer> {
  const [photo] = await database
    .select()
    .from(displayPhotos)
    .where(and(eq(displayPhotos.shopId, shopId), eq(displayPhotos.applicationId, applicationId)));
  if (!photo) {
    throw createNotFoundError('Display application', applicationId);
  }
  return photo.jpeg;
}
