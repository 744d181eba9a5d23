import { useEffect } from 'react';
import { useGetCatalogOverviewQuery, type CatalogOverview } from '../../../shared/api/generated';
import { cacheOverview, restoreCatalog } from '../../../shared/redux/catalog/catalogCache';
import { selectCachedOverview } from '../../../shared/redux/catalog/catalogSelectors';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';

/** Returns the server's overview, or the cached one until that arrives. */
export function useCatalogOverview(): { overview: CatalogOverview | undefined; reloadOverview: () => void } {
  const dispatch = useAppDispatch();
  const { data, refetch } = useGetCatalogOverviewQuery();
  const cachedOverview = useAppSelector(selectCachedOverview);

  useEffect(() => void dispatch(data ? cacheOverview(data) : restoreCatalog()), [dispatch, data]);

  return { overview: data ?? cachedOverview, reloadOverview: () => void refetch() };
}
