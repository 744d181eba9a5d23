import { createSignedInPhone } from '../../../../test/TestPhone';
import { createSimilarItemsSelector } from './createSimilarItemsSelector';

test('the item that shares the most words comes first', async () => {
  const phone = await createSignedInPhone();
  for (const name of ['Muối', 'Nước ngọt', 'Nuoc mam ngon']) {
    await phone.addItem({ name });
  }

  const { values } = createSimilarItemsSelector('Nước mắm 500ml')(phone.state);

  expect(values.map(item => item.name)).toEqual(['Nuoc mam ngon', 'Nước ngọt', 'Muối']);
});
