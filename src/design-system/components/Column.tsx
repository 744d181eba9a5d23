import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../tokens';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: 'center' | 'flex-start' | 'flex-end';
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({ gap, align, fill, style, ...props }: ColumnProps): ReactElement {
  return <View {...props} style={[{ gap: gap && spacing[gap], alignItems: align }, fill && styles.fill, style]} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
