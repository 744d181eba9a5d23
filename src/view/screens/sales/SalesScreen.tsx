import type { BusinessDate } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { Screen } from '../../elements/Screen';
import { ScreenToolbar } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { DayCard } from './DayCard';
import { SaleList } from './SaleList';

export function SalesScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const [date, setDate] = useState<BusinessDate>(today);
  return (
    <Screen>
      <ScreenHeader title={t('sales.title')} subtitle={t('sales.subtitle')} />
      <ScreenToolbar>
        <DayCard date={date} today={today} onChange={setDate} />
      </ScreenToolbar>
      <SaleList key={date} date={date} />
    </Screen>
  );
}
