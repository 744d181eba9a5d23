import { formatDate, getBusinessDate } from '@tiemloc/domain';
import { Fragment, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing, Text } from '../../../design-system';
import type { Ticket, TicketMessage } from '../../../shared/api/generated';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { contentStyles } from '../../elements/ScreenContent';
import { MessageBubble } from './MessageBubble';

/** Keeps the last message in view when one arrives and when the keyboard opens. */
export function MessageList({ ticket, messages }: { ticket: Ticket; messages: TicketMessage[] }): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const scrollViewRef = useRef<ScrollView>(null);
  const dates = messages.map(message => getBusinessDate(message.at));
  const scrollToEnd = (): void => scrollViewRef.current?.scrollToEnd({ animated: false });

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[contentStyles.list, styles.content]}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
    >
      {messages.map((message, index) => (
        <Fragment key={message.id}>
          {dates[index] !== dates[index - 1] && (
            <Caption text={dates[index] === today ? t('common.today') : formatDate(getBusinessDate(message.at))} />
          )}
          <MessageBubble message={message} />
        </Fragment>
      ))}
      {ticket.status === 'closed' && <Caption text={t('support.closedHint')} />}
      {ticket.status === 'open' && <Caption text={t('support.waitingHint')} />}
    </ScrollView>
  );
}

function Caption({ text }: { text: string }): ReactElement {
  return (
    <Text variant="small" weight="semibold" color="textTertiary" align="center" style={styles.caption}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm }, caption: { paddingVertical: spacing.xs } });
