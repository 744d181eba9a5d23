import type { Dependencies } from '../../src/dependencies';
import { signaturePackages } from '../../src/features/signatures/tables';

/** Sample prices. In production, operations set the packages with the CLI. */
export async function seedSignaturePackages({ database }: Dependencies): Promise<void> {
  await database
    .insert(signaturePackages)
    .values([
      { id: '1-year', monthCount: 12, priceVnd: 590_000, listPriceVnd: 990_000, isOffered: true },
      { id: '2-year', monthCount: 24, priceVnd: 990_000, listPriceVnd: 1_790_000, isOffered: true },
      { id: '3-year', monthCount: 36, priceVnd: 1_290_000, listPriceVnd: 2_490_000, isOffered: true },
    ])
    .onConflictDoNothing();
}
