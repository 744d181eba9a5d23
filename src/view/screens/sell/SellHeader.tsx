import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, HeaderButton } from '../../../design-system';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectDailyTotals } from '../../../shared/redux/sales/saleSelectors';

export const SellHeader = memo(function SellHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saleCount = useAppSelector(state => selectDailyTotals(state, selectToday(state)).saleCount);
  return (
    <Header
      title={t('sell.title')}
      subtitle={t('sell.soldToday', { count: saleCount })}
      actions={<HeaderButton label={t('sales.title')} icon={History} onPress={() => navigation.navigate('Sales')} />}
    />
  );
});
