import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, Row } from '../../../design-system';
import type { Invoice } from '../../../shared/api/generated';
import { useShareInvoiceFile } from './useShareInvoiceFile';

export function PdfActions({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sharing = useShareInvoiceFile(invoice, 'pdf');
  const { id, series, number } = invoice;
  return (
    <ActionBar>
      <Row gap="sm" align="stretch" stackOnLargeText>
        <Button
          label={t('invoices.detail.viewPdf')}
          variant="tonal"
          fill
          onPress={() => navigation.navigate('InvoicePdf', { id, series, number })}
        />
        <Button
          label={t('invoices.detail.sharePdf')}

          fill
          isLoading={sharing.isRunning}
          onPress={sharing.run}
        />
      </Row>
    </ActionBar>
  );
}
