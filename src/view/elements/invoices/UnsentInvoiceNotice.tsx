import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Notice } from '../../../design-system';
import { selectIsOnline } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectUnsentDrafts } from '../../../shared/redux/invoices/invoiceSelectors';

/** Opens the oldest invoice draft. It shows only while online, when the draft can be sent. */
export function UnsentInvoiceNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drafts = useAppSelector(state => (selectIsOnline(state) ? selectUnsentDrafts(state) : []), shallowEqual);
  const oldestDraft = drafts.at(-1);
  if (!oldestDraft) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={Send}
      message={t('invoices.unsentNotice', { count: drafts.length })}
      onPress={() => navigation.navigate('InvoiceForm', { saleId: oldestDraft.saleId })}
    />
  );
}
