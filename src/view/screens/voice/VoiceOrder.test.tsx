import { act, screen, waitFor } from '@testing-library/react-native';
import { fill, press, renderApp, setOnline } from '../../../../test/renderApp';
import { HttpError } from '../../../../test/server/types';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';

const NOT_UNDERSTOOD = "Couldn't understand, please try again or type.";
const SETTINGS_HINT = 'Turn on the microphone in Settings to sell by voice';
const RICE_QUANTITY_OF_2 = 'Edit the quantity of Rice 5kg, now 2';

async function createStockedPhone(): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  await phone.addItem({ name: 'Rice 5kg' });
  await phone.addItem({ name: 'Sting dâu', unit: 'chai', sellPriceVnd: 11_000 });
  await phone.addItem({ name: 'Sting vàng', unit: 'chai', sellPriceVnd: 12_000 });
  await phone.sync();
  return phone;
}

async function openSell(phone?: TestPhone): Promise<TestPhone> {
  phone ??= await createStockedPhone();
  await renderApp(phone);
  await press('Sell', 'tab');
  return phone;
}

async function startListening(): Promise<void> {
  await press('Sell by voice');
  await screen.findByText('Listening…');
}

async function speak(phone: TestPhone, transcript: string): Promise<void> {
  await startListening();
  await act(() => Promise.resolve(phone.dependencies.speechRecognizer.speak(transcript)));
}

async function expectCashSale(phone: TestPhone, expectedSale: object): Promise<void> {
  await press('Add to sale');
  await press('Cash');
  await waitFor(() => expect(phone.serverShop.list('sales')).toMatchObject([expectedSale]));
}

test('Acceptance 7: "two rice five kilo" drafts 2 × Rice 5kg, and nothing is saved until it is confirmed', async () => {
  const phone = await openSell();

  await speak(phone, 'two rice five kilo');
  expect(await screen.findByRole('button', { name: RICE_QUANTITY_OF_2 })).toBeOnTheScreen();
  expect(screen.queryByText('Cash', { includeHiddenElements: true })).not.toBeOnTheScreen();
  expect(phone.serverShop.list('sales')).toEqual([]);

  await expectCashSale(phone, { source: 'voice', totalVnd: 220_000, lines: [{ name: 'Rice 5kg', qty: 2 }] });
});

test('Acceptance 8: with the permission denied, Sell has no microphone button and shows a settings hint', async () => {
  const phone = await createStockedPhone();
  phone.dependencies.speechRecognizer.permission = 'blocked';

  await openSell(phone);

  expect(await screen.findByText(SETTINGS_HINT)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sell by voice' })).not.toBeOnTheScreen();
});

test('after the prompt is denied, the hint opens the system settings', async () => {
  const { speechRecognizer } = (await openSell()).dependencies;
  speechRecognizer.promptResult = 'blocked';
  await press('Sell by voice');

  await press(SETTINGS_HINT);

  expect(speechRecognizer.settingsOpenCount).toBe(1);
});

test('the partial transcript is shown while listening', async () => {
  const phone = await openSell();
  await startListening();

  act(() => phone.dependencies.speechRecognizer.speakPartially('two rice'));

  expect(await screen.findByText('two rice')).toBeOnTheScreen();
});

test('closing the sheet releases the microphone', async () => {
  const phone = await openSell();
  await startListening();

  await press('Close');

  expect(phone.dependencies.speechRecognizer.isListening).toBe(false);
});

test.each(['', 'hôm nay trời nóng quá'])('the transcript "%s" is not understood', async transcript => {
  await speak(await openSell(), transcript);

  expect(await screen.findByText(NOT_UNDERSTOOD)).toBeOnTheScreen();
});

test('a failed parse is reported as not understood', async () => {
  const phone = await openSell();
  phone.server.failOnce('parseVoiceOrder', new HttpError(500, 'internal_error'));

  await speak(phone, 'two rice');

  expect(await screen.findByText(NOT_UNDERSTOOD)).toBeOnTheScreen();
});

test('an order can be typed when recognition fails', async () => {
  const phone = await openSell();
  await startListening();
  await act(() => Promise.resolve(phone.dependencies.speechRecognizer.failRecognition()));

  await press('Type');
  await fill('What is the order?', '2 rice');
  await press('Find the items');

  expect(await screen.findByRole('button', { name: RICE_QUANTITY_OF_2 })).toBeOnTheScreen();
});

test('an order spoken offline is kept and parsed once the connection returns', async () => {
  const phone = await openSell();
  await setOnline(phone, false);
  await speak(phone, 'two rice');
  await screen.findByRole('alert', { name: "You're offline" });
  await press('Close');

  await press('Open the spoken order');
  await screen.findByRole('alert', { name: "You're offline" });
  await setOnline(phone, true);

  expect(await screen.findByRole('button', { name: RICE_QUANTITY_OF_2 })).toBeOnTheScreen();
});

test('a changed quantity reaches the sale', async () => {
  const phone = await openSell();
  await speak(phone, 'two rice');

  await press('More Rice 5kg');

  await expectCashSale(phone, { lines: [{ name: 'Rice 5kg', qty: 3 }] });
});

test('an unmatched line without a price blocks confirmation', async () => {
  await speak(await openSell(), 'one umbrella');

  expect(await screen.findByRole('button', { name: 'Add to sale' })).toBeDisabled();
});

test('an unmatched line is sold as free text at the entered price', async () => {
  const phone = await openSell();
  await speak(phone, 'two umbrellas');

  await press('Enter price');
  await fill('Unit price', '50k');
  await press('Done');

  await expectCashSale(phone, { totalVnd: 100_000, lines: [{ itemId: null, name: 'Umbrellas' }] });
});

test('a picked suggestion is matched directly the next time', async () => {
  const phone = await openSell();
  await speak(phone, 'hai chai Sting');
  await press(/Sting vàng/);
  await press('Add to sale');

  await speak(phone, 'ba chai Sting');

  expect(await screen.findByRole('button', { name: 'Edit the quantity of Sting vàng, now 3' })).toBeOnTheScreen();
});

test('any product can be picked for an unmatched line', async () => {
  const phone = await openSell();
  await speak(phone, 'hai bao ST25');

  await press('Pick a product');
  await fill('Search your products', 'rice');
  await press(/Rice 5kg/);

  expect(await screen.findByRole('button', { name: RICE_QUANTITY_OF_2 })).toBeOnTheScreen();
});
