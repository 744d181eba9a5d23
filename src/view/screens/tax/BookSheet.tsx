import { bookFormats, getBookForm, type BookFormat, type TaxEstimate, type TaxPeriod } from '@tiemloc/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow, OptionCards, Text } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { formatTaxPeriod } from '../../../shared/redux/tax/describeTaxDeadline';
import { shareRevenueBook } from '../../../shared/redux/tax/taxOperations';
import { FormSheet } from '../../elements/form/FormSheet';

const formatIcons = { xlsx: FileSpreadsheet, pdf: FileText };

export function BookSheet({
  period,
  estimate,
  onClose,
}: {
  period: TaxPeriod;
  estimate: TaxEstimate;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [format, setFormat] = useState<BookFormat>('xlsx');
  const form = getBookForm(estimate);
  const submit = useAsyncAction(async () => {
    await dispatch(shareRevenueBook(form, period, format));
    onClose();
  });
  return (
    <FormSheet title={t('tax.bookTitle')} submitLabel={t('tax.shareBook')} submit={submit} onClose={onClose}>
      <DetailRow label={t('tax.period')} value={formatTaxPeriod(t, period)} />
      <DetailRow label={t('tax.bookForm')} value={form} />
      <Text color="textSecondary">{t(estimate.isExempt ? 'tax.exemptBookHint' : 'tax.taxedBookHint')}</Text>
      <OptionCards
        label={t('tax.bookFormat')}
        options={bookFormats.map(value => ({ value, label: t(`tax.bookFormats.${value}`), icon: formatIcons[value] }))}
        value={format}
        onChange={setFormat}
      />
    </FormSheet>
  );
}
