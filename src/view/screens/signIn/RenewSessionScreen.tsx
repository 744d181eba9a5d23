import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectAccount } from '../../../shared/redux/session/sessionSlice';
import { Screen } from '../../elements/Screen';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { CodeStep } from './CodeStep';
import { PhoneStep } from './PhoneStep';
import { SignInLayout } from './SignInLayout';

/** The phone number is fixed, because the data on this device belongs to that account. */
export function RenewSessionScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phone = useAppSelector(selectAccount)?.phone ?? '';
  const [isCodeSent, setIsCodeSent] = useState(false);
  return (
    <Screen>
      <ScreenHeader title={t('signIn.renewTitle')} subtitle={t('signIn.renewSubtitle')} />
      <SignInLayout>
        {isCodeSent ? (
          <CodeStep phone={phone} onSignedIn={() => navigation.goBack()} />
        ) : (
          <PhoneStep initialPhone={phone} isFixed onCodeSent={() => setIsCodeSent(true)} />
        )}
      </SignInLayout>
    </Screen>
  );
}
