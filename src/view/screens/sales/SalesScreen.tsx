import type { BusinessDate } from '@tiemloc/domain';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '../../../design-system';
import type { RootScreenProps } from '../../../navigation/routes';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { DayCard } from '../../elements/day/DayCard';
import { Screen } from '../../elements/Screen';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { SaleList } from './SaleList';

export function SalesScreen({ navigation }: RootScreenProps<'Sales'>): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const [date, setDate] = useState<BusinessDate>(today);
  return (
    <Screen>
      <ScreenHeader
        title={t('sales.title')}
        actions={
          <HeaderButton
            label={t('sales.openDayClose')}
            icon={Wallet}
            onPress={() => navigation.navigate('DayClose', { date })}
          />
        }
      />
      <SaleList date={date} header={<DayCard date={date} today={today} onChange={setDate} />} />
    </Screen>
  );
}
