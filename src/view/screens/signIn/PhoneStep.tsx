import { yupResolver } from '@hookform/resolvers/yup';
import { formatPhone, normalizePhone } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button, Column, Text } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { ErrorNotice } from '../../elements/ErrorNotice';
import { createCheckedSchema } from '../../elements/form/fieldSchemas';
import { FormTextField } from '../../elements/form/FormTextField';
import { useRequestCode } from './useRequestCode';

interface PhoneStepProps {
  initialPhone: string;
  isFixed?: boolean;
  onCodeSent: (phone: string) => void;
}

export function PhoneStep({ initialPhone, isFixed, onCodeSent }: PhoneStepProps): ReactElement {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const schema = object({
    phone: createCheckedSchema(text => (normalizePhone(text) ? undefined : t('signIn.phoneInvalid'))),
  });
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { phone: formatPhone(initialPhone) },
  });
  const submit = useAsyncAction<[]>(
    handleSubmit(async values => {
      const phone = normalizePhone(values.phone) ?? values.phone;
      await requestCode(phone);
      onCodeSent(phone);
    }),
  );

  return (
    <>
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {t('signIn.title')}
        </Text>
        <Text color="textSecondary">{t('signIn.phoneHint')}</Text>
      </Column>
      <FormTextField
        control={control}
        name="phone"
        label={t('signIn.phone')}
        placeholder="09xx xxx xxx"
        inputMode="tel"
        autoComplete="tel"
        maxLength={20}
        readOnly={isFixed}
        onSubmitEditing={() => submit.run()}
      />
      <ErrorNotice message={submit.errorMessage} />
      <Button label={t('signIn.sendCode')} isLoading={submit.isRunning} onPress={submit.run} />
    </>
  );
}
