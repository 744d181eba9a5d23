import { yupResolver } from '@hookform/resolvers/yup';
import { formatVnd, limits } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Text } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { Sale } from '../../../shared/api/generated';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { voidSale } from '../../../shared/redux/sales/saleOperations';
import { createRequiredTextSchema } from '../../elements/form/fieldSchemas';
import { FormSheet } from '../../elements/form/FormSheet';
import { FormTextField } from '../../elements/form/FormTextField';
import { SuggestionChips } from '../../elements/form/SuggestionChips';

export function VoidSaleSheet({ sale, onClose }: { sale: Sale; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const schema = object({ reason: createRequiredTextSchema(t, limits.reasonLength, t('sales.reasonRequired')) });
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ resolver: yupResolver(schema), defaultValues: { reason: '' } });
  const submit = useAsyncAction<[]>(
    handleSubmit(async ({ reason }) => {
      await dispatch(voidSale(sale.id, reason));
      onClose();
    }),
  );

  return (
    <FormSheet
      title={t('sales.void')}
      submitLabel={t('sales.confirmVoid')}
      submitVariant="danger"
      submit={submit}
      isDirty={isDirty}
      onClose={onClose}
    >
      <Text variant="label" weight="medium" color="textSecondary">
        {t('sales.voidMessage', { amount: formatVnd(sale.totalVnd) })}
      </Text>
      <FormTextField control={control} name="reason" label={t('sales.reason')} />
      <SuggestionChips control={control} name="reason" suggestions={t('sales.commonReasons').split(', ')} />
    </FormSheet>
  );
}
