import type { ProductInput, SupplierInput } from '../../src/features/catalog/schemas';
import { SeededRandom } from '../seed/seededRandom';
import { demoGoods, type DemoGood } from './demoGoods';
import { demoSuppliers } from './demoSuppliers';

const OFFERS_PER_GOOD = 8;
/** The first suppliers are general wholesalers, who hold the most popular offer of every good. */
const WHOLESALER_COUNT = 6;

const categories = [...new Set(demoGoods.map(good => good.category))];
const wholesalers = demoSuppliers.slice(0, WHOLESALER_COUNT);

/** Every other supplier sells one category. Rotating through them gives each some products. */
function listSpecialists(good: DemoGood): SupplierInput[] {
  const categoryIndex = categories.indexOf(good.category);
  const specialists = demoSuppliers
    .slice(WHOLESALER_COUNT)
    .filter((_, index) => index % categories.length === categoryIndex);
  const goodIndex = demoGoods.filter(({ category }) => category === good.category).indexOf(good);
  const startIndex = (goodIndex * (OFFERS_PER_GOOD - 1)) % specialists.length;
  return [...specialists, ...specialists].slice(startIndex, startIndex + OFFERS_PER_GOOD - 1);
}

function createOffers(good: DemoGood, rank: number): ProductInput[] {
  const random = new SeededRandom(good.name);
  const wholesaler = wholesalers[categories.indexOf(good.category) % WHOLESALER_COUNT];
  const suppliers = [...(wholesaler ? [wholesaler] : []), ...listSpecialists(good)];
  return suppliers.map((supplier, index) => ({
    ...good,
    supplierCode: supplier.code,
    sku: `SP${good.barcode}`,
    priceVnd: index === 0 ? good.priceVnd : Math.round((good.priceVnd * random.getInteger(95, 110)) / 10_000) * 100,
    minQty: good.packSize * random.pickElement(index === 0 ? [1, 1, 2] : [1, 2, 2, 3, 5]),
    active: true,
    // Every good appears once before any appears again.
    popularity: (OFFERS_PER_GOOD - index) * demoGoods.length - rank,
  }));
}

export function createDemoProducts(): ProductInput[] {
  return demoGoods.flatMap(createOffers);
}
