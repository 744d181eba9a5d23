import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow, HeaderButton, SearchBar } from '../../../design-system';
import { useItemFilter } from '../../../hooks/useItemFilter';
import { usePagedList } from '../../../hooks/usePagedList';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectItemsByName } from '../../../shared/redux/items/selectItemsByName';
import { CategoryChips } from '../../elements/CategoryChips';
import { NoItemsState } from '../../elements/NoItemsState';
import { NoMatchingItemsState } from '../../elements/NoMatchingItemsState';
import { Screen } from '../../elements/Screen';
import { contentStyles, ListSeparator, ScreenToolbar } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { ImportItemsButton } from '../spreadsheets/SpreadsheetLinks';
import { ProductRow } from './ProductRow';
import { ScanProductButton } from './ScanProductButton';

export function ProductsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const itemIndex = useAppSelector(selectItemsByName);
  const items = itemIndex.values;
  const { query, setQuery, category, setCategory, matches, prepareSearch } = useItemFilter(itemIndex);
  const listProps = usePagedList(matches, `${category}/${query}`);

  return (
    <Screen>
      <ScreenHeader
        title={t('products.title')}
        subtitle={items.length > 0 ? t('products.count', { count: items.length }) : undefined}
        actions={
          <HeaderButton label={t('common.add')} icon={Plus} onPress={() => navigation.navigate('ProductForm', {})} />
        }
      />
      {items.length === 0 ? (
        <NoItemsState shape="row">
          <ImportItemsButton />
        </NoItemsState>
      ) : (
        <ScreenToolbar>
          <SearchBar
            value={query}
            onChangeText={setQuery}
            onFocus={prepareSearch}
            placeholder={t('products.search')}
            trailing={<ScanProductButton />}
          />
          <ChipRow>
            <CategoryChips allLabel={t('common.all')} category={category} onChange={setCategory} />
          </ChipRow>
        </ScreenToolbar>
      )}
      {items.length > 0 && matches.length === 0 && <NoMatchingItemsState query={query} />}
      {matches.length > 0 && (
        <FlashList
          {...listProps}
          keyExtractor={item => item.id}
          renderItem={({ item }) => <ProductRow item={item} />}
          ItemSeparatorComponent={ListSeparator}
          contentContainerStyle={contentStyles.list}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Screen>
  );
}
