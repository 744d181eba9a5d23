import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeContext';
import { fonts, sizes, spacing } from '../tokens';
import { FieldFrame, type FieldLabels } from './FieldFrame';

export interface TextFieldProps extends Omit<TextInputProps, 'style'>, FieldLabels {
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={1.75}
        placeholderTextColor={colors.textTertiary}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
      {trailing}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    color: colors.text,
    flex: 1,
    fontFamily: fonts.medium,
    fontSize: 16,
    minHeight: sizes.control - 3,
    minWidth: 0,
    outlineWidth: 0,
    padding: 0,
  },
  multiline: { minHeight: 84, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
