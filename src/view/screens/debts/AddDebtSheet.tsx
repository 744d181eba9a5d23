import { yupResolver } from '@hookform/resolvers/yup';
import { limits } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { Customer } from '../../../shared/api/generated';
import { recordDebtEntry } from '../../../shared/redux/customers/customerOperations';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { createTextSchema, readPrice } from '../../elements/form/fieldSchemas';
import { FormPriceField } from '../../elements/form/FormPriceField';
import { FormSheet } from '../../elements/form/FormSheet';
import { FormTextField } from '../../elements/form/FormTextField';
import { createAmountSchema } from './createAmountSchema';

export function AddDebtSheet({ customer, onClose }: { customer: Customer; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const schema = object({
    amount: createAmountSchema(t, limits.totalVnd),
    note: createTextSchema(t, limits.reasonLength),
  });
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ resolver: yupResolver(schema), defaultValues: { amount: '', note: '' } });
  const submit = useAsyncAction<[]>(
    handleSubmit(async ({ amount, note }) => {
      await dispatch(recordDebtEntry(customer, { kind: 'opening', amountVnd: readPrice(amount), note: note || null }));
      onClose();
    }),
  );
  return (
    <FormSheet
      title={t('debts.addDebt')}
      submitLabel={t('common.save')}
      submit={submit}
      isDirty={isDirty}
      onClose={onClose}
    >
      <FormPriceField
        control={control}
        name="amount"
        label={t('debts.amount')}
        hint={t('debts.openingHint')}
        autoFocus
      />
      <FormTextField control={control} name="note" label={t('debts.note')} />
    </FormSheet>
  );
}
