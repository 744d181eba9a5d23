import { yupResolver } from '@hookform/resolvers/yup';
import { formatInteger, formatQuantity } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { needsReview, type DraftLine } from '../../../shared/redux/voice/VoiceDraft';
import { draftLineChanged } from '../../../shared/redux/voice/voiceSlice';
import { createPriceSchema, createQuantitySchema, readPrice, readQuantity } from '../../elements/form/fieldSchemas';
import { FormPriceField } from '../../elements/form/FormPriceField';
import { FormQuantityField } from '../../elements/form/FormQuantityField';
import { FormSheet } from '../../elements/form/FormSheet';

export function EditDraftLineSheet({ line, onClose }: { line: DraftLine; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(object({ qty: createQuantitySchema(t, { allowsZero: true }), price: createPriceSchema(t) })),
    defaultValues: { qty: formatQuantity(line.qty), price: line.needsPrice ? '' : formatInteger(line.unitPriceVnd) },
  });
  const submit = useAsyncAction<[]>(
    handleSubmit(({ qty, price }) => {
      const unitPriceVnd = readPrice(price);
      // With its own key, a repriced line does not merge into a cart line at the item's usual price.
      const key = unitPriceVnd === line.unitPriceVnd ? line.key : line.id;
      dispatch(draftLineChanged({ id: line.id, key, qty: readQuantity(qty), unitPriceVnd, needsPrice: false }));
      onClose();
    }),
  );

  return (
    <FormSheet title={line.name} submitLabel={t('common.done')} submit={submit} onClose={onClose}>
      <FormQuantityField
        control={control}
        name="qty"
        label={t('sell.quantity')}
        unit={line.unit}
        autoFocus={!needsReview(line)}
      />
      <FormPriceField control={control} name="price" label={t('sell.unitPrice')} autoFocus={needsReview(line)} />
    </FormSheet>
  );
}
