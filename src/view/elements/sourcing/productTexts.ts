import { formatInteger, formatQuantity, roundUpOrderQuantity } from '@tiemloc/domain';
import type { TFunction } from 'i18next';
import type { CatalogProduct } from '../../../shared/api/generated';

/** "Thùng 24 lon" */
export function describePack(t: TFunction, { packName, packSize, unit }: CatalogProduct): string {
  if (packSize === 1) {
    return t('source.soldSingly', { unit });
  }
  return `${packName.charAt(0).toUpperCase()}${packName.slice(1)} ${formatInteger(packSize)} ${unit}`;
}

/** "Tối thiểu 48 lon" */
export function describeMinimum(t: TFunction, product: CatalogProduct): string {
  return t('source.minimum', { qty: formatInteger(roundUpOrderQuantity(0, product)), unit: product.unit });
}

/** "2 thùng (48 lon)", or "50 lon" when that is no whole number of packs. */
export function describeQuantity(qty: number, { packName, packSize, unit }: CatalogProduct): string {
  const baseText = `${formatQuantity(qty)} ${unit}`;
  return packSize > 1 && qty % packSize === 0 ? `${qty / packSize} ${packName} (${baseText})` : baseText;
}
