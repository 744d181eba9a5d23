import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { BusinessDate } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Chip,
  ChipRow,
  Column,
  illustrations,
  Notice,
  SkeletonList,
  spacing,
  StateMessage,
} from '../../../design-system';
import { useLoader } from '../../../hooks/useLoader';
import { useAppSelector } from '../../../shared/redux/hooks';
import { loadSalesOnDate } from '../../../shared/redux/sales/loadSales';
import { selectSalesOnDate } from '../../../shared/redux/sales/saleSelectors';
import { ErrorState } from '../../elements/ErrorState';
import { contentStyles, ListSeparator } from '../../elements/ScreenContent';
import { listSaleGroups, type SaleGroup } from './listSaleGroups';
import { SaleCard } from './SaleCard';

/** A day's sales. `header` scrolls with them, which leaves a small phone room for the list. */
export function SaleList({ date, header }: { date: BusinessDate; header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { isLoading, error, retry } = useLoader(loadSalesOnDate, date);
  const sales = useAppSelector(state => selectSalesOnDate(state, date));
  const [chosenLabelKey, setChosenLabelKey] = useState<SaleGroup['labelKey']>();
  const groups = listSaleGroups(sales);
  const selectedGroup = groups.find(group => group.labelKey === chosenLabelKey) ?? groups[0];

  const listHeader = (
    <Column gap="sm" style={styles.header}>
      {header}
      {error && sales.length > 0 ? <Notice tone="warning" message={t('sales.incomplete')} onPress={retry} /> : null}
      {groups.length > 0 && (
        <ChipRow>
          {groups.map(group => (
            <Chip
              key={group.labelKey}
              label={t(group.labelKey)}
              count={group.sales.length}
              isSelected={group === selectedGroup}
              onPress={() => setChosenLabelKey(group.labelKey)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
  const emptyState = error ? <ErrorState error={error} onRetry={retry} /> : <NoSalesState />;
  return (
    <FlashList
      data={selectedGroup?.sales ?? sales}
      keyExtractor={sale => sale.id}
      renderItem={({ item }) => <SaleCard sale={item} />}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={isLoading ? <SkeletonList /> : emptyState}
      ItemSeparatorComponent={ListSeparator}
      contentContainerStyle={contentStyles.list}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

function NoSalesState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateMessage illustration={illustrations.receipt} title={t('sales.emptyTitle')} message={t('sales.emptyMessage')}>
      <Button label={t('sell.title')} onPress={() => navigation.navigate('Tabs', { screen: 'Sell' }, { pop: true })} />
    </StateMessage>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
