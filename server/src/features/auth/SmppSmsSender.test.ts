import smpp, { type Pdu } from 'smpp';
import { expect, test } from 'vitest';
import { acceptRequest, SMPP_PASSWORD, startSmppGateway, type SmppGateway } from '../../../test/startSmppGateway';
import { SmppSmsSender, type SmppSettings } from './SmppSmsSender';

const PHONE = '+84912345678';

function createSender({ url }: SmppGateway, overrides: Partial<SmppSettings> = {}): SmppSmsSender {
  return new SmppSmsSender({ url, systemId: 'tiemloc', password: SMPP_PASSWORD, senderName: 'TiemLoc', ...overrides });
}

function listCommands(gateway: SmppGateway): string[] {
  return gateway.requests.map(request => request.command);
}

function sendGatewayRequest(gateway: SmppGateway, command: string): Promise<Pdu> {
  return new Promise(resolve => gateway.sessions[0]?.send(new smpp.PDU(command), resolve));
}

test('a message is submitted from the brand name to the international number', async () => {
  const gateway = await startSmppGateway();

  await createSender(gateway).send(PHONE, '123456 la ma dang nhap');

  expect(gateway.requests).toMatchObject([
    { command: 'bind_transmitter', system_id: 'tiemloc', interface_version: 0x34 },
    {
      source_addr: 'TiemLoc',
      source_addr_ton: 5,
      destination_addr: '84912345678',
      dest_addr_ton: 1,
      dest_addr_npi: 1,
      short_message: { message: '123456 la ma dang nhap' },
    },
  ]);
});

test('concurrent messages share one session, which close unbinds', async () => {
  const gateway = await startSmppGateway();
  const sender = createSender(gateway);

  await Promise.all([sender.send(PHONE, 'first'), sender.send(PHONE, 'second')]);
  await sender.close();

  expect(listCommands(gateway)).toEqual(['bind_transmitter', 'submit_sm', 'submit_sm', 'unbind']);
});

test('a wrong password fails with the status name', async () => {
  const sender = createSender(await startSmppGateway(), { password: 'wrong' });

  await expect(sender.send(PHONE, 'text')).rejects.toThrow('SMPP bind_transmitter failed: ESME_RINVPASWD');
});

test('a rejected message fails with the status name', async () => {
  const gateway = await startSmppGateway();
  gateway.handleSubmit = (session, request) =>
    session.send(request.response({ command_status: smpp.errors.ESME_RTHROTTLED }));

  await expect(createSender(gateway).send(PHONE, 'text')).rejects.toThrow('SMPP submit_sm failed: ESME_RTHROTTLED');
});

test('a stopped gateway fails the message', async () => {
  const gateway = await startSmppGateway();
  await gateway.stop();

  await expect(createSender(gateway).send(PHONE, 'text')).rejects.toThrow('ECONNREFUSED');
});

test.each<[string, SmppGateway['handleSubmit']]>([
  ['no response in 1000 ms', () => undefined],
  ['the connection closed', session => session.close()],
])('after "%s" the next message uses a new session', async (expectedReason, handleSubmit) => {
  const gateway = await startSmppGateway();
  const sender = createSender(gateway, { timeoutMs: 1000 });
  gateway.handleSubmit = handleSubmit;
  await expect(sender.send(PHONE, 'first')).rejects.toThrow(expectedReason);
  gateway.handleSubmit = acceptRequest;

  await sender.send(PHONE, 'second');

  expect(listCommands(gateway)).toEqual(['bind_transmitter', 'submit_sm', 'bind_transmitter', 'submit_sm']);
});

test("the gateway's keep-alive request is answered", async () => {
  const gateway = await startSmppGateway();
  await createSender(gateway).send(PHONE, 'text');

  expect(await sendGatewayRequest(gateway, 'enquire_link')).toMatchObject({ command_status: 0 });
});

test('after the gateway unbinds, the next message binds again', async () => {
  const gateway = await startSmppGateway();
  const sender = createSender(gateway);
  await sender.send(PHONE, 'first');
  await sendGatewayRequest(gateway, 'unbind');

  await sender.send(PHONE, 'second');

  expect(listCommands(gateway).slice(-2)).toEqual(['bind_transmitter', 'submit_sm']);
});
