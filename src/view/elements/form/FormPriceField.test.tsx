import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { fill, press } from '../../../../test/renderApp';
import { renderElement } from '../../../../test/renderElement';
import { FormPriceField } from './FormPriceField';

function PriceForm(): ReactElement {
  const { control } = useForm({ defaultValues: { price: '' } });
  return <FormPriceField control={control} name="price" label="Price" />;
}

test('the 000 key turns 25 into 25.000 ₫', async () => {
  renderElement(<PriceForm />);
  await fill('Price', '25');

  await press('Append three zeros');

  expect(screen.getByText('25.000 ₫')).toBeOnTheScreen();
});

test('an amount that is typed with its grouping is not repeated', async () => {
  renderElement(<PriceForm />);

  await fill('Price', '25.000');

  expect(screen.queryByText('25.000 ₫')).toBeNull();
});

test('uses the numeric keypad', () => {
  renderElement(<PriceForm />);

  expect(screen.getByLabelText('Price')).toHaveProp('inputMode', 'numeric');
});
