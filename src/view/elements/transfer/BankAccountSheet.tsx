import { yupResolver } from '@hookform/resolvers/yup';
import { limits } from '@tiemloc/domain';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { Button, SelectField, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useShop } from '../../../hooks/useShop';
import type { Shop } from '../../../shared/api/generated';
import { getBankName, receivingBanks } from '../../../shared/bankTransfer/banks';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { updateShop } from '../../../shared/redux/shop/shopOperations';
import { createRequiredTextSchema } from '../../elements/form/fieldSchemas';
import { FormSheet } from '../../elements/form/FormSheet';
import { FormTextField } from '../../elements/form/FormTextField';
import { OptionSheet } from '../../elements/OptionSheet';

const bankOptions = receivingBanks.map(bank => ({ value: bank.bin, label: bank.shortName, description: bank.name }));

export function BankAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { bankAccount } = useShop();
  const [isChoosingBank, setIsChoosingBank] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: yupResolver(
      object({
        bankBin: string().required(t('bankAccount.bankRequired')),
        accountNumber: string()
          .transform((text: string) => text.replace(/[\s.-]/g, ''))
          .defined()
          .matches(/^[A-Za-z0-9]{1,19}$/, t('bankAccount.numberInvalid')),
        holderName: createRequiredTextSchema(t, limits.nameLength, t('bankAccount.holderRequired')),
      }),
    ),
    defaultValues: bankAccount ?? { bankBin: '', accountNumber: '', holderName: '' },
  });
  const { field: bankField, fieldState: bankFieldState } = useController({ control, name: 'bankBin' });

  async function saveBankAccount(nextBankAccount: Shop['bankAccount']): Promise<void> {
    await dispatch(updateShop({ bankAccount: nextBankAccount }));
    onClose();
  }
  const submit = useAsyncAction<[]>(handleSubmit(saveBankAccount));
  const removal = useAsyncAction(() => saveBankAccount(null), showToast);

  function selectBank(bankBin: string): void {
    bankField.onChange(bankBin);
    setIsChoosingBank(false);
  }

  if (isChoosingBank) {
    return (
      <OptionSheet
        title={t('bankAccount.chooseBank')}
        options={bankOptions}
        value={bankField.value}
        searchPlaceholder={t('bankAccount.searchBank')}
        onSelect={selectBank}
        onClose={() => setIsChoosingBank(false)}
      />
    );
  }
  return (
    <FormSheet
      title={t('bankAccount.title')}
      submitLabel={t('bankAccount.save')}
      submit={submit}
      isDirty={isDirty}
      onClose={onClose}
    >
      <SelectField
        label={t('bankAccount.bank')}
        placeholder={t('bankAccount.chooseBank')}
        value={bankField.value ? getBankName(bankField.value) : undefined}
        error={bankFieldState.error?.message}
        onPress={() => setIsChoosingBank(true)}
      />
      <FormTextField
        control={control}
        name="accountNumber"
        label={t('bankAccount.number')}
        hint={t('bankAccount.numberHint')}
        inputMode="numeric"
      />
      <FormTextField control={control} name="holderName" label={t('bankAccount.holder')} autoCapitalize="characters" />
      {bankAccount && (
        <Button label={t('bankAccount.remove')} icon={Trash2} variant="danger" size="medium" onPress={removal.run} />
      )}
    </FormSheet>
  );
}
