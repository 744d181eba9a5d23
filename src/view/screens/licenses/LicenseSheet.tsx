import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, Text } from '../../../design-system';
import type { LicenseNotice } from '../../../shared/licenses/LicenseNotice';
import { formatNoticeTitle } from './formatNoticeTitle';

export function LicenseSheet({ notice, onClose }: { notice: LicenseNotice; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={formatNoticeTitle(notice)} onClose={onClose}>
      <Text variant="label">{t('licenses.license', { license: notice.license })}</Text>
      {notice.paragraphs.map((paragraph, index) => (
        <Text key={index} color="textSecondary" accessibilityLanguage="en">
          {paragraph}
        </Text>
      ))}
    </Sheet>
  );
}
