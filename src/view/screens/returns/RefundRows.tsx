import { formatVnd } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../design-system';
import type { SaleReturn } from '../../../shared/api/generated';

/** How a refund is split between the customer's debt and money. */
export function RefundRows({
  totalVnd,
  creditVnd,
  payMethod,
}: Pick<SaleReturn, 'totalVnd' | 'creditVnd' | 'payMethod'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {creditVnd > 0 && <DetailRow label={t('returns.deductedFromDebt')} value={formatVnd(creditVnd)} />}
      {totalVnd > creditVnd && (
        <DetailRow
          label={t(`returns.refundedBy.${payMethod}`)}
          value={formatVnd(totalVnd - creditVnd)}
          color="warning"
        />
      )}
    </>
  );
}
