import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import MessageCirclePlus from 'lucide-react-native/icons/message-circle-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import helpDeskPicture from '../../../../assets/pictures/helpDesk.webp';
import { ActionBar, Button, SkeletonList, StateMessage } from '../../../design-system';
import { useIsAwaitingFirstSync } from '../../../hooks/useIsAwaitingFirstSync';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectConversations } from '../../../shared/redux/support/ticketSelectors';
import { Screen } from '../../elements/Screen';
import { contentStyles, ListSeparator, ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { DeliveryNotice } from './DeliveryNotice';
import { TicketCard } from './TicketCard';

export function SupportScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={t('support.title')} subtitle={t('support.subtitle')} />
      <DeliveryNotice />
      <TicketList />
      <ActionBar>
        <Button
          label={t('support.newTicket')}
          icon={MessageCirclePlus}
          onPress={() => navigation.navigate('NewTicket', {})}
        />
      </ActionBar>
    </Screen>
  );
}

function TicketList(): ReactElement {
  const { t } = useTranslation();
  const conversations = useAppSelector(selectConversations);
  const isLoading = useIsAwaitingFirstSync();

  if (conversations.length === 0) {
    return isLoading ? (
      <ScreenContent>
        <SkeletonList count={3} />
      </ScreenContent>
    ) : (
      <StateMessage
        illustration={helpDeskPicture}
        title={t('support.emptyTitle')}
        message={t('support.emptyMessage')}
      />
    );
  }
  return (
    <FlashList
      data={conversations}
      keyExtractor={({ ticket }) => ticket.id}
      renderItem={({ item }) => <TicketCard {...item} />}
      ItemSeparatorComponent={ListSeparator}
      contentContainerStyle={contentStyles.list}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
