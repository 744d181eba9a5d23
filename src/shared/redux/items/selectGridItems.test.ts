import { slowDownSteps } from '../../../../test/slowDownSteps';
import { createSignedInPhone, TestPhone } from '../../../../test/TestPhone';
import type { Item } from '../../api/generated';
import { createDeferredSelection } from '../../steps/createDeferredSelection';
import { dateChanged } from '../device/deviceSlice';
import { deleteItem, saveItem } from './itemOperations';
import { selectGridItems } from './selectGridItems';

async function createShop(): Promise<{ phone: TestPhone; salt: Item; listNames: () => string[] }> {
  const phone = await createSignedInPhone();
  const salt = await phone.addItem({ name: 'Salt' });
  await phone.addItem({ name: 'Milk' });
  selectGridItems(phone.state);
  return { phone, salt, listNames: () => selectGridItems(phone.state).values.map(item => item.name) };
}

afterEach(() => jest.restoreAllMocks());

test('a sale and an edit move no item', async () => {
  const { phone, salt, listNames } = await createShop();

  await phone.sell(salt);
  await phone.dispatch(saveItem(salt.id, { name: 'Fine salt', unit: 'bag', sellPriceVnd: 5_000, vatRate: 0 }));

  expect(listNames()).toEqual(['Milk', 'Fine salt']);
});

test('an item added today comes last', async () => {
  const { phone, listNames } = await createShop();

  await phone.addItem({ name: 'Egg' });

  expect(listNames()).toEqual(['Milk', 'Salt', 'Egg']);
});

test('items added today stay in their order of arrival, also after a rename', async () => {
  const { phone, listNames } = await createShop();
  const tea = await phone.addItem({ name: 'Tea' });
  await phone.addItem({ name: 'Egg' });

  await phone.dispatch(saveItem(tea.id, { ...tea, name: 'White tea' }));

  expect(listNames()).toEqual(['Milk', 'Salt', 'White tea', 'Egg']);
});

test('a restart ranks the items again', async () => {
  const { phone, salt, listNames } = await createShop();
  await phone.sell(salt);

  await phone.restart();

  expect(listNames()).toEqual(['Salt', 'Milk']);
});

test('a deleted item leaves no gap', async () => {
  const { phone, salt, listNames } = await createShop();

  await phone.dispatch(deleteItem(salt));

  expect(listNames()).toEqual(['Milk']);
});

test('the next day ranks the items again', async () => {
  const { phone, salt, listNames } = await createShop();
  await phone.sell(salt);

  phone.dispatch(dateChanged('2027-01-11'));

  expect(listNames()).toEqual(['Salt', 'Milk']);
});

test("an open grid keeps its order until the next day's ranking is complete", async () => {
  const { phone, salt } = await createShop();
  await phone.sell(salt);
  const { subscribe, getResult } = createDeferredSelection(phone.store, selectGridItems);
  const firstNames: unknown[] = [];
  slowDownSteps();
  subscribe(() => firstNames.push(getResult()?.values[0]?.name));

  phone.dispatch(dateChanged('2027-01-11'));
  expect(firstNames.at(-1)).toBe('Milk');

  jest.advanceTimersByTime(5000);
  expect(firstNames.at(-1)).toBe('Salt');
});
