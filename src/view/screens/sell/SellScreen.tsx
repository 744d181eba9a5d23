import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipRow, Column, Header, Row } from '../../../design-system';
import { useDependencies } from '../../../hooks/useDependencies';
import { useItemFilter } from '../../../hooks/useItemFilter';
import type { Item, SellingUnit } from '../../../shared/api/generated';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectDailyTotals } from '../../../shared/redux/sales/saleSelectors';
import { CategoryChips } from '../../elements/CategoryChips';
import { NoItemsState } from '../../elements/NoItemsState';
import { NoMatchingItemsState } from '../../elements/NoMatchingItemsState';
import { Screen } from '../../elements/Screen';
import { ScreenToolbar } from '../../elements/ScreenContent';
import { SyncNotice } from '../../elements/SyncNotice';
import { MicrophoneHint } from '../voice/MicrophoneHint';
import { VoiceOrderButton } from '../voice/VoiceOrderButton';
import { Checkout } from './Checkout';
import { FreeTextLineSheet } from './FreeTextLineSheet';
import { ItemGrid } from './ItemGrid';
import { SavedCartsChip } from './SavedCartsChip';
import { SellSearchBar } from './SellSearchBar';
import { UnitSheet } from './UnitSheet';
import { useAddItem } from './useAddItem';
import { useItemsByFrequency } from './useItemsByFrequency';

export function SellScreen(): ReactElement {
  const { t } = useTranslation();
  const addItem = useAddItem();
  const { haptics } = useDependencies();
  const items = useItemsByFrequency();
  const { query, setQuery, category, setCategory, matches, prepareSearch } = useItemFilter(items);
  const [isAddingFreeText, setIsAddingFreeText] = useState(false);
  const [unitChoiceItem, setUnitChoiceItem] = useState<Item>();

  const selectItem = useCallback(
    (item: Item, sellingUnit?: SellingUnit) => {
      haptics.trigger('tap');
      addItem(item, sellingUnit);
      setUnitChoiceItem(undefined);
    },
    [addItem, haptics],
  );

  const freeTextButton = (
    <Button label={t('sell.sellFreeText')} variant="tonal" onPress={() => setIsAddingFreeText(true)} />
  );
  return (
    <Screen>
      <SellHeader />
      <ScreenToolbar>
        <SyncNotice />
        <Row gap="sm">
          <Column fill>
            <SellSearchBar value={query} onChangeText={setQuery} onFocus={prepareSearch} />
          </Column>
          <VoiceOrderButton />
        </Row>
        <MicrophoneHint />
        <ChipRow>
          <SavedCartsChip />
          {items.length > 0 && (
            <>
              <Chip label={t('sell.freeText')} icon={Plus} onPress={() => setIsAddingFreeText(true)} />
              <CategoryChips allLabel={t('sell.frequent')} category={category} onChange={setCategory} />
            </>
          )}
        </ChipRow>
      </ScreenToolbar>
      {items.length === 0 && <NoItemsState shape="tile">{freeTextButton}</NoItemsState>}
      {items.length > 0 && matches.length === 0 && (
        <NoMatchingItemsState query={query}>{freeTextButton}</NoMatchingItemsState>
      )}
      {matches.length > 0 && (
        <ItemGrid
          items={matches}
          filterKey={`${category}/${query}`}
          onSelect={selectItem}
          onChooseUnit={setUnitChoiceItem}
        />
      )}
      <Checkout onSaleCompleted={() => setQuery('')} />
      {unitChoiceItem && (
        <UnitSheet
          item={unitChoiceItem}
          onSelect={sellingUnit => selectItem(unitChoiceItem, sellingUnit)}
          onClose={() => setUnitChoiceItem(undefined)}
        />
      )}
      {isAddingFreeText && (
        <FreeTextLineSheet
          initialName={query}
          onAdded={() => setQuery('')}
          onClose={() => setIsAddingFreeText(false)}
        />
      )}
    </Screen>
  );
}

function SellHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saleCount = useAppSelector(state => selectDailyTotals(state, selectToday(state)).saleCount);
  return (
    <Header
      title={t('sell.title')}
      subtitle={t('sell.soldToday', { count: saleCount })}
      actions={
        <Button
          label={t('sales.title')}
          icon={History}
          variant="neutral"
          size="medium"
          onPress={() => navigation.navigate('Sales')}
        />
      }
    />
  );
}
