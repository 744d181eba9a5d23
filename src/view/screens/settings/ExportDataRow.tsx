import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { IconBadge, ListRow, useTheme, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { shareAccountExport } from '../../../shared/redux/account/accountData';
import { useAppDispatch } from '../../../shared/redux/hooks';

export function ExportDataRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const exportData = useAsyncAction(async () => {
    const unsyncedCount = await dispatch(shareAccountExport());
    if (unsyncedCount > 0) {
      showToast(t('settings.exportIncomplete', { count: unsyncedCount }));
    }
  }, showToast);

  return (
    <ListRow
      leading={<IconBadge icon={Download} tone="success" />}
      title={t('settings.exportData')}
      subtitle={t(exportData.isRunning ? 'settings.exporting' : 'settings.exportHint')}
      trailing={exportData.isRunning ? <ActivityIndicator color={colors.link} /> : undefined}
      onPress={exportData.run}
    />
  );
}
