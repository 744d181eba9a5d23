import { Children, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useIsLargeText } from '../theme/useIsLargeText';
import { spacing } from '../tokens';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch';
  justify?: 'space-between' | 'center' | 'flex-end';
  wrap?: boolean;
  /** Gives each child a line of its own when the text is large. A `fill` child spans that line. */
  stackOnLargeText?: boolean;
}

export function Row({ stackOnLargeText, ...props }: RowProps): ReactElement {
  return stackOnLargeText ? <StackingRow {...props} /> : <PlainRow {...props} />;
}

function PlainRow({ gap = 'md', align = 'center', justify, wrap, style, ...props }: RowProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { columnGap: spacing[gap], rowGap: spacing[gap], alignItems: align, justifyContent: justify },
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

function StackingRow({ children, ...props }: RowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <PlainRow {...props} wrap={isLargeText || props.wrap} style={[isLargeText && styles.stack, props.style]}>
      {isLargeText ? Children.map(children, child => child && <View style={styles.line}>{child}</View>) : children}
    </PlainRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  stack: { rowGap: spacing.sm },
  line: { flexDirection: 'row', width: '100%' },
});
