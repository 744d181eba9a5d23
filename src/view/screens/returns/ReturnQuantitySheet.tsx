import { yupResolver } from '@hookform/resolvers/yup';
import { formatQuantity } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { SaleLine } from '../../../shared/api/generated';
import { createQuantitySchema, readQuantity } from '../../elements/form/fieldSchemas';
import { FormQuantityField } from '../../elements/form/FormQuantityField';
import { FormSheet } from '../../elements/form/FormSheet';

interface ReturnQuantitySheetProps {
  line: SaleLine;
  qty: number;
  maxQty: number;
  onChange: (qty: number) => void;
  onClose: () => void;
}

export function ReturnQuantitySheet({ line, qty, maxQty, onChange, onClose }: ReturnQuantitySheetProps): ReactElement {
  const { t } = useTranslation();
  const limitText = t('returns.maxQuantity', { max: formatQuantity(maxQty) });
  const qtySchema = createQuantitySchema(t, { allowsZero: true }).test(
    'maxQty',
    limitText,
    text => readQuantity(text) <= maxQty,
  );
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(object({ qty: qtySchema })),
    defaultValues: { qty: formatQuantity(qty) },
  });
  const submit = useAsyncAction<[]>(
    handleSubmit(values => {
      onChange(readQuantity(values.qty));
      onClose();
    }),
  );
  return (
    <FormSheet title={line.name} submitLabel={t('common.done')} submit={submit} onClose={onClose}>
      <FormQuantityField
        control={control}
        name="qty"
        label={t('returns.quantity')}
        hint={limitText}
        unit={line.unit}
        autoFocus
      />
    </FormSheet>
  );
}
