import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow, HeaderButton, SearchBar } from '../../../design-system';
import { useItemFilter } from '../../../hooks/useItemFilter';
import { usePagedList } from '../../../hooks/usePagedList';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectItemCount } from '../../../shared/redux/items/itemSelectors';
import { selectItemsByName } from '../../../shared/redux/items/selectItemsByName';
import { CategoryChips } from '../../elements/CategoryChips';
import { ItemsSkeleton } from '../../elements/ItemsSkeleton';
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
  const itemCount = useAppSelector(selectItemCount);
  const { query, setQuery, category, setCategory, matches } = useItemFilter(selectItemsByName);
  const listProps = usePagedList(matches?.items ?? [], `${category}/${query}`);

  return (
    <Screen>
      <ScreenHeader
        title={t('products.title')}
        subtitle={itemCount > 0 ? t('products.count', { count: itemCount }) : undefined}
        actions={
          <HeaderButton label={t('common.add')} icon={Plus} onPress={() => navigation.navigate('ProductForm', {})} />
        }
      />
      {itemCount > 0 && (
        <ScreenToolbar>
          <SearchBar
            value={query}
            onChangeText={setQuery}
            placeholder={t('products.search')}
            trailing={<ScanProductButton />}
          />
          <ChipRow>
            <CategoryChips allLabel={t('common.all')} category={category} onChange={setCategory} />
          </ChipRow>
        </ScreenToolbar>
      )}
      {!matches && <ItemsSkeleton shape="row" />}
      {matches && !matches.hasItems && (
        <NoItemsState shape="row">
          <ImportItemsButton />
        </NoItemsState>
      )}
      {matches?.hasItems && matches.items.length === 0 && <NoMatchingItemsState query={query} />}
      {matches && matches.items.length > 0 && (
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
