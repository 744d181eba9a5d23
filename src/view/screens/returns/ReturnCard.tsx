import { formatDateTime } from '@tiemloc/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Card, Row, StatusPill, Text } from '../../../design-system';
import type { SaleReturn } from '../../../shared/api/generated';
import { formatLineSummary } from '../../../shared/redux/sales/formatSaleLines';
import { HistoryRow } from '../../elements/HistoryRow';
import { SyncBadge } from '../../elements/SyncBadge';
import { RefundRows } from './RefundRows';

export function ReturnCard({ saleReturn }: { saleReturn: SaleReturn }): ReactElement {
  const { t } = useTranslation();
  const { id, lines, restocks, totalVnd, creditVnd, payMethod, adjustmentStatus, createdAt } = saleReturn;
  return (
    <Card>
      <HistoryRow
        badge={{ icon: Undo2, tone: 'warning' }}
        figures={<Amount variant="subtitle" color="warning" valueVnd={-totalVnd} />}
      >
        <Text variant="subtitle">{t('returns.cardTitle')}</Text>
        <Text variant="small" color="textTertiary">
          {formatDateTime(createdAt)}
        </Text>
      </HistoryRow>
      <Text color="textSecondary">{formatLineSummary(lines)}</Text>
      <RefundRows totalVnd={totalVnd} creditVnd={creditVnd} payMethod={payMethod} />
      <Row gap="sm" wrap>
        <StatusPill tone="neutral" label={t(restocks ? 'returns.restocked' : 'returns.notRestocked')} />
        {adjustmentStatus === 'pending' && <StatusPill tone="warning" label={t('returns.adjustmentPending')} />}
        {adjustmentStatus === 'issued' && <StatusPill tone="success" label={t('returns.adjustmentIssued')} />}
        <SyncBadge collection="saleReturns" id={id} />
      </Row>
    </Card>
  );
}
