import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowGroup } from '../../../design-system';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectItemCount } from '../../../shared/redux/items/itemSelectors';
import { selectHasAnySale } from '../../../shared/redux/sales/saleSelectors';
import { selectHasCompletedFirstSync } from '../../../shared/sync/syncSelectors';

/** Leads a new shop to its first sale, then disappears. */
export function FirstStepsCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNewShop = useAppSelector(state => selectHasCompletedFirstSync(state) && !selectHasAnySale(state));
  const hasItems = useAppSelector(state => selectItemCount(state) > 0);
  if (!isNewShop) {
    return null;
  }
  return (
    <RowGroup title={t('home.firstSteps')}>
      <ListRow
        leading={<IconBadge icon={hasItems ? Check : PackagePlus} tone={hasItems ? 'success' : 'primary'} />}
        title={t('home.addProducts')}
        subtitle={t('home.addProductsHint')}
        onPress={() => navigation.navigate('ProductForm', {})}
      />
      <ListRow
        leading={<IconBadge icon={ShoppingBasket} />}
        title={t('home.firstSale')}
        subtitle={t('home.firstSaleHint')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Sell' })}
      />
    </RowGroup>
  );
}
