import { useNavigation } from '@react-navigation/native';
import Headset from 'lucide-react-native/icons/headset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../design-system';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectUnreadReplyCount } from '../../shared/redux/support/ticketSelectors';
import { UnreadBadge } from './UnreadBadge';

/** A header action that opens Support and shows the number of unread replies. */
export function SupportButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useAppSelector(selectUnreadReplyCount);
  return (
    <View>
      <IconButton icon={Headset} label={t('support.title')} onPress={() => navigation.navigate('Support')} />
      <View style={styles.badge}>
        <UnreadBadge count={unreadCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { pointerEvents: 'none', position: 'absolute', right: -3, top: -3 } });
