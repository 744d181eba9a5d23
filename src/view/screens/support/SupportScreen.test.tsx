import { screen, waitFor } from '@testing-library/react-native';
import { fill, press, renderApp, setOnline } from '../../../../test/renderApp';
import { addTicketMessage } from '../../../../test/server/handlers/supportHandlers';
import { HttpError } from '../../../../test/server/types';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';
import { createTicket } from '../../../shared/redux/support/ticketOperations';

async function createPhoneWithReply(): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  const ticketId = await phone.dispatch(createTicket({ subject: 'Missing goods', text: 'One carton is missing' }));
  await phone.sync();
  addTicketMessage(phone.serverShop, { ticketId, from: 'agent', text: 'It arrives tomorrow' }, phone.server.clock);
  await phone.sync();
  return phone;
}

async function openChat(phone: TestPhone): Promise<void> {
  await renderApp(phone);
  await press('Support');
  await press(/Missing goods/);
}

test('a new ticket reaches the server and opens its chat', async () => {
  const phone = await createSignedInPhone();
  await renderApp(phone);
  await press('Support');
  await press('New request');

  await press('Delivery', 'radio');
  await fill('Details', 'One carton is missing');
  await press('Send request');

  expect(await screen.findByText('#1001 · Awaiting reply')).toBeOnTheScreen();
  expect(phone.serverShop.list('ticketMessages')).toMatchObject([{ text: 'One carton is missing' }]);
});

test('an empty form names both missing fields', async () => {
  await renderApp(await createSignedInPhone());
  await press('Support');
  await press('New request');

  await press('Send request');

  expect(await screen.findByText('Type or choose a subject')).toBeOnTheScreen();
  expect(screen.getByText('Tell us what happened')).toBeOnTheScreen();
});

test('Home shows the number of unread replies', async () => {
  await renderApp(await createPhoneWithReply());

  expect(await screen.findByLabelText('1 unread reply')).toBeOnTheScreen();
});

test('opening the chat marks its replies as read on the server', async () => {
  const phone = await createPhoneWithReply();

  await openChat(phone);

  await waitFor(() => expect(phone.serverShop.list('tickets')).toMatchObject([{ readSequence: 2 }]));
});

test('a rejected read mark is not sent again', async () => {
  const phone = await createPhoneWithReply();
  phone.server.findFault = endpoint => (endpoint === 'markTicketRead' ? new HttpError(404, 'not_found') : undefined);
  await openChat(phone);

  await fill('Message', 'Thank you');
  await press('Send');

  await waitFor(() => expect(phone.server.requestLog).toContain('sendTicketMessage'));
  expect(phone.server.requestLog.filter(endpoint => endpoint === 'markTicketRead')).toHaveLength(1);
});

test('a message written offline is marked, and uploads on reconnect', async () => {
  const phone = await createPhoneWithReply();
  phone.setOnline(false);
  await openChat(phone);

  await fill('Message', 'Thank you');
  await press('Send');
  await screen.findByText(/not synced/i);
  await setOnline(phone, true);

  await waitFor(() => expect(screen.queryByText(/not synced/i)).toBeNull());
  expect(phone.serverShop.list('ticketMessages').at(-1)).toMatchObject({ text: 'Thank you', sequence: 3 });
});

test('unsent text stays after leaving the chat', async () => {
  await openChat(await createPhoneWithReply());
  await fill('Message', 'Also the milk');

  await press('Back');
  await press(/Missing goods/);

  expect(await screen.findByDisplayValue('Also the milk')).toBeOnTheScreen();
});

test('a message above the limit cannot be sent', async () => {
  await openChat(await createPhoneWithReply());

  await fill('Message', 'a'.repeat(2001));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText('Too long: at most 2000 characters')).toBeOnTheScreen();
});
