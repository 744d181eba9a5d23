import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { GradientViewProps } from '../../src/design-system';

/** Draws with CSS in the browser preview. */
export function FakeGradientView({ stops }: GradientViewProps): ReactElement {
  const cssStyle = { backgroundImage: `linear-gradient(to bottom right, ${stops.join(', ')})` } as ViewStyle;
  return <View style={[StyleSheet.absoluteFill, cssStyle]} />;
}
