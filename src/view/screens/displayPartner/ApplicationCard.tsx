import { formatDate, getBusinessDate } from '@tiemloc/domain';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button, Card, DetailRow, Notice, Row, StatusPill, Text, useTheme } from '../../../design-system';
import type { DisplayApplication } from '../../../shared/api/generated';
import { translateError } from '../../../shared/i18n/translateError';
import { useDownloadDisplayPhotoQuery } from '../../../shared/redux/displayPartner/displayPhotoApi';
import { PhotoFrame } from './PhotoFrame';

const statusTones = { submitted: 'info', approved: 'success', active: 'success', rejected: 'danger' } as const;

export function ApplicationCard({ application }: { application: DisplayApplication }): ReactElement {
  const { t } = useTranslation();
  const { number, status, benefitNote, rejectionReason, placement, createdAt, photoUrl } = application;
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="subtitle">{t('displayPartner.numbered', { number })}</Text>
        <StatusPill tone={statusTones[status]} label={t(`displayPartner.statuses.${status}`)} />
      </Row>
      {rejectionReason !== null && <Notice tone="danger" message={rejectionReason} />}
      {benefitNote !== null && status !== 'rejected' && <Notice tone="success" icon={Gift} message={benefitNote} />}
      <SubmittedPhoto photoUrl={photoUrl} />
      <DetailRow label={t('displayPartner.placementShort')} value={placement} />
      <DetailRow label={t('displayPartner.submittedOn')} value={formatDate(getBusinessDate(createdAt))} />
    </Card>
  );
}

function SubmittedPhoto({ photoUrl }: { photoUrl: string }): ReactElement {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { currentData, error, isFetching, refetch } = useDownloadDisplayPhotoQuery(photoUrl);
  return (
    <PhotoFrame photo={currentData}>
      {isFetching ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.link} />
      ) : (
        <>
          <Text color="textSecondary" align="center">
            {t('displayPartner.photoFailed', { reason: translateError(i18n, error) })}
          </Text>
          <Button label={t('common.retry')} variant="outlined" size="medium" onPress={() => void refetch()} />
        </>
      )}
    </PhotoFrame>
  );
}
