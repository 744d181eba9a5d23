import { formatPhone, signInRules } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Text, useBackButton } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { signIn } from '../../../shared/redux/session/signIn';
import { ErrorNotice } from '../../elements/ErrorNotice';
import { CodeInput } from './CodeInput';
import { useCountdown } from './useCountdown';
import { useRequestCode } from './useRequestCode';

interface CodeStepProps {
  phone: string;
  onChangePhone?: () => void;
  onSignedIn?: () => void;
}

export function CodeStep({ phone, onChangePhone, onSignedIn }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestCode = useRequestCode();
  const [code, setCode] = useState('');
  const { remainingSeconds, restart } = useCountdown(signInRules.resendDelaySeconds);
  useBackButton(onChangePhone);

  const verify = useAsyncAction(
    async (completeCode: string) => {
      await dispatch(signIn({ phone, code: completeCode }));
      onSignedIn?.();
    },
    () => setCode(''),
  );
  const resend = useAsyncAction(async () => {
    verify.clearError();
    await requestCode(phone);
    restart();
  });

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    verify.clearError();
    resend.clearError();
    if (nextCode.length === signInRules.codeLength) {
      verify.run(nextCode);
    }
  }

  return (
    <>
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {t('signIn.codeTitle')}
        </Text>
        <Text color="textSecondary">{t('signIn.codeHint', { phone: formatPhone(phone) })}</Text>
      </Column>
      <CodeInput code={code} hasError={verify.errorMessage !== undefined} onChange={changeCode} />
      <ErrorNotice message={verify.errorMessage ?? resend.errorMessage} />
      <Column gap="xs">
        <Button
          label={remainingSeconds > 0 ? t('signIn.resendIn', { seconds: remainingSeconds }) : t('signIn.resend')}
          variant="tonal"
          isDisabled={remainingSeconds > 0}
          isLoading={resend.isRunning || verify.isRunning}
          onPress={resend.run}
        />
        {onChangePhone && (
          <Button label={t('signIn.changePhone')} variant="link" size="medium" onPress={onChangePhone} />
        )}
      </Column>
    </>
  );
}
