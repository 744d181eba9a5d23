import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { press, renderApp } from '../../../../test/renderApp';
import { createSignedInPhone } from '../../../../test/TestPhone';

/** React gives an element a new props object only when its parent renders, so identity detects a render. */
function listTextProps(): { children?: unknown }[] {
  return screen.UNSAFE_getAllByType(Text).map(element => element.props);
}

test('adding a line renders only its tile and the cart bar', async () => {
  const phone = await createSignedInPhone();
  for (const name of ['Egg', 'Milk', 'Salt']) {
    await phone.addItem({ name, stock: 10, category: 'Food' });
  }
  await phone.sync();
  await renderApp(phone);
  await press('Sell', 'tab');
  await press(/Egg/);
  const previousProps = new Set(listTextProps());

  await press(/Milk/);

  const renderedTexts = listTextProps()
    .filter(props => !previousProps.has(props))
    .map(({ children }) => [children].flat()[0])
    .filter(text => text !== '\u00a0₫');
  const tileTexts = ['M', 'Milk', '110.000', '1'];
  const cartBarTexts = ['2 items', '220.000', 'Cash', 'Pay'];
  expect(renderedTexts).toEqual([...tileTexts, ...cartBarTexts]);
});
