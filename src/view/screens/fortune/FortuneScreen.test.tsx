import { screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';
import { drawFortune } from '../../../shared/redux/fortune/drawFortune';

// In Los Angeles these instants are still 21 and 22 January; in Vietnam they are 22 and 23 January.
const LUNAR_DAY_15 = '2027-01-21T10:00:00-08:00';
const LUNAR_DAY_16 = '2027-01-22T10:00:00-08:00';
const SLIP_LABEL = /^Slip \d+$/;

async function createPhoneAt(instant: string, otherPhone?: TestPhone): Promise<TestPhone> {
  const phone = await createSignedInPhone(otherPhone?.server);
  phone.dependencies.clock.setNow(instant);
  return phone;
}

async function openFortune(phone: TestPhone): Promise<void> {
  await renderApp(phone);
  await press('More', 'tab');
  await press('Fortune');
}

async function readSlipLabel(): Promise<unknown> {
  return (await screen.findByLabelText(SLIP_LABEL)).props['aria-label'];
}

test('Acceptance 11: on lunar day 15, drawing twice shows the same slip', async () => {
  const phone = await createPhoneAt(LUNAR_DAY_15);
  await renderApp(phone);
  await press('Fortune');
  await press('Draw a fortune');
  const firstLabel = await readSlipLabel();
  await press('Back');
  await press('View slip');

  expect(await readSlipLabel()).toBe(firstLabel);
  await waitFor(() => expect(phone.serverShop.list('fortuneDraws')).toMatchObject([{ lunarKey: '2026-12-15' }]));
});

test('Acceptance 11: on lunar day 16 the button is disabled', async () => {
  await openFortune(await createPhoneAt(LUNAR_DAY_16));

  expect(await screen.findByRole('button', { name: 'Draw a fortune' })).toBeDisabled();
  expect(screen.getByText('Next draw: 06/02 · Day 1 of Tết')).toBeOnTheScreen();
});

test('Home shows the lunar date without the fortune button on lunar day 16', async () => {
  await renderApp(await createPhoneAt(LUNAR_DAY_16));

  expect(await screen.findByText('Lunar day 16, month 12')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Fortune' })).toBeNull();
});

test('day 1 of a leap month has a draw with its own key', async () => {
  const phone = await createPhoneAt('2028-05-24T09:00:00+07:00');
  await phone.dispatch(drawFortune());
  phone.dependencies.clock.setNow('2028-06-23T09:00:00+07:00');
  await openFortune(phone);
  await press('Draw a fortune');

  await waitFor(() =>
    expect(phone.serverShop.list('fortuneDraws')).toMatchObject([
      { lunarKey: '2028-05-01' },
      { lunarKey: '2028-05L-01' },
    ]),
  );
});

test('an offline phone draws the slip that another phone of the shop drew', async () => {
  const firstPhone = await createPhoneAt(LUNAR_DAY_15);
  const secondPhone = await createPhoneAt('2027-01-22T20:00:00+07:00', firstPhone);
  await firstPhone.dispatch(drawFortune());
  await firstPhone.sync();
  secondPhone.setOnline(false);
  await openFortune(secondPhone);
  await press('Draw a fortune');

  expect(await readSlipLabel()).toBe(`Slip ${firstPhone.serverShop.get('fortuneDraws', '2026-12-15').slipId}`);
});

test("the history opens another phone's draw", async () => {
  const firstPhone = await createPhoneAt(LUNAR_DAY_15);
  await firstPhone.dispatch(drawFortune());
  await firstPhone.sync();
  await openFortune(await createPhoneAt(LUNAR_DAY_16, firstPhone));
  await press('Past draws');
  await press(/22\/01\/2027/);

  expect(await screen.findByRole('heading', { name: 'Slip of 22/01/2027' })).toBeOnTheScreen();
});

test('sharing sends the number, the four verse lines and the reading', async () => {
  const phone = await createPhoneAt(LUNAR_DAY_15);
  await phone.dispatch(drawFortune());
  await openFortune(phone);
  await press('Share');

  expect(phone.dependencies.fileSharing.sharedTexts).toEqual([
    expect.stringMatching(/^Slip \d+ · .+\n\n(.+\n){4}\n.+$/),
  ]);
});
