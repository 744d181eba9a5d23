import { useNavigation } from '@react-navigation/native';
import { formatDayAndMonth } from '@tiemloc/domain';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Icon, Row, SummaryCard, Text } from '../../../design-system';
import { useLoader } from '../../../hooks/useLoader';
import { useShop } from '../../../hooks/useShop';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectUninvoicedSales } from '../../../shared/redux/invoices/invoiceSelectors';
import { loadSalesOnDate } from '../../../shared/redux/sales/loadSales';
import { selectDailyTotals } from '../../../shared/redux/sales/saleSelectors';
import { useIssueGuard } from './useIssueGuard';

export function TodayCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runIfIssuable = useIssueGuard();
  const { autoIssuesInvoices } = useShop();
  const today = useAppSelector(selectToday);
  const { isLoading } = useLoader(loadSalesOnDate, today);
  const hasSales = useAppSelector(state => selectDailyTotals(state, today).saleCount > 0);
  const uninvoicedCount = useAppSelector(state => selectUninvoicedSales(state, today).length);

  function formatHeadline(): string {
    if (uninvoicedCount > 0) {
      return t('invoices.today.uninvoiced', { count: uninvoicedCount });
    }
    if (!hasSales) {
      return t('invoices.today.noSales');
    }
    return isLoading ? t('common.loading') : t('invoices.today.complete');
  }

  return (
    <SummaryCard>
      <Row justify="space-between" wrap>
        <Text weight="bold" color="gold">{`${t('common.today')}, ${formatDayAndMonth(today)}`}</Text>
        {autoIssuesInvoices && (
          <Row gap="xs">
            <Icon icon={Zap} size={16} color="onPrimarySuccess" />
            <Text weight="bold" color="onPrimarySuccess">
              {t('invoices.today.automatic')}
            </Text>
          </Row>
        )}
      </Row>
      <Column gap="md">
        <Text variant="heading" color="onPrimary">
          {formatHeadline()}
        </Text>
        <Button
          label={t('invoices.issue')}
          icon={FilePlus}
          variant="gold"
          onPress={() => runIfIssuable(() => navigation.navigate('InvoiceSalePicker'))}
        />
      </Column>
    </SummaryCard>
  );
}
