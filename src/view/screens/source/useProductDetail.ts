import { useEffect } from 'react';
import { useGetCatalogProductQuery, type CatalogProduct } from '../../../shared/api/generated';
import { cacheProducts, restoreCatalog } from '../../../shared/redux/catalog/catalogCache';
import { selectCachedOtherOffers, selectCachedProduct } from '../../../shared/redux/catalog/catalogSelectors';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';

interface ProductDetail {
  product: CatalogProduct | undefined;
  otherOffers: readonly CatalogProduct[];
  isLoading: boolean;
  /** Undefined unless the last request failed. */
  error: unknown;
  reload: () => void;
}

/** Shows the cached product at once, and the server's as soon as it arrives. */
export function useProductDetail(id: string): ProductDetail {
  const dispatch = useAppDispatch();
  const { currentData: detail, error, isFetching, refetch } = useGetCatalogProductQuery({ id });
  const product = useAppSelector(state => detail?.product ?? selectCachedProduct(state, id));
  const otherOffers = useAppSelector(state => detail?.otherOffers ?? selectCachedOtherOffers(state, id));

  useEffect(
    () => void dispatch(detail ? cacheProducts([detail.product, ...detail.otherOffers]) : restoreCatalog()),
    [dispatch, detail],
  );

  return {
    product,
    otherOffers,
    isLoading: isFetching,
    error: isFetching ? undefined : error,
    reload: () => void refetch(),
  };
}
