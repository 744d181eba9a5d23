import type { PropsWithChildren, ReactElement } from 'react';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../tokens';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

export interface FieldLabels {
  label: string;
  hint?: string;
  error?: string;
}

/** The label, box and message that all fields share. */
export function FieldFrame({
  label,
  hint,
  error,
  isFocused,
  children,
}: PropsWithChildren<FieldLabels & { isFocused?: boolean }>): ReactElement {
  const styles = useStyles();
  const message = error ?? hint;
  return (
    <Column gap="xs">
      <Text weight="semibold" color="textSecondary">
        {label}
      </Text>
      <Row gap="sm" style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        {children}
      </Row>
      {message ? (
        <Text variant="small" color={error ? 'danger' : 'textTertiary'} role={error ? 'alert' : undefined}>
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    backgroundColor: colors.input,
    borderColor: colors.border,
    borderRadius: radius.control,
    borderWidth: 1.5,
    paddingHorizontal: spacing.lg,
  },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.danger },
}));
