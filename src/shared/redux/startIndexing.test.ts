import { createSignedInPhone } from '../../../test/TestPhone';
import { advanceIndexes, startIndexing } from './startIndexing';

test('the records of an open shop are indexed without an action', async () => {
  const phone = await createSignedInPhone();
  await phone.addItem();

  startIndexing(phone.store);
  jest.runOnlyPendingTimers();

  expect(advanceIndexes(phone.state)).toBe(false);
});

test('a later change is indexed', async () => {
  const phone = await createSignedInPhone();
  startIndexing(phone.store);
  jest.runOnlyPendingTimers();

  await phone.addItem();
  jest.runOnlyPendingTimers();

  expect(advanceIndexes(phone.state)).toBe(false);
});

test('nothing is indexed after the stop', async () => {
  const phone = await createSignedInPhone();
  const stopIndexing = startIndexing(phone.store);

  stopIndexing();
  await phone.addItem();
  jest.runOnlyPendingTimers();

  expect(advanceIndexes(phone.state)).toBe(true);
});
