import { invoiceStatuses, type InvoiceStatus } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../design-system';
import type { InvoiceList } from './useInvoiceList';

interface InvoiceStatusChipsProps {
  status: InvoiceStatus | null;
  counts: InvoiceList['counts'];
  onChange: (status: InvoiceStatus | null) => void;
}

export function InvoiceStatusChips({ status, counts, onChange }: InvoiceStatusChipsProps): ReactElement {
  const { t } = useTranslation();
  // A status that needs attention has a chip only while it has invoices.
  const visibleStatuses = invoiceStatuses.filter(
    option => option === status || !(option in counts) || Boolean(counts[option]),
  );
  return (
    <ChipRow>
      <Chip label={t('common.all')} isSelected={status === null} onPress={() => onChange(null)} />
      {visibleStatuses.map(option => (
        <Chip
          key={option}
          label={t(`invoices.statuses.${option}`)}
          count={counts[option]}
          isSelected={option === status}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
