import { createSearchKey } from '@tiemloc/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ListRow, SearchBar, Text } from '../../../design-system';
import type { Item } from '../../../shared/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import { createItemSearchIndex } from '../../../shared/redux/items/itemSearch';
import { selectItems } from '../../../shared/redux/items/itemSelectors';
import { ItemThumbnail } from '../../elements/ItemThumbnail';

const MAX_CHOICES = 20;

function sortBySharedWords(items: readonly Item[], name: string): Item[] {
  const words = new Set(createSearchKey(name).split(' '));
  return items
    .map(item => ({
      item,
      sharedCount: createSearchKey(item.name)
        .split(' ')
        .filter(word => words.has(word)).length,
    }))
    .sort((a, b) => b.sharedCount - a.sharedCount)
    .map(({ item }) => item);
}

/** The shop's items, starting with those whose names resemble `productName`. */
export function ItemChoices({
  productName,
  onSelect,
}: {
  productName: string;
  onSelect: (item: Item) => void;
}): ReactElement {
  const { t } = useTranslation();
  const items = useAppSelector(selectItems);
  const [query, setQuery] = useState('');
  const index = useMemo(() => createItemSearchIndex(sortBySharedWords(items, productName)), [items, productName]);
  const matches = index.search(query).slice(0, MAX_CHOICES);

  return (
    <>
      <Text color="textSecondary">{t('orders.relinkQuestion', { name: productName })}</Text>
      <SearchBar value={query} onChangeText={setQuery} placeholder={t('orders.searchItems')} />
      <Column>
        {matches.map(item => (
          <ListRow
            key={item.id}
            leading={<ItemThumbnail itemId={item.id} name={item.name} size={44} />}
            title={item.name}
            subtitle={t('orders.countedIn', { unit: item.unit })}
            onPress={() => onSelect(item)}
          />
        ))}
      </Column>
      {matches.length === 0 && (
        <Text variant="label" color="textSecondary" align="center">
          {items.length === 0 ? t('orders.noItems') : t('common.noMatches', { query })}
        </Text>
      )}
    </>
  );
}
