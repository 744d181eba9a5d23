import { useNavigation } from '@react-navigation/native';
import { formatDate, isOpenSignatureRequest, isSignatureExpiring } from '@tiemloc/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../design-system';
import type { SignatureRequest } from '../../../shared/api/generated';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectActiveSignature, selectIssueViolationCode } from '../../../shared/redux/invoices/invoiceSelectors';

export function SignatureStatusNotices({ request }: { request: SignatureRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const activeSignature = useAppSelector(selectActiveSignature);
  const violationCode = useAppSelector(selectIssueViolationCode);
  const date = activeSignature?.validUntil && formatDate(activeSignature.validUntil);
  return (
    <>
      {isOpenSignatureRequest(request) && <Notice tone="info" icon={Phone} message={t('signature.waiting')} />}
      {request.status === 'rejected' && (
        <Notice tone="danger" message={t('signature.rejectedBecause', { reason: request.rejectionReason })} />
      )}
      {isSignatureExpiring(request, today) && <Notice tone="warning" message={t('signature.expiring', { date })} />}
      {activeSignature && activeSignature.id !== request.id && (
        <Notice tone="success" icon={BadgeCheck} message={t('signature.stillActive', { date })} />
      )}
      {activeSignature && violationCode && (
        <Notice
          tone="warning"
          message={t(`invoices.errors.${violationCode}`)}
          onPress={() => navigation.navigate('ShopProfile')}
        />
      )}
    </>
  );
}
