import { yupResolver } from '@hookform/resolvers/yup';
import { formatPhone, limits, normalizePhone } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { object } from 'yup';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { Customer } from '../../../shared/api/generated';
import { recordDebtEntry, saveCustomer } from '../../../shared/redux/customers/customerOperations';
import { useAppDispatch } from '../../../shared/redux/hooks';
import {
  createCheckedSchema,
  createPriceSchema,
  createRequiredTextSchema,
  readPrice,
} from '../../elements/form/fieldSchemas';
import { FormPriceField } from '../../elements/form/FormPriceField';
import { FormSheet } from '../../elements/form/FormSheet';
import { FormTextField } from '../../elements/form/FormTextField';

/** Without `customer` the sheet creates one, with an optional opening balance. */
export function CustomerSheet({ customer, onClose }: { customer?: Customer; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // Fixed for the sheet's lifetime, so that a retry after a failed write saves the same customer.
  const [id] = useState(() => customer?.id ?? createUuid());
  const schema = object({
    name: createRequiredTextSchema(t, limits.nameLength, t('debts.nameRequired')),
    phone: createCheckedSchema(text => (text === '' || normalizePhone(text) ? undefined : t('debts.phoneInvalid'))),
    openingDebt: createPriceSchema(t, { isOptional: true }),
  });
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { name: customer?.name ?? '', phone: formatPhone(customer?.phone ?? ''), openingDebt: '' },
  });
  const submit = useAsyncAction<[]>(
    handleSubmit(async ({ name, phone, openingDebt }) => {
      const savedCustomer = { id, name, phone: normalizePhone(phone) };
      const amountVnd = readPrice(openingDebt);
      await dispatch(saveCustomer(savedCustomer));
      if (amountVnd > 0) {
        await dispatch(recordDebtEntry(savedCustomer, { kind: 'opening', amountVnd }));
      }
      onClose();
    }),
  );

  return (
    <FormSheet
      title={t(customer ? 'debts.editCustomer' : 'debts.addCustomer')}
      submitLabel={t('common.save')}
      submit={submit}
      isDirty={isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('debts.name')}
        placeholder={t('debts.namePlaceholder')}
        autoCapitalize="words"
        autoFocus
      />
      <FormTextField control={control} name="phone" label={t('debts.phone')} inputMode="tel" maxLength={20} />
      {!customer && (
        <FormPriceField
          control={control}
          name="openingDebt"
          label={t('debts.openingDebt')}
          hint={t('debts.openingHint')}
        />
      )}
    </FormSheet>
  );
}
