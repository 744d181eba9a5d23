import { useNavigation } from '@react-navigation/native';
import { formatDate, isOpenSignatureRequest, isSignatureExpiring } from '@tiemloc/domain';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../design-system';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import {
  selectActiveSignature,
  selectIssueViolationCode,
  selectLatestSignatureRequest,
} from '../../../shared/redux/invoices/invoiceSelectors';
import { getDisplayStatus, statusTones } from './signatureDisplay';

/** Shows what keeps the shop from issuing invoices, now or within 30 days. */
export function SignatureNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const activeSignature = useAppSelector(selectActiveSignature);
  const request = useAppSelector(selectLatestSignatureRequest);
  const violationCode = useAppSelector(selectIssueViolationCode);
  const noticeProps = { icon: Signature, onPress: () => navigation.navigate('Signature') };

  if (!request) {
    return <Notice {...noticeProps} tone="warning" message={t('signature.notices.none')} />;
  }
  const status = getDisplayStatus(request, today);
  if (status !== 'active' && (!activeSignature || isOpenSignatureRequest(request))) {
    return <Notice {...noticeProps} tone={statusTones[status]} message={t(`signature.notices.${status}`)} />;
  }
  if (violationCode) {
    return (
      <Notice
        tone="warning"
        message={t(`invoices.errors.${violationCode}`)}
        onPress={() => navigation.navigate('ShopProfile')}
      />
    );
  }
  if (activeSignature?.validUntil && isSignatureExpiring(activeSignature, today)) {
    return (
      <Notice
        {...noticeProps}
        tone="warning"
        message={t('signature.expiring', { date: formatDate(activeSignature.validUntil) })}
      />
    );
  }
  return null;
}
