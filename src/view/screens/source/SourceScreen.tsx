import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SearchBar, sizes, spacing } from '../../../design-system';
import { Screen } from '../../elements/Screen';
import { ScreenToolbar } from '../../elements/ScreenContent';
import { CachedCatalogNotice } from './CachedCatalogNotice';
import { CategoryChipRow } from './CategoryChipRow';
import { CategoryRail, RAIL_WIDTH } from './CategoryRail';
import { EmptyCatalogState } from './EmptyCatalogState';
import { ProductGrid } from './ProductGrid';
import { ScanButton } from './ScanButton';
import { SourceHeader } from './SourceHeader';
import { SourcingCartBar } from './SourcingCartBar';
import { useCatalogOverview } from './useCatalogOverview';
import { useCatalogSearch } from './useCatalogSearch';

const RAIL_MIN_WINDOW_WIDTH = 390;
const RESULTS_PADDING = 10;

export function SourceScreen(): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<string | null>(null);
  const { overview, reloadOverview } = useCatalogOverview();
  const search = useCatalogSearch(query, category);

  const categories = overview?.categories ?? [];
  const categoryFilter = { categories, category, onChange: setCategory };
  const isNarrow = width < RAIL_MIN_WINDOW_WIDTH * fontScale;
  const hasRail = categories.length > 0 && !isNarrow;
  const hasProducts = search.products.length > 0;

  function reload(): void {
    reloadOverview();
    search.reload();
  }

  function searchBarcode(barcode: string): void {
    setCategory(null);
    setQuery(barcode);
  }

  return (
    <Screen>
      <SourceHeader supplierCount={overview?.supplierCount} isNarrow={isNarrow} />
      <ScreenToolbar>
        <SearchBar
          value={query}
          onChangeText={setQuery}
          aria-label={t('source.search')}
          placeholder={isNarrow ? t('source.searchShort') : t('source.search')}
          trailing={<ScanButton onScan={searchBarcode} />}
        />
        {hasProducts && <CachedCatalogNotice hasFailed={search.error !== undefined} onRetry={reload} />}
        {categories.length > 0 && isNarrow && <CategoryChipRow {...categoryFilter} />}
      </ScreenToolbar>
      <View style={styles.body}>
        {hasRail && <CategoryRail {...categoryFilter} />}
        <View style={[styles.results, hasRail && styles.resultsBesideRail]}>
          {hasProducts ? (
            <ProductGrid
              search={search}
              filterKey={`${category}/${query}`}
              width={
                Math.min(width, sizes.maxContentWidth) - RESULTS_PADDING - (hasRail ? RAIL_WIDTH : RESULTS_PADDING)
              }
              onRefresh={reload}
            />
          ) : (
            <EmptyCatalogState
              search={search}
              query={query.trim()}
              category={category}
              onClearQuery={() => setQuery('')}
              onClearCategory={() => setCategory(null)}
              onRetry={reload}
            />
          )}
        </View>
      </View>
      <SourcingCartBar />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', paddingTop: spacing.sm },
  results: { flex: 1, paddingHorizontal: RESULTS_PADDING },
  resultsBesideRail: { paddingLeft: 3, paddingRight: RESULTS_PADDING - 3 },
});
