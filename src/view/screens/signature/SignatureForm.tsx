import { yupResolver } from '@hookform/resolvers/yup';
import { limits, normalizeIdNumber, normalizeTaxCode } from '@tiemloc/domain';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { Card, Notice, Text, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useShop } from '../../../hooks/useShop';
import type { SignatureInput } from '../../../shared/api/generated';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { requestSignature } from '../../../shared/redux/invoices/requestSignature';
import { selectLatestSignatureRequest } from '../../../shared/redux/invoices/invoiceSelectors';
import { createCheckedSchema, createRequiredTextSchema } from '../../elements/form/fieldSchemas';
import { FormScreen } from '../../elements/form/FormScreen';
import { FormTextField } from '../../elements/form/FormTextField';
import { SuggestionChips } from '../../elements/form/SuggestionChips';
import { PackageField } from './PackageField';
import { SignatureIntroduction } from './SignatureIntroduction';

/** The first registration stays open, because its screen then shows the request. A later one closes when it is sent. */
export function SignatureForm({ isFirstRegistration }: { isFirstRegistration: boolean }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const shop = useShop();
  const previousRequest = useAppSelector(selectLatestSignatureRequest);
  const [isSent, setIsSent] = useState(false);
  const schema = object({
    legalName: createRequiredTextSchema(t, limits.nameLength, t('signature.form.legalNameRequired')),
    taxCode: createCheckedSchema(text => (normalizeTaxCode(text) ? undefined : t('shop.taxCodeInvalid'))),
    idNumber: createCheckedSchema(text => (normalizeIdNumber(text) ? undefined : t('signature.form.idNumberInvalid'))),
    package: string().required(t('signature.form.packageRequired')),
  });
  const { control, handleSubmit, formState } = useForm<SignatureInput>({
    resolver: yupResolver(schema),
    defaultValues: {
      legalName: previousRequest?.legalName ?? '',
      taxCode: shop.taxCode ?? previousRequest?.taxCode ?? '',
      idNumber: '',
      package: '',
    },
  });
  const suggestedIdNumber = normalizeIdNumber(useWatch({ control, name: 'taxCode' }));
  const submit = useAsyncAction<[]>(
    handleSubmit(async values => {
      await dispatch(requestSignature(values));
      showToast(t('signature.form.sent'));
      setIsSent(true);
    }),
  );

  return (
    <FormScreen
      title={t('signature.registration')}
      subtitle={t('signature.subtitle')}
      submitLabel={t('signature.form.submit')}
      // The packages can be scrolled out of view, so their error appears beside the button.
      submit={{ ...submit, errorMessage: submit.errorMessage ?? formState.errors.package?.message }}
      isDirty={formState.isDirty && !isSent}
      isDone={isSent && !isFirstRegistration}
    >
      {isFirstRegistration && <SignatureIntroduction />}
      <Card>
        <FormTextField
          control={control}
          name="legalName"
          label={t('signature.form.legalName')}
          placeholder={t('signature.form.legalNamePlaceholder')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="taxCode"
          label={t('signature.taxCode')}
          hint={t('shop.taxCodeHint')}
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name="idNumber"
          label={t('signature.idNumber')}
          hint={t('signature.form.idNumberHint')}
          inputMode="numeric"
          autoComplete="off"
        />
        {/* A household's tax code is its owner's ID number. */}
        <SuggestionChips control={control} name="idNumber" suggestions={suggestedIdNumber ? [suggestedIdNumber] : []} />
      </Card>
      <Card>
        <Text variant="subtitle" role="heading">
          {t('signature.form.choosePackage')}
        </Text>
        <PackageField control={control} />
      </Card>
      <Notice tone="info" icon={Phone} message={t('signature.form.paymentHint')} />
    </FormScreen>
  );
}
