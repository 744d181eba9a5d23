import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row } from '../../../design-system';
import { useDependencies } from '../../../hooks/useDependencies';
import { useItemFilter } from '../../../hooks/useItemFilter';
import type { Item, SellingUnit } from '../../../shared/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectItemCount } from '../../../shared/redux/items/itemSelectors';
import { selectGridItems } from '../../../shared/redux/items/selectGridItems';
import { UnsentInvoiceNotice } from '../../elements/invoices/UnsentInvoiceNotice';
import { ItemsSkeleton } from '../../elements/ItemsSkeleton';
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
  const hasItems = useAppSelector(state => selectItemCount(state) > 0);
  const { query, setQuery, category, setCategory, matches } = useItemFilter(selectGridItems);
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
            <SellSearchBar value={query} onChangeText={setQuery} />
          </Column>
          <VoiceOrderButton />
        </Row>
        <MicrophoneHint />
        <SellChips
          hasItems={hasItems}
          category={category}
          onCategoryChange={setCategory}
          onAddFreeText={openFreeText}
        />
      </ScreenToolbar>
      {!matches && <ItemsSkeleton shape="tile" />}
      {matches && !matches.hasItems && <NoItemsState shape="tile">{freeTextButton}</NoItemsState>}
      {matches?.hasItems && matches.items.length === 0 && (
        <NoMatchingItemsState query={query}>{freeTextButton}</NoMatchingItemsState>
      )}
      {matches && matches.items.length > 0 && (
        <ItemGrid
          items={matches.items}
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
