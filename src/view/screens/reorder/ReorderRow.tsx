import { useNavigation } from '@react-navigation/native';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow } from '../../../design-system';

export function ReorderRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconBadge icon={PackageOpen} tone="danger" />}
      title={t('reorder.title')}
      onPress={() => navigation.navigate('Reorder')}
    />
  );
}
