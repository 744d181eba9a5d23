import { useNavigation } from '@react-navigation/native';
import { getBusinessTime } from '@tiemloc/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../design-system';
import type { Sale } from '../../../shared/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectSaleReturns } from '../../../shared/redux/returns/returnSelectors';
import { formatPayMethod } from '../../../shared/redux/sales/formatPayMethod';
import { formatLineSummary } from '../../../shared/redux/sales/formatSaleLines';
import { getSaleNumber } from '../../../shared/redux/sales/getSaleNumber';
import { selectRecord } from '../../../shared/sync/syncSelectors';
import { ListCard } from '../../elements/ListCard';
import { SyncBadge } from '../../elements/SyncBadge';

export const SaleCard = memo(function SaleCard({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasReturns = useAppSelector(state => selectSaleReturns(state, sale.id).length > 0);
  const customerName = useAppSelector(state => selectRecord(state, 'customers', sale.customerId ?? '')?.name);
  const isVoided = sale.status === 'voided';
  return (
    <ListCard
      title={t('sales.numbered', { number: getSaleNumber(sale) })}
      summary={formatLineSummary(sale.lines)}
      caption={[getBusinessTime(sale.createdAt), formatPayMethod(t, sale), customerName].filter(Boolean).join(' · ')}
      totalVnd={sale.totalVnd}
      isCancelled={isVoided}
      onPress={() => navigation.navigate('SaleDetail', { saleId: sale.id })}
    >
      {isVoided && <StatusPill tone="danger" label={t('sales.voided')} />}
      {hasReturns && <StatusPill tone="warning" label={t('returns.badge')} />}
      <SyncBadge collection="sales" id={sale.id} />
    </ListCard>
  );
});
