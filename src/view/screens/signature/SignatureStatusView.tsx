import { useNavigation } from '@react-navigation/native';
import { formatDate, formatVnd, isOpenSignatureRequest, isSignatureExpiring } from '@tiemloc/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, Card, DetailRow, Notice, Row, StatusPill, SummaryCard, Text } from '../../../design-system';
import type { SignatureRequest } from '../../../shared/api/generated';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectActiveSignature, selectIssueViolationCode } from '../../../shared/redux/invoices/invoiceSelectors';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { formatTerm, getDisplayStatus, statusTones } from './signatureDisplay';
import { SignatureTimeline } from './SignatureTimeline';

export function SignatureStatusView({ request }: { request: SignatureRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const status = getDisplayStatus(request, today);
  const isActionUrgent = status !== 'active' || isSignatureExpiring(request, today);
  const validityKey = status === 'expired' ? 'signature.expiredOn' : 'signature.validUntil';

  return (
    <Screen>
      <ScreenHeader
        title={status === 'active' ? t('signature.title') : t('signature.registration')}
        subtitle={t('signature.subtitle')}
      />
      <ScreenContent>
        <SummaryCard>
          <Row justify="space-between" wrap>
            <Text weight="bold" color="gold">
              {t('signature.title')}
            </Text>
            <StatusPill tone={statusTones[status]} label={t(`signature.statuses.${status}`)} />
          </Row>
          <Text variant="heading" color="onPrimary">
            {request.legalName}
          </Text>
          {request.validUntil !== null && (
            <Text color="onPrimaryMuted">{t(validityKey, { date: formatDate(request.validUntil) })}</Text>
          )}
        </SummaryCard>
        <StatusNotices request={request} />
        <Card>
          <Text variant="subtitle" role="heading">
            {t('signature.progress')}
          </Text>
          <SignatureTimeline request={request} />
        </Card>
        <Card>
          <DetailRow label={t('signature.taxCode')} value={request.taxCode} />
          <DetailRow label={t('signature.idNumber')} value={request.idNumber} />
          <DetailRow
            label={t('signature.package')}
            value={`${formatTerm(t, request.monthCount)} · ${formatVnd(request.priceVnd)}`}
          />
        </Card>
      </ScreenContent>
      {!isOpenSignatureRequest(request) && (
        <ActionBar>
          <Button
            label={status === 'rejected' ? t('signature.registerAgain') : t('signature.renew')}
            variant={isActionUrgent ? 'primary' : 'tonal'}
            onPress={() => navigation.navigate('SignatureForm')}
          />
        </ActionBar>
      )}
    </Screen>
  );
}

function StatusNotices({ request }: { request: SignatureRequest }): ReactElement {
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
