import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, sizes } from '../tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StepperProps {
  /** What is counted. Screen readers hear it in each button's label. */
  name: string;
  value: string;
  onDecrease: () => void;
  onIncrease: () => void;
  /** Opens a field for typing the value. */
  onEdit: () => void;
  variant?: 'neutral' | 'primary' | 'invalid';
}

const contentColors = { neutral: 'link', primary: 'onPrimary', invalid: 'danger' } as const;

export function Stepper({
  name,
  value,
  onDecrease,
  onIncrease,
  onEdit,
  variant = 'neutral',
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = contentColors[variant];
  return (
    <View style={[styles.stepper, styles[variant]]}>
      <Touchable aria-label={t('common.decrease', { name })} onPress={onDecrease} style={styles.button}>
        <Icon icon={Minus} size={20} color={color} />
      </Touchable>
      <Touchable aria-label={t('common.editQuantity', { name, value })} onPress={onEdit} style={styles.value}>
        <Text variant="subtitle" color={variant === 'neutral' ? 'text' : color} maxFontSizeMultiplier={1.5}>
          {value}
        </Text>
      </Touchable>
      <Touchable aria-label={t('common.increase', { name })} onPress={onIncrease} style={styles.button}>
        <Icon icon={Plus} size={20} color={color} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { borderRadius: radius.control, flexDirection: 'row' },
  neutral: { backgroundColor: colors.input },
  primary: { backgroundColor: colors.primary },
  invalid: { backgroundColor: colors.card, borderColor: colors.danger, borderWidth: 1.5 },
  button: {
    alignItems: 'center',
    flexShrink: 1,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  value: { alignItems: 'center', flexGrow: 1, justifyContent: 'center', minWidth: sizes.touchTarget },
}));
