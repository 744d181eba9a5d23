import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconBadge, ListRow } from '../../../design-system';

export function SpreadsheetsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconBadge icon={FileSpreadsheet} tone="success" />}
      title={t('spreadsheets.title')}
      onPress={() => navigation.navigate('Spreadsheets')}
    />
  );
}

export function ImportItemsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('spreadsheets.importTitle')}
      icon={FileSpreadsheet}
      variant="tonal"
      onPress={() => navigation.navigate('Spreadsheets')}
    />
  );
}
