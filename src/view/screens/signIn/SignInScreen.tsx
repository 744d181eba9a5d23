import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../design-system';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectSettings, settingsChanged } from '../../../shared/redux/settings/settingsSlice';
import { Screen } from '../../elements/Screen';
import { CodeStep } from './CodeStep';
import { PhoneStep } from './PhoneStep';
import { SignInLayout } from './SignInLayout';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const otherLanguage = useAppSelector(selectSettings).language === 'vi' ? 'en' : 'vi';
  const [{ phone, isCodeSent }, setProgress] = useState({ phone: '', isCodeSent: false });

  const languageButton = (
    <Button
      label={t(`settings.languages.${otherLanguage}`)}
      variant="link"
      size="medium"
      onPress={() => dispatch(settingsChanged({ language: otherLanguage }))}
    />
  );
  return (
    <Screen>
      <SignInLayout footer={languageButton}>
        {isCodeSent ? (
          <CodeStep phone={phone} onChangePhone={() => setProgress({ phone, isCodeSent: false })} />
        ) : (
          <PhoneStep
            initialPhone={phone}
            onCodeSent={sentPhone => setProgress({ phone: sentPhone, isCodeSent: true })}
          />
        )}
      </SignInLayout>
    </Screen>
  );
}
