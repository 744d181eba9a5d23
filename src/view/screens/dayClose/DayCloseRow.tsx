import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow } from '../../../design-system';

export function DayCloseRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconBadge icon={Wallet} tone="info" />}
      title={t('revenue.dayClose.title')}
      onPress={() => navigation.navigate('DayClose')}
    />
  );
}
