import { calculateLineAmount, formatQuantity, formatVnd } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, ListRow } from '../../design-system';
import type { SaleLine } from '../../shared/api/generated';
import { ItemThumbnail } from './ItemThumbnail';

export function SaleLineRow({ line }: { line: Omit<SaleLine, 'costVnd'> }): ReactElement {
  const { t } = useTranslation();
  const discount = line.discountVnd > 0 ? `\n${t('sales.lineDiscount', { amount: formatVnd(line.discountVnd) })}` : '';
  const quantity = [formatQuantity(line.qty), line.unit].filter(Boolean).join(' ');
  return (
    <ListRow
      leading={<ItemThumbnail itemId={line.itemId} name={line.name} size={44} />}
      title={line.name}
      subtitle={`${quantity} × ${formatVnd(line.unitPriceVnd)}${discount}`}
      trailing={<Amount valueVnd={calculateLineAmount(line) - line.discountVnd} />}
    />
  );
}
