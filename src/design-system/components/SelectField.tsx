import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../tokens';
import { FieldFrame, type FieldLabels } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldLabels {
  value: string | undefined;
  placeholder: string;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function SelectField({ value, placeholder, onPress, ...labels }: SelectFieldProps): ReactElement {
  return (
    <FieldFrame {...labels}>
      <Touchable aria-label={`${labels.label}: ${value ?? placeholder}`} onPress={onPress} style={styles.control}>
        <Text
          variant="subtitle"
          weight="medium"
          color={value ? 'text' : 'textTertiary'}
          maxFontSizeMultiplier={1.75}
          fill
        >
          {value ?? placeholder}
        </Text>
        <Icon icon={ChevronDown} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    minHeight: sizes.control - 3,
    paddingVertical: spacing.xs,
  },
});
