import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchBar, Sheet, Text } from '../../../design-system';
import { useItemFilter } from '../../../hooks/useItemFilter';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectItems } from '../../../shared/redux/items/itemSelectors';
import type { DraftLine } from '../../../shared/redux/voice/VoiceDraft';
import { ItemOptionRow } from './ItemOptionRow';

const MAX_VISIBLE_ITEM_COUNT = 20;

interface ItemPickerProps {
  line: DraftLine;
  onClose: () => void;
}

export function ItemPickerSheet({ line, onClose }: ItemPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('voice.pickItem')} onClose={onClose}>
      <ItemPicker line={line} onClose={onClose} />
    </Sheet>
  );
}

function ItemPicker({ line, onClose }: ItemPickerProps): ReactElement {
  const { t } = useTranslation();
  const { query, setQuery, matches, prepareSearch } = useItemFilter(useAppSelector(selectItems));
  const likelyIds = [line.itemId, ...line.suggestions.map(suggestion => suggestion.itemId)];
  const visibleItems = [
    ...matches.filter(item => likelyIds.includes(item.id)),
    ...matches.filter(item => !likelyIds.includes(item.id)),
  ].slice(0, MAX_VISIBLE_ITEM_COUNT);

  return (
    <>
      <Text color="textSecondary">{t('voice.aliasHint', { name: line.spokenName })}</Text>
      <SearchBar value={query} onChangeText={setQuery} onFocus={prepareSearch} placeholder={t('voice.searchItems')} />
      <View>
        {visibleItems.flatMap(item =>
          [item, ...item.sellingUnits].map(({ unit }) => (
            <ItemOptionRow key={`${item.id}/${unit}`} line={line} item={item} unit={unit} onSelected={onClose} />
          )),
        )}
      </View>
      {matches.length !== visibleItems.length && (
        <Text color="textSecondary" align="center">
          {t('voice.searchForMore')}
        </Text>
      )}
      {matches.length === 0 && (
        <Text variant="label" color="textSecondary" align="center">
          {query === '' ? t('voice.noItems') : t('common.noMatches', { query })}
        </Text>
      )}
    </>
  );
}
