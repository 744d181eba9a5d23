import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, Icon, ListRow, SearchBar, Sheet, Text, Touchable } from '../../design-system';
import { createSearchIndex } from '../../shared/search/createSearchIndex';

interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  /** Adds a search field over the labels and descriptions. */
  searchPlaceholder?: string;
  onSelect: (value: Value) => void;
}

/** Picks one value from a list of up to some dozens. */
export function OptionSheet<Value extends string | number>({
  title,
  onClose,
  ...listProps
}: OptionListProps<Value> & { title: string; onClose: () => void }): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList {...listProps} />
    </Sheet>
  );
}

function OptionList<Value extends string | number>({
  options,
  value,
  searchPlaceholder,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const index = useMemo(
    () => createSearchIndex(options, option => `${option.label} ${option.description ?? ''}`),
    [options],
  );
  const matches = index.search(query);
  return (
    <>
      {searchPlaceholder ? <SearchBar value={query} onChangeText={setQuery} placeholder={searchPlaceholder} /> : null}
      <View role="radiogroup">
        {matches.map((option, optionIndex) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onSelect(option.value)}
          >
            {optionIndex > 0 && <Divider />}
            <ListRow
              title={option.label}
              subtitle={option.description}
              trailing={option.value === value && <Icon icon={Check} color="link" />}
            />
          </Touchable>
        ))}
      </View>
      {matches.length === 0 && (
        <Text variant="label" color="textSecondary" align="center">
          {t('common.noMatches', { query })}
        </Text>
      )}
    </>
  );
}
