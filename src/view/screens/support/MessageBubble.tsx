import { getBusinessTime } from '@tiemloc/domain';
import Headset from 'lucide-react-native/icons/headset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, createThemedStyles, IconBadge, radius, Row, spacing, Text } from '../../../design-system';
import type { TicketMessage } from '../../../shared/api/generated';
import { SyncBadge } from '../../elements/SyncBadge';

export function MessageBubble({ message }: { message: TicketMessage }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFromShop = message.from === 'shop';
  const time = getBusinessTime(message.at);
  return (
    <Row gap="sm" align="flex-end" justify={isFromShop ? 'flex-end' : undefined}>
      {!isFromShop && <IconBadge icon={Headset} size={32} isRound />}
      <Column gap="xs" align={isFromShop ? 'flex-end' : 'flex-start'} style={styles.column}>
        <View style={[styles.bubble, styles[message.from]]}>
          <Text variant="subtitle" weight="medium" color={isFromShop ? 'onPrimary' : 'text'} selectable>
            {message.text}
          </Text>
          <Text
            variant="caption"
            color={isFromShop ? 'onPrimaryMuted' : 'textTertiary'}
            align={isFromShop ? 'right' : 'left'}
          >
            {isFromShop ? time : `${t('support.senders.agent')} · ${time}`}
          </Text>
        </View>
        <SyncBadge collection="ticketMessages" id={message.id} />
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { flexShrink: 1, maxWidth: '82%' },
  bubble: { borderRadius: radius.card, maxWidth: '100%', paddingHorizontal: 14, paddingVertical: spacing.sm },
  shop: { backgroundColor: colors.primary, borderBottomRightRadius: spacing.xs },
  agent: {
    backgroundColor: colors.card,
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.border,
    borderWidth: 1,
  },
}));
