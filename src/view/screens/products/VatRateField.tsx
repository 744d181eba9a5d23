import { vatRates } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, SegmentedControl, Text } from '../../../design-system';
import type { ProductFormValues } from './ProductFormValues';

export function VatRateField({ control }: { control: Control<ProductFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'vatRate' });
  return (
    <Column gap="xs">
      <Text weight="semibold" color="textSecondary">
        {t('products.vatRate')}
      </Text>
      <SegmentedControl
        label={t('products.vatRate')}
        options={vatRates.map(rate => ({ value: rate, label: `${rate}%` }))}
        value={field.value}
        onChange={field.onChange}
      />
      <Text variant="small" color="textTertiary">
        {t('products.vatRateHint')}
      </Text>
    </Column>
  );
}
