import { calculateLineAmount, formatVnd } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, ListRow } from '../../design-system';
import type { SaleLine } from '../../shared/api/generated';
import { formatLineQuantity } from '../../shared/redux/sales/formatSaleLines';
import { ItemThumbnail } from './ItemThumbnail';

export function SaleLineRow({ line }: { line: Omit<SaleLine, 'costVnd'> }): ReactElement {
  const { t } = useTranslation();
  const discount = line.discountVnd > 0 ? `\n${t('sales.lineDiscount', { amount: formatVnd(line.discountVnd) })}` : '';

  return (
    <ListRow
      leading={<ItemThumbnail itemId={line.itemId} name={line.name} size={44} />}
      title={line.name}
      subtitle={`${formatLineQuantity(line)} × ${formatVnd(line.unitPriceVnd)}${discount}`}
      trailing={<Amount valueVnd={calculateLineAmount(line) - line.discountVnd} />}
    />
  );
}
