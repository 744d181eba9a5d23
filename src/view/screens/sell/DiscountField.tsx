import { formatInteger, scaleRoundHalfUp } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../design-system';
import { FormPriceField } from '../../elements/form/FormPriceField';
import type { FormFieldProps } from '../../elements/form/FormTextField';

const COMMON_PERCENTAGES = [5, 10, 15, 20, 50];

/** A discount in VND. The chips fill in a percentage of `amountVnd`. */
export function DiscountField<Values extends FieldValues, Output>({
  amountVnd,
  ...props
}: FormFieldProps<Values, Output> & { amountVnd: number }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: props.control, name: props.name });
  return (
    <>
      <FormPriceField {...props} />
      <ChipRow>
        <Chip label={t('sell.noDiscount')} isSelected={field.value === ''} onPress={() => field.onChange('')} />
        {COMMON_PERCENTAGES.map(percentage => {
          const text = formatInteger(scaleRoundHalfUp(amountVnd, percentage, 100));
          return (
            <Chip
              key={percentage}
              label={`${percentage}%`}
              isSelected={field.value === text}
              onPress={() => field.onChange(text)}
            />
          );
        })}
      </ChipRow>
    </>
  );
}
