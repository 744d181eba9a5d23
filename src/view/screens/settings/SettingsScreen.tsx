import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SegmentedControl, Text } from '../../../design-system';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectSettings, settingsChanged } from '../../../shared/redux/settings/settingsSlice';
import { ProfileCard } from '../../elements/ProfileCard';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { AccountGroup } from './AccountGroup';
import { ReminderSettings } from './ReminderSettings';
import { SignOutButton } from './SignOutButton';

const languages = ['vi', 'en'] as const;
const themes = ['system', 'light', 'dark'] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScreenContent>
        <ProfileCard />
        <Card>
          <Text variant="subtitle">{t('settings.language')}</Text>
          <SegmentedControl
            label={t('settings.language')}
            options={languages.map(value => ({ value, label: t(`settings.languages.${value}`) }))}
            value={settings.language}
            onChange={language => dispatch(settingsChanged({ language }))}
          />
          <Text variant="subtitle">{t('settings.theme')}</Text>
          <SegmentedControl
            label={t('settings.theme')}
            options={themes.map(value => ({ value, label: t(`settings.themes.${value}`) }))}
            value={settings.theme}
            onChange={theme => dispatch(settingsChanged({ theme }))}
          />
        </Card>
        <ReminderSettings />
        <AccountGroup />
        <SignOutButton />
      </ScreenContent>
    </Screen>
  );
}
