import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ListRow, SearchBar, SkeletonList, Text } from '../../../design-system';
import { useItemFilter } from '../../../hooks/useItemFilter';
import type { Item } from '../../../shared/api/generated';
import { createSimilarItemsSelector } from '../../../shared/redux/items/createSimilarItemsSelector';
import { ItemThumbnail } from '../../elements/ItemThumbnail';

const MAX_CHOICES = 20;

/** The shop's items, starting with those whose names resemble `productName`. */
export function ItemChoices({
  productName,
  onSelect,
}: {
  productName: string;
  onSelect: (item: Item) => void;
}): ReactElement {
  const { t } = useTranslation();
  const selectSimilarItems = useMemo(() => createSimilarItemsSelector(productName), [productName]);
  const { query, setQuery, matches } = useItemFilter(selectSimilarItems);

  return (
    <>
      <Text color="textSecondary">{t('orders.relinkQuestion', { name: productName })}</Text>
      <SearchBar value={query} onChangeText={setQuery} placeholder={t('orders.searchItems')} />
      <Column>
        {matches?.items.slice(0, MAX_CHOICES).map(item => (
          <ListRow
            key={item.id}
            leading={<ItemThumbnail itemId={item.id} name={item.name} size={44} />}
            title={item.name}
            subtitle={t('orders.countedIn', { unit: item.unit })}
            onPress={() => onSelect(item)}
          />
        ))}
      </Column>
      {!matches && <SkeletonList count={3} />}
      {matches?.items.length === 0 && (
        <Text variant="label" color="textSecondary" align="center">
          {matches.hasItems ? t('common.noMatches', { query }) : t('orders.noItems')}
        </Text>
      )}
    </>
  );
}
