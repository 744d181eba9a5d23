import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, RowGroup, SkeletonList } from '../../../design-system';
import type { RootScreenProps } from '../../../navigation/routes';
import { ErrorState } from '../../elements/ErrorState';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { CachedCatalogNotice } from './CachedCatalogNotice';
import { OfferRow } from './OfferRow';
import { ProductActionBar } from './ProductActionBar';
import { ProductSummary } from './ProductSummary';
import { useProductDetail } from './useProductDetail';

export function CatalogProductScreen({ route, navigation }: RootScreenProps<'CatalogProduct'>): ReactElement {
  const { t } = useTranslation();
  const { product, otherOffers, isLoading, error, reload } = useProductDetail(route.params.productId);
  const header = <ScreenHeader title={t('source.detailTitle')} subtitle={product?.category} />;

  if (!product) {
    return (
      <Screen>
        {header}
        {error ? (
          <ErrorState error={error} onRetry={reload} />
        ) : (
          <ScreenContent>
            <SkeletonList shape="tile" count={1} />
            <SkeletonList count={3} />
          </ScreenContent>
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      {header}
      <ScreenContent>
        <CachedCatalogNotice hasFailed={error !== undefined} onRetry={reload} />
        {!product.active && <Notice tone="danger" message={t('source.inactive')} />}
        <ProductSummary product={product} />
        {otherOffers.length > 0 && (
          <RowGroup title={t('source.otherOffers')}>
            {otherOffers.map(offer => (
              <OfferRow
                key={offer.id}
                offer={offer}
                product={product}
                onPress={() => navigation.replace('CatalogProduct', { productId: offer.id })}
              />
            ))}
          </RowGroup>
        )}
        {isLoading && otherOffers.length === 0 && <SkeletonList count={2} />}
      </ScreenContent>
      {product.active && <ProductActionBar product={product} />}
    </Screen>
  );
}
