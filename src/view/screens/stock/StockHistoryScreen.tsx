import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, illustrations, Notice, SkeletonList, spacing, StateMessage } from '../../../design-system';
import type { RootScreenProps } from '../../../navigation/routes';
import type { Purchase } from '../../../shared/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectItem } from '../../../shared/redux/items/itemSelectors';
import { createMovementKey } from '../../../shared/redux/stock/stockHistorySelectors';
import { ErrorState } from '../../elements/ErrorState';
import { Screen } from '../../elements/Screen';
import { contentStyles, ListSeparator } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { StockSummary } from '../../elements/stock/StockSummary';
import { MovementCard } from './MovementCard';
import { useStockHistory, type StockHistory } from './useStockHistory';
import { VoidPurchaseDialog } from './VoidPurchaseDialog';

export function StockHistoryScreen({ route: { params } }: RootScreenProps<'StockHistory'>): ReactElement {
  const { t } = useTranslation();
  const item = useAppSelector(state => selectItem(state, params.itemId));
  const history = useStockHistory(params.itemId);
  const [purchaseToVoid, setPurchaseToVoid] = useState<Purchase | null>(null);
  const isIncomplete = history.error !== undefined && history.movements.length > 0;

  return (
    <Screen>
      <ScreenHeader title={t('stock.history.title')} subtitle={item?.name} />
      {item && (
        <FlashList
          data={history.movements}
          keyExtractor={createMovementKey}
          renderItem={({ item: movement }) => (
            <MovementCard movement={movement} unit={item.unit} onVoid={setPurchaseToVoid} />
          )}
          ListHeaderComponent={
            <Column gap="sm" style={styles.listHeader}>
              <StockSummary item={item} />
              {isIncomplete && (
                <Notice tone="warning" message={t('stock.history.incomplete')} onPress={history.reload} />
              )}
            </Column>
          }
          ListEmptyComponent={<EmptyHistory history={history} />}
          ItemSeparatorComponent={ListSeparator}
          contentContainerStyle={contentStyles.list}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={history.loadNextPage}
        />
      )}
      {item && purchaseToVoid && (
        <VoidPurchaseDialog purchase={purchaseToVoid} itemName={item.name} onClose={() => setPurchaseToVoid(null)} />
      )}
    </Screen>
  );
}

function EmptyHistory({ history }: { history: StockHistory }): ReactElement {
  const { t } = useTranslation();
  if (history.isLoading) {
    return <SkeletonList count={4} />;
  }
  if (history.error) {
    return <ErrorState error={history.error} onRetry={history.reload} />;
  }
  return (
    <StateMessage
      illustration={illustrations.parcel}
      title={t('stock.history.emptyTitle')}
      message={t('stock.history.emptyMessage')}
    />
  );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: spacing.md } });
