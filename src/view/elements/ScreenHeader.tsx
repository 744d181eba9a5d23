import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, IconButton, type HeaderProps } from '../../design-system';

/** The header of a screen that was opened from another. */
export function ScreenHeader(props: Omit<HeaderProps, 'leading'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Header
      {...props}
      leading={<IconButton icon={ArrowLeft} label={t('common.back')} onPress={() => navigation.goBack()} />}
    />
  );
}
