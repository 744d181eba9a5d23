import { formatVnd, roundUpOrderQuantity } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, DetailRow, Divider, Text } from '../../../design-system';
import type { CatalogProduct } from '../../../shared/api/generated';
import { ProductThumbnail } from '../../elements/ProductThumbnail';
import { describePack, describeQuantity } from '../../elements/sourcing/productTexts';
import { SupplierName } from '../../elements/SupplierName';
import { UnitPrice } from './UnitPrice';

export function ProductSummary({ product }: { product: CatalogProduct }): ReactElement {
  const { t } = useTranslation();
  const { packName, packSize, priceVnd, barcode } = product;
  return (
    <Card>
      <ProductThumbnail product={product} size={148} width="100%" />
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {product.name}
        </Text>
        <SupplierName
          name={product.supplierName}
          isVerified={product.supplierVerified}
          variant="label"
          color="textSecondary"
        />
        <UnitPrice product={product} variant="amount" />
      </Column>
      <Divider />
      <Column gap="sm">
        <DetailRow label={t('source.pack')} value={describePack(t, product)} />
        {packSize > 1 && (
          <DetailRow label={t('source.packPrice', { packName })} value={formatVnd(priceVnd * packSize)} />
        )}
        <DetailRow
          label={t('source.minimumOrder')}
          value={describeQuantity(roundUpOrderQuantity(0, product), product)}
        />
        {barcode !== null && <DetailRow label={t('source.barcode')} value={barcode} />}
      </Column>
    </Card>
  );
}
