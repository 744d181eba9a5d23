import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow } from '../../../design-system';
import { selectLatestDisplayApplication } from '../../../shared/redux/displayPartner/displayApplications';
import { useAppSelector } from '../../../shared/redux/hooks';

export function DisplayPartnerRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useAppSelector(state => selectLatestDisplayApplication(state)?.status);
  return (
    <ListRow
      leading={<IconBadge icon={Store} tone="success" />}
      title={t('displayPartner.title')}
      subtitle={t(status ? `displayPartner.statuses.${status}` : 'displayPartner.subtitle')}
      onPress={() => navigation.navigate('DisplayPartner')}
    />
  );
}
