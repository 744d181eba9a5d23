import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { SearchBar, Sheet, SkeletonList, Text } from '../../../design-system';
import { useItemFilter } from '../../../hooks/useItemFilter';
import type { Item } from '../../../shared/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectItem } from '../../../shared/redux/items/itemSelectors';
import { selectGridItems } from '../../../shared/redux/items/selectGridItems';
import { ItemUnitRow } from './ItemUnitRow';

const MAX_VISIBLE_ITEM_COUNT = 20;

interface ItemPickerProps {
  /** Says what picking an item does. */
  hint: string;
  /** Listed first until the owner searches. */
  suggestedIds?: readonly (string | null)[];
  onSelect: (item: Item, unit: string) => void;
}

/** Picks one unit of one of the shop's items. */
export function ItemPickerSheet({ onClose, ...pickerProps }: ItemPickerProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('products.pick')} onClose={onClose}>
      <ItemPicker {...pickerProps} />
    </Sheet>
  );
}

function ItemPicker({ hint, suggestedIds = [], onSelect }: ItemPickerProps): ReactElement {
  const { t } = useTranslation();
  const { query, setQuery, matches } = useItemFilter(selectGridItems);
  const matchingItems = matches?.items ?? [];
  const suggestedItems = useAppSelector(
    state => suggestedIds.flatMap(id => selectItem(state, id ?? '') ?? []),
    shallowEqual,
  );
  const visibleItems = [
    ...new Set([...(query === '' ? suggestedItems : []), ...matchingItems.slice(0, MAX_VISIBLE_ITEM_COUNT)]),
  ];

  return (
    <>
      <Text color="textSecondary">{hint}</Text>
      <SearchBar value={query} onChangeText={setQuery} placeholder={t('products.pickSearch')} />
      <View>
        {visibleItems.flatMap(item =>
          [item, ...item.sellingUnits].map(({ unit }) => (
            <ItemUnitRow key={`${item.id}/${unit}`} item={item} unit={unit} onPress={() => onSelect(item, unit)} />
          )),
        )}
      </View>
      {!matches && <SkeletonList count={3} />}
      {matchingItems.length > visibleItems.length && (
        <Text color="textSecondary" align="center">
          {t('products.searchForMore')}
        </Text>
      )}
      {matches?.items.length === 0 && (
        <Text variant="label" color="textSecondary" align="center">
          {query === '' ? t('products.emptyTitle') : t('common.noMatches', { query })}
        </Text>
      )}
    </>
  );
}
