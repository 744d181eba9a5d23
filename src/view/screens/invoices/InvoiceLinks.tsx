import { useNavigation } from '@react-navigation/native';
import FileCode from 'lucide-react-native/icons/file-code';
import FileMinus from 'lucide-react-native/icons/file-minus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, IconBadge, ListRow, RowGroup } from '../../../design-system';
import type { RootScreenProps } from '../../../navigation/routes';
import type { Invoice } from '../../../shared/api/generated';
import { useShareInvoiceFile } from './useShareInvoiceFile';

export function InvoiceLinks({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'InvoiceDetail'>['navigation']>();
  const xmlSharing = useShareInvoiceFile(invoice, 'xml');
  return (
    <RowGroup title={t('invoices.detail.related')}>
      <ListRow
        leading={<IconBadge icon={ShoppingBasket} tone="info" />}
        title={t('invoices.detail.viewSale')}
        onPress={() => navigation.navigate('SaleDetail', { saleId: invoice.saleId }, { pop: true })}
      />
      {invoice.adjustments
        .filter(adjustment => adjustment.status === 'issued')
        .map(({ id, number, totalVnd }) => (
          <ListRow
            key={id}
            leading={<IconBadge icon={FileMinus} tone="warning" />}
            title={t('invoices.detail.adjustment', { number })}
            trailing={<Amount valueVnd={totalVnd} />}
            onPress={() => navigation.push('InvoiceDetail', { invoiceId: id })}
          />
        ))}
      {invoice.number !== null && (
        <ListRow
          leading={<IconBadge icon={FileCode} tone="success" />}
          title={t('invoices.detail.shareXml')}
          subtitle={xmlSharing.isRunning ? t('common.loading') : t('invoices.detail.shareXmlHint')}
          onPress={xmlSharing.run}
        />
      )}
    </RowGroup>
  );
}
