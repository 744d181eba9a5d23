import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../design-system';
import { selectTodayFortuneDraw } from '../../shared/redux/fortune/fortuneSelectors';
import { useAppSelector } from '../../shared/redux/hooks';

export function FortuneButton({ fill }: { fill?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDrawn = useAppSelector(selectTodayFortuneDraw) !== undefined;
  return (
    <Button
      label={hasDrawn ? t('fortune.view') : t('fortune.open')}
      icon={Sparkles}
      variant="red"
      size="medium"
      fill={fill}
      onPress={() => navigation.navigate('Fortune')}
    />
  );
}
