import { useNavigation } from '@react-navigation/native';
import Headset from 'lucide-react-native/icons/headset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow } from '../../../design-system';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectUnreadReplyCount } from '../../../shared/redux/support/ticketSelectors';
import { UnreadBadge } from '../../elements/UnreadBadge';

export function SupportRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useAppSelector(selectUnreadReplyCount);
  return (
    <ListRow
      leading={<IconBadge icon={Headset} tone="info" />}
      title={t('support.title')}
      subtitle={t('support.subtitle')}
      trailing={unreadCount > 0 ? <UnreadBadge count={unreadCount} /> : undefined}
      onPress={() => navigation.navigate('Support')}
    />
  );
}
