import { createSignedInPhone, type TestPhone } from '../../../test/TestPhone';
import { saveCustomer } from '../redux/customers/customerOperations';
import { createIncrementalSelector } from './createIncrementalSelector';

const selectLastChanges = createIncrementalSelector(
  'customers',
  (): string[] => [],
  function* (_result, { removed, added }) {
    yield;
    return [...removed.map(({ name }) => `-${name}`), ...added.map(({ name }) => `+${name}`)];
  },
);

async function createIndexedPhone(): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  for (let index = 0; index < 400; index++) {
    phone.serverShop.put('customers', { id: `id-${index}`, name: `Customer ${index}`, phone: null });
  }
  await phone.sync();
  selectLastChanges(phone.state);
  return phone;
}

test('an edit applies only its own record', async () => {
  const phone = await createIndexedPhone();

  await phone.dispatch(saveCustomer({ id: 'id-200', name: 'Lan', phone: null }));

  expect(selectLastChanges(phone.state)).toEqual(['-Customer 200', '+Lan']);
});

test('a pull applies only the records of its page', async () => {
  const phone = await createIndexedPhone();
  phone.serverShop.put('customers', { id: 'id-400', name: 'Lan', phone: null });

  await phone.sync();

  expect(selectLastChanges(phone.state)).toEqual(['+Lan']);
});

test('a change during an update is applied after it', async () => {
  const phone = await createIndexedPhone();
  await phone.dispatch(saveCustomer({ id: 'id-200', name: 'Lan', phone: null }));
  selectLastChanges.advance(phone.state);

  await phone.dispatch(saveCustomer({ id: 'id-200', name: 'Hoa', phone: null }));

  expect(selectLastChanges(phone.state)).toEqual(['-Lan', '+Hoa']);
});

test("an unfinished update does not reach another shop's result", async () => {
  const phone = await createIndexedPhone();
  await phone.dispatch(saveCustomer({ id: 'id-200', name: 'Lan', phone: null }));
  selectLastChanges.advance(phone.state);

  const otherPhone = await createSignedInPhone();

  expect(selectLastChanges(otherPhone.state)).toEqual([]);
});
