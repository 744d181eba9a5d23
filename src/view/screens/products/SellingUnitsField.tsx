import { limits } from '@tiemloc/domain';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { Fragment, type ReactElement } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Divider, IconButton, Row, Text } from '../../../design-system';
import { FormPriceField } from '../../elements/form/FormPriceField';
import { FormQuantityField } from '../../elements/form/FormQuantityField';
import { FormTextField } from '../../elements/form/FormTextField';
import { SuggestionChips } from '../../elements/form/SuggestionChips';
import { BarcodesField } from './BarcodesField';
import type { ProductFormValues } from './ProductFormValues';

export function SellingUnitsField({ control }: { control: Control<ProductFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'sellingUnits' });
  return (
    <Card>
      <Column>
        <Text variant="subtitle" role="heading">
          {t('products.sellingUnits')}
        </Text>
        <Text color="textSecondary">{t('products.sellingUnitsHint')}</Text>
      </Column>
      {fields.map((field, index) => (
        <Fragment key={field.id}>
          <Divider />
          <SellingUnitFields control={control} index={index} onRemove={() => remove(index)} />
        </Fragment>
      ))}
      {fields.length < limits.sellingUnitsPerItem && (
        <Button
          label={t('products.addSellingUnit')}
          icon={Plus}
          variant="tonal"
          size="medium"
          onPress={() => append({ unit: '', factor: '', price: '', barcodes: '' }, { shouldFocus: false })}
        />
      )}
    </Card>
  );
}

interface SellingUnitFieldsProps {
  control: Control<ProductFormValues>;
  index: number;
  onRemove: () => void;
}

function SellingUnitFields({ control, index, onRemove }: SellingUnitFieldsProps): ReactElement {
  const { t } = useTranslation();
  const path = `sellingUnits.${index}` as const;
  const [baseUnit, typedUnit] = useWatch({ control, name: ['unit', `${path}.unit`] });
  const unit = typedUnit || t('products.unnamedUnit');
  return (
    <>
      <Row>
        <Text variant="subtitle" color="link" fill>
          {t('products.soldBy', { unit })}
        </Text>
        <IconButton icon={Trash2} label={t('products.removeSellingUnit', { unit })} onPress={onRemove} />
      </Row>
      <FormTextField control={control} name={`${path}.unit`} label={t('products.unitName')} autoCapitalize="none" />
      <SuggestionChips control={control} name={`${path}.unit`} suggestions={t('products.commonPacks').split(', ')} />
      <FormQuantityField
        control={control}
        name={`${path}.factor`}
        label={t('products.factor', { unit })}
        unit={baseUnit}
      />
      <FormPriceField control={control} name={`${path}.price`} label={t('products.unitPrice', { unit })} />
      <BarcodesField control={control} name={`${path}.barcodes`} label={t('products.unitBarcodes', { unit })} />
    </>
  );
}
