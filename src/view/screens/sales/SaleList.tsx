import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { BusinessDate } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipRow, illustrations, Notice, SkeletonList, StateMessage } from '../../../design-system';
import { useLoader } from '../../../hooks/useLoader';
import { useAppSelector } from '../../../shared/redux/hooks';
import { loadSalesOnDate } from '../../../shared/redux/sales/loadSales';
import { selectSalesOnDate } from '../../../shared/redux/sales/saleSelectors';
import { ErrorState } from '../../elements/ErrorState';
import { contentStyles, ListSeparator, ScreenContent, ScreenToolbar } from '../../elements/ScreenContent';
import { SaleCard } from './SaleCard';

export function SaleList({ date }: { date: BusinessDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLoading, error, retry } = useLoader(loadSalesOnDate, date);
  const sales = useAppSelector(state => selectSalesOnDate(state, date));
  const [showsOnlyVoided, setShowsOnlyVoided] = useState(false);
  const voidedSales = sales.filter(sale => sale.status === 'voided');

  if (sales.length === 0 && isLoading) {
    return (
      <ScreenContent>
        <SkeletonList />
      </ScreenContent>
    );
  }
  if (sales.length === 0) {
    return error ? (
      <ErrorState error={error} onRetry={retry} />
    ) : (
      <StateMessage
        illustration={illustrations.receipt}
        title={t('sales.emptyTitle')}
        message={t('sales.emptyMessage')}
      >
        <Button
          label={t('sell.title')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Sell' }, { pop: true })}
        />
      </StateMessage>
    );
  }
  return (
    <>
      <ScreenToolbar>
        {error ? <Notice tone="warning" message={t('sales.incomplete')} onPress={retry} /> : null}
        <ChipRow>
          <Chip
            label={t('common.all')}
            count={sales.length}
            isSelected={!showsOnlyVoided}
            onPress={() => setShowsOnlyVoided(false)}
          />
          {voidedSales.length > 0 && (
            <Chip
              label={t('sales.voided')}
              count={voidedSales.length}
              isSelected={showsOnlyVoided}
              onPress={() => setShowsOnlyVoided(true)}
            />
          )}
        </ChipRow>
      </ScreenToolbar>
      <FlashList
        data={showsOnlyVoided ? voidedSales : sales}
        keyExtractor={sale => sale.id}
        renderItem={({ item }) => <SaleCard sale={item} />}
        ItemSeparatorComponent={ListSeparator}
        contentContainerStyle={contentStyles.list}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
}
