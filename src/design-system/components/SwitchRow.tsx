import type { ReactElement, ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable role="switch" aria-label={rowProps.title} aria-checked={value} onPress={() => onChange(!value)}>
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden pointerEvents="none">
            <Switch
              value={value}
              thumbColor={colors.onPrimary}
              trackColor={{ false: colors.controlOff, true: colors.primary }}
            />
          </View>
        }
      />
    </Touchable>
  );
}
