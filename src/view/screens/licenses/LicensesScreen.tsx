import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Text } from '../../../design-system';
import type { LicenseNotice } from '../../../shared/licenses/LicenseNotice';
import { assets, libraries } from '../../../shared/licenses/notices.json';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { formatNoticeTitle } from './formatNoticeTitle';
import { LicenseSheet } from './LicenseSheet';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [openNotice, setOpenNotice] = useState<LicenseNotice>();

  return (
    <Screen>
      <ScreenHeader title={t('licenses.title')} />
      <ScreenContent>
        <Text color="textSecondary">{t('licenses.introduction')}</Text>
        <NoticeGroup title={t('licenses.assets')} notices={assets} onOpen={setOpenNotice} />
        <NoticeGroup title={t('licenses.libraries')} notices={libraries} onOpen={setOpenNotice} />
      </ScreenContent>
      {openNotice && <LicenseSheet notice={openNotice} onClose={() => setOpenNotice(undefined)} />}
    </Screen>
  );
}

interface NoticeGroupProps {
  title: string;
  notices: LicenseNotice[];
  onOpen: (notice: LicenseNotice) => void;
}

function NoticeGroup({ title, notices, onOpen }: NoticeGroupProps): ReactElement {
  return (
    <RowGroup title={title}>
      {notices.map(notice => (
        <ListRow
          key={notice.name}
          title={formatNoticeTitle(notice)}
          subtitle={notice.license}
          onPress={() => onOpen(notice)}
        />
      ))}
    </RowGroup>
  );
}
