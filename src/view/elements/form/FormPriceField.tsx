import { formatVnd, parseTypedPrice } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { Text } from '../../../design-system';
import { FormTextField, type FormFieldProps } from './FormTextField';

/** Shows the amount that the typed text means, so that a missing or extra zero is easy to see. */
export function FormPriceField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  const text: string = useWatch({ control: props.control, name: props.name });
  const priceVnd = parseTypedPrice(text);
  return (
    <FormTextField
      inputMode="numeric"
      maxLength={18}
      selectTextOnFocus
      {...props}
      trailing={
        <Text variant="label" weight="bold" color={priceVnd === null ? 'textTertiary' : 'link'}>
          {priceVnd === null ? '₫' : formatVnd(priceVnd)}
        </Text>
      }
    />
  );
}
