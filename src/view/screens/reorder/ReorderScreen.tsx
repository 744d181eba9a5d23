import { FlashList } from '@shopify/flash-list';
import { formatDateTime, LOW_STOCK_DAYS, SALES_WINDOW_DAYS, TARGET_STOCK_DAYS } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, illustrations, Notice, SkeletonList, spacing, StateMessage, Text } from '../../../design-system';
import { useLoader } from '../../../hooks/useLoader';
import type { RootScreenProps } from '../../../navigation/routes';
import type { Item } from '../../../shared/api/generated';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { refreshReorderCandidates } from '../../../shared/redux/reorder/reorderOperations';
import { selectLowStockItems, selectReorderFetchedAt } from '../../../shared/redux/reorder/reorderSelectors';
import { ErrorState } from '../../elements/ErrorState';
import { Screen } from '../../elements/Screen';
import { contentStyles, ListSeparator, ScreenContent, ScreenToolbar } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { PurchaseSheet } from '../../elements/stock/PurchaseSheet';
import { LowStockItemCard } from './LowStockItemCard';
import { ReorderBar } from './ReorderBar';

export function ReorderScreen({ navigation }: RootScreenProps<'Reorder'>): ReactElement {
  const { t } = useTranslation();
  const { isLoading, error, retry } = useLoader(refreshReorderCandidates, useAppSelector(selectToday));
  const lowStockItems = useAppSelector(selectLowStockItems);
  const fetchedAt = useAppSelector(selectReorderFetchedAt);
  const [purchasedItem, setPurchasedItem] = useState<Item | null>(null);
  const count = lowStockItems.length;

  function renderContent(): ReactElement {
    if (count > 0) {
      return (
        <FlashList
          data={lowStockItems}
          keyExtractor={({ itemId }) => itemId}
          renderItem={({ item }) => <LowStockItemCard lowStockItem={item} onRecordPurchase={setPurchasedItem} />}
          ListFooterComponent={
            <Text variant="small" color="textTertiary" align="center" style={styles.footer}>
              {t('reorder.method', { windowDays: SALES_WINDOW_DAYS, targetDays: TARGET_STOCK_DAYS })}
            </Text>
          }
          ItemSeparatorComponent={ListSeparator}
          contentContainerStyle={contentStyles.list}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      );
    }
    if (isLoading) {
      return (
        <ScreenContent>
          <SkeletonList count={4} />
        </ScreenContent>
      );
    }
    if (error && fetchedAt === null) {
      return <ErrorState error={error} onRetry={retry} />;
    }
    return (
      <StateMessage
        illustration={illustrations.parcel}
        title={t('reorder.emptyTitle')}
        message={t('reorder.emptyMessage', { dayCount: LOW_STOCK_DAYS })}
      >
        <Button label={t('products.title')} variant="tonal" onPress={() => navigation.navigate('Products')} />
      </StateMessage>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('reorder.title')} subtitle={count > 0 ? t('products.count', { count }) : undefined} />
      {error !== undefined && fetchedAt !== null && (
        <ScreenToolbar>
          <Notice tone="warning" message={t('reorder.stale', { time: formatDateTime(fetchedAt) })} onPress={retry} />
        </ScreenToolbar>
      )}
      {renderContent()}
      {count > 0 && <ReorderBar />}
      {purchasedItem && <PurchaseSheet item={purchasedItem} onClose={() => setPurchasedItem(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg } });
