import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, illustrations, SkeletonList, spacing, StateMessage } from '../../../design-system';
import { ErrorState } from '../../elements/ErrorState';
import type { CatalogSearch } from './useCatalogSearch';

interface EmptyCatalogStateProps {
  search: CatalogSearch;
  query: string;
  category: string | null;
  onClearQuery: () => void;
  onClearCategory: () => void;
  onRetry: () => void;
}

/** Takes the place of the grid while it has no product to show. */
export function EmptyCatalogState({
  search,
  query,
  category,
  onClearQuery,
  onClearCategory,
  onRetry,
}: EmptyCatalogStateProps): ReactElement {
  const { t } = useTranslation();

  if (search.error) {
    return <ErrorState error={search.error} onRetry={onRetry} />;
  }
  if (search.isLoading) {
    return (
      <View style={styles.skeleton}>
        <SkeletonList shape="tile" count={8} />
      </View>
    );
  }
  if (query === '' && category === null) {
    return (
      <StateMessage
        illustration={illustrations.parcel}
        title={t('source.emptyTitle')}
        message={t('source.emptyMessage')}
      >
        <Button label={t('common.retry')} icon={RotateCw} variant="tonal" onPress={onRetry} />
      </StateMessage>
    );
  }
  return (
    <StateMessage
      illustration={illustrations.magnifier}
      title={t('common.noMatches', { query: query || category })}
      message={category === null ? t('source.noMatchesHint') : t('source.noMatchesInCategory', { category })}
    >
      {category === null ? (
        <Button label={t('source.showAll')} variant="tonal" onPress={onClearQuery} />
      ) : (
        <Button label={t('source.searchAllCategories')} onPress={onClearCategory} />
      )}
    </StateMessage>
  );
}

const styles = StyleSheet.create({ skeleton: { flex: 1, overflow: 'hidden', padding: spacing.xs } });
