import { useNavigation } from '@react-navigation/native';
import { formatDate, formatVnd, isOpenSignatureRequest, isSignatureExpiring } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, Card, DetailRow, Row, StatusPill, SummaryCard, Text } from '../../../design-system';
import type { SignatureRequest } from '../../../shared/api/generated';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { formatTerm, getDisplayStatus, statusTones } from './signatureDisplay';
import { SignatureStatusNotices } from './SignatureStatusNotices';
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
        <SignatureStatusNotices request={request} />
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
