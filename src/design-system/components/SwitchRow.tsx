import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius } from '../tokens';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target. The switch is drawn here, because Android's own is too small to read at a glance. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-label={rowProps.title} aria-checked={value} onPress={() => onChange(!value)}>
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { backgroundColor: colors.controlOff, borderRadius: radius.pill, padding: 3, width: 52 },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { backgroundColor: colors.onPrimary, borderRadius: radius.pill, height: 24, width: 24 },
}));
