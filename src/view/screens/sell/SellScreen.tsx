import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row } from '../../../design-system';
import { useDependencies } from '../../../hooks/useDependencies';
import { useItemFilter } from '../../../hooks/useItemFilter';
import type { Item, SellingUnit } from '../../../shared/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectGridItems } from '../../../shared/redux/items/selectGridItems';
import { UnsentInvoiceNotice } from '../../elements/invoices/UnsentInvoiceNotice';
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
import { SellChips } from './SellChips';
import { SellHeader } from './SellHeader';
import { SellSearchBar } from './SellSearchBar';
import { UnitSheet } from './UnitSheet';
import { useAddItem } from './useAddItem';

/** Every keystroke renders this component, so the parts that do not depend on the query are memoized. */
export function SellScreen(): ReactElement {
  const { t } = useTranslation();
  const addItem = useAddItem();
  const { haptics } = useDependencies();
  const itemIndex = useAppSelector(selectGridItems);
  const items = itemIndex.values;
  const { query, setQuery, category, setCategory, matches, prepareSearch } = useItemFilter(itemIndex);
  const [isAddingFreeText, setIsAddingFreeText] = useState(false);
  const [unitChoiceItem, setUnitChoiceItem] = useState<Item>();

  const clearQuery = useCallback(() => setQuery(''), [setQuery]);
  const openFreeText = useCallback(() => setIsAddingFreeText(true), []);
  const sellItem = useCallback(
    (item: Item, sellingUnit?: SellingUnit) => {
      haptics.trigger('tap');
      addItem(item, sellingUnit);
      setUnitChoiceItem(undefined);
    },
    [addItem, haptics],
  );

  const freeTextButton = <Button label={t('sell.sellFreeText')} variant="tonal" onPress={openFreeText} />;
  return (
    <Screen>
      <SellHeader />
      <ScreenToolbar>
        <SyncNotice />
        <UnsentInvoiceNotice />
        <Row gap="sm">
          <Column fill>
            <SellSearchBar value={query} onChangeText={setQuery} onFocus={prepareSearch} />
          </Column>
          <VoiceOrderButton />
        </Row>
        <MicrophoneHint />
        <SellChips
          hasItems={items.length > 0}
          category={category}
          onCategoryChange={setCategory}
          onAddFreeText={openFreeText}
        />
      </ScreenToolbar>
      {items.length === 0 && <NoItemsState shape="tile">{freeTextButton}</NoItemsState>}
      {items.length > 0 && matches.length === 0 && (
        <NoMatchingItemsState query={query}>{freeTextButton}</NoMatchingItemsState>
      )}
      {matches.length > 0 && (
        <ItemGrid
          items={matches}
          filterKey={`${category}/${query}`}
          onSelect={sellItem}
          onChooseUnit={setUnitChoiceItem}
        />
      )}
      <Checkout onSaleCompleted={clearQuery} />
      {unitChoiceItem && (
        <UnitSheet
          item={unitChoiceItem}
          onSelect={sellingUnit => sellItem(unitChoiceItem, sellingUnit)}
          onClose={() => setUnitChoiceItem(undefined)}
        />
      )}
      {isAddingFreeText && (
        <FreeTextLineSheet initialName={query} onAdded={clearQuery} onClose={() => setIsAddingFreeText(false)} />
      )}
    </Screen>
  );
}
