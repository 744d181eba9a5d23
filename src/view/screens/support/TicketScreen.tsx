import type { ReactElement } from 'react';
import type { RootScreenProps } from '../../../navigation/routes';
import { TicketChat } from './TicketChat';

export function TicketScreen({ route }: RootScreenProps<'Ticket'>): ReactElement {
  return <TicketChat ticketId={route.params.ticketId} />;
}
