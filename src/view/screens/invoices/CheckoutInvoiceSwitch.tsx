import FileText from 'lucide-react-native/icons/file-text';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowGroup, SwitchRow } from '../../../design-system';
import { useShop } from '../../../hooks/useShop';
import { useAppSelector } from '../../../shared/redux/hooks';
import { consumerBuyer } from '../../../shared/redux/invoices/invoiceDraftsSlice';
import { selectIssueViolationCode } from '../../../shared/redux/invoices/invoiceSelectors';
import { BuyerSheet } from './BuyerSheet';
import type { CheckoutInvoice } from './useCheckoutInvoice';
import { useIssueGuard } from './useIssueGuard';

interface CheckoutInvoiceSwitchProps {
  invoice: CheckoutInvoice;
  /** Shows CheckoutBuyerSheet in place of the surrounding sheet. */
  onEditBuyer: () => void;
  /** Closes the surrounding sheet before another screen opens. */
  onLeave: () => void;
}

/** A shop that invoices every sale has no switch, and can still name a buyer. */
export function CheckoutInvoiceSwitch({
  invoice: { buyer, setBuyer },
  onEditBuyer,
  onLeave,
}: CheckoutInvoiceSwitchProps): ReactElement {
  const { t } = useTranslation();
  const runIfIssuable = useIssueGuard(onLeave);
  const { autoIssuesInvoices } = useShop();
  const isAutomatic = useAppSelector(state => autoIssuesInvoices && selectIssueViolationCode(state) === undefined);

  return (
    <RowGroup>
      {!isAutomatic && (
        <SwitchRow
          leading={<IconBadge icon={FileText} size={36} />}
          title={t('invoices.checkout.switch')}
          value={buyer !== null}
          onChange={isOn => (isOn ? runIfIssuable(() => setBuyer(consumerBuyer)) : setBuyer(null))}
        />
      )}
      {(isAutomatic || buyer !== null) && (
        <ListRow
          leading={<IconBadge icon={isAutomatic ? FileText : User} size={36} />}
          title={isAutomatic ? t('invoices.checkout.automatic') : t('invoices.buyer.title')}
          subtitle={buyer?.buyerName ?? t('invoices.buyer.consumer')}
          onPress={onEditBuyer}
        />
      )}
    </RowGroup>
  );
}

export function CheckoutBuyerSheet({
  invoice,
  onClose,
}: {
  invoice: CheckoutInvoice;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <BuyerSheet
      buyer={invoice.buyer ?? consumerBuyer}
      submitLabel={t('common.done')}
      onSubmit={invoice.setBuyer}
      onClose={onClose}
    />
  );
}
