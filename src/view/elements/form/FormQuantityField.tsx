import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Text } from '../../../design-system';
import { FormTextField, type FormFieldProps } from './FormTextField';

export function FormQuantityField<Values extends FieldValues, Output>({
  unit,
  ...props
}: FormFieldProps<Values, Output> & { unit?: string | null }): ReactElement {
  return (
    <FormTextField
      inputMode="decimal"
      maxLength={12}
      selectTextOnFocus
      {...props}
      trailing={
        unit ? (
          <Text variant="label" color="textSecondary">
            {unit}
          </Text>
        ) : null
      }
    />
  );
}
