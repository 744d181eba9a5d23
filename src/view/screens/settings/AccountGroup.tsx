import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowGroup } from '../../../design-system';
import { useDependencies } from '../../../hooks/useDependencies';
import { DiagnosticsSheet } from './DiagnosticsSheet';
import { ExportDataRow } from './ExportDataRow';

export function AccountGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceInfo } = useDependencies();
  const [isDiagnosticsOpen, setIsDiagnosticsOpen] = useState(false);
  return (
    <>
      <RowGroup title={t('settings.accountGroup')}>
        <ListRow
          leading={<IconBadge icon={Smartphone} tone="info" />}
          title={t('settings.diagnostics')}
          subtitle={`${t('settings.appVersion')} ${deviceInfo.appVersion}`}
          onPress={() => setIsDiagnosticsOpen(true)}
        />
        <ListRow
          leading={<IconBadge icon={ScrollText} />}
          title={t('licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
        <ExportDataRow />
        <ListRow
          leading={<IconBadge icon={UserX} tone="danger" />}
          title={t('settings.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      {isDiagnosticsOpen && <DiagnosticsSheet onClose={() => setIsDiagnosticsOpen(false)} />}
    </>
  );
}
