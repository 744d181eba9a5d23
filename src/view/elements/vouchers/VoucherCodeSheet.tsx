import { yupResolver } from '@hookform/resolvers/yup';
import { VOUCHER_CODE_MAX_LENGTH } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { ShopVoucher } from '../../../shared/api/generated';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { claimVoucher } from '../../../shared/redux/rewards/claimVoucher';
import { createRequiredTextSchema } from '../form/fieldSchemas';
import { FormSheet } from '../form/FormSheet';
import { FormTextField } from '../form/FormTextField';

interface VoucherCodeSheetProps {
  onClaimed?: (voucher: ShopVoucher) => void;
  onClose: () => void;
}

export function VoucherCodeSheet({ onClaimed, onClose }: VoucherCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const schema = object({ code: createRequiredTextSchema(t, VOUCHER_CODE_MAX_LENGTH, t('rewards.codeRequired')) });
  const { control, handleSubmit } = useForm({ resolver: yupResolver(schema), defaultValues: { code: '' } });
  const submit = useAsyncAction<[]>(
    handleSubmit(async ({ code }) => {
      const voucher = await dispatch(claimVoucher(code));
      showToast(t('rewards.claimed', { title: voucher.title }));
      onClaimed?.(voucher);
      onClose();
    }),
  );

  return (
    <FormSheet title={t('rewards.enterCode')} submitLabel={t('rewards.claimCode')} submit={submit} onClose={onClose}>
      <FormTextField
        control={control}
        name="code"
        label={t('rewards.code')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => submit.run()}
      />
    </FormSheet>
  );
}
