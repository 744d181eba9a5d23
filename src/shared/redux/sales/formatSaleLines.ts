import { formatQuantity } from '@tiemloc/domain';
import type { SaleLine } from '../../api/generated';

/** "2 lon", or "2" for a line without a unit. */
export function formatLineQuantity({ qty, unit }: Pick<SaleLine, 'qty' | 'unit'>): string {
  return [formatQuantity(qty), unit].filter(Boolean).join(' ');
}

/** "2 × Bia, 1 × Muối". A quantity never wraps away from its name. */
export function formatLineSummary(lines: readonly Pick<SaleLine, 'qty' | 'name'>[]): string {
  return lines.map(line => `${formatQuantity(line.qty)}\u00a0×\u00a0${line.name}`).join(', ');
}
