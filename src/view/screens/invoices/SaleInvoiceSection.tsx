import { useNavigation } from '@react-navigation/native';
import { hasBindingInvoice, isUninvoicedSale } from '@tiemloc/domain';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconBadge, ListRow, RowGroup, Text } from '../../../design-system';
import type { Sale } from '../../../shared/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectInvoiceDraft } from '../../../shared/redux/invoices/invoiceSelectors';
import { InvoiceStatusPill } from './InvoiceStatusPill';
import { useIssueGuard } from './useIssueGuard';

/** The sale's invoice or draft, and the button that issues one. It needs no connection. */
export function SaleInvoiceSection({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runIfIssuable = useIssueGuard();
  const hasDraft = useAppSelector(state => selectInvoiceDraft(state, sale.id) !== undefined);
  const { invoiceId, invoiceStatus } = sale;
  const openForm = (): void => navigation.navigate('InvoiceForm', { saleId: sale.id });
  const rowProps = { leading: <IconBadge icon={FileText} />, title: t('invoices.name') };

  if (hasDraft) {
    return (
      <RowGroup>
        <ListRow {...rowProps} trailing={<InvoiceStatusPill status="draft" />} onPress={openForm} />
      </RowGroup>
    );
  }
  return (
    <>
      {invoiceId && invoiceStatus ? (
        <RowGroup>
          <ListRow
            {...rowProps}
            trailing={<InvoiceStatusPill status={invoiceStatus} />}
            onPress={() => navigation.navigate('InvoiceDetail', { invoiceId }, { pop: true })}
          />
        </RowGroup>
      ) : null}
      {hasBindingInvoice(sale) && (
        <Text color="textSecondary" align="center">
          {t('invoices.sale.blocksVoid')}
        </Text>
      )}
      {isUninvoicedSale(sale) && invoiceStatus !== 'rejected' && (
        <Button label={t('invoices.issue')} icon={FilePlus} variant="tonal" onPress={() => runIfIssuable(openForm)} />
      )}
    </>
  );
}
