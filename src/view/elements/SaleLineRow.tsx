import { calculateLineAmount, formatQuantity, formatVnd } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { Amount, ListRow } from '../../design-system';
import type { SaleLine } from '../../shared/api/generated';
import { ItemThumbnail } from './ItemThumbnail';

export function SaleLineRow({ line }: { line: SaleLine }): ReactElement {
  const quantity = [formatQuantity(line.qty), line.unit].filter(Boolean).join(' ');
  return (
    <ListRow
      leading={<ItemThumbnail itemId={line.itemId} name={line.name} size={44} />}
      title={line.name}
      subtitle={`${quantity} × ${formatVnd(line.unitPriceVnd)}`}
      trailing={<Amount valueVnd={calculateLineAmount(line)} />}
    />
  );
}
