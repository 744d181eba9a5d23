import { asc } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import type { SignaturePackage } from './schemas';
import { signaturePackages } from './tables';

/** The shortest term comes first. */
export function listPackages(database: Queryable): Promise<SignaturePackage[]> {
  return database
    .select()
    .from(signaturePackages)
    .orderBy(asc(signaturePackages.monthCount), asc(signaturePackages.id));
}

export async function listOfferedPackages(database: Queryable): Promise<SignaturePackage[]> {
  return (await listPackages(database)).filter(signaturePackage => signaturePackage.isOffered);
}

export async function savePackage(database: Queryable, signaturePackage: SignaturePackage): Promise<SignaturePackage> {
  await database
    .insert(signaturePackages)
    .values(signaturePackage)
    .onConflictDoUpdate({ target: signaturePackages.id, set: signaturePackage });
  return signaturePackage;
}
