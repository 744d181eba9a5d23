import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../tokens';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch';
  justify?: 'space-between' | 'center' | 'flex-end';
  wrap?: boolean;
}

export function Row({ gap = 'md', align = 'center', justify, wrap, style, ...props }: RowProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });
