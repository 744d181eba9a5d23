import { createContext, useContext, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GradientStops } from '../tokens';

export interface GradientViewProps {
  stops: GradientStops;
}

/** Fills its parent with a gradient from the top left to the bottom right corner. */
export type GradientView = ComponentType<GradientViewProps>;

export const GradientViewContext = createContext<{ GradientView: GradientView } | null>(null);

/** A gradient background. Place it first inside a view that has `overflow: 'hidden'`. */
export function Gradient({ stops }: GradientViewProps): ReactElement {
  const context = useContext(GradientViewContext);
  if (!context) {
    throw new Error('Gradient requires a GradientViewContext provider');
  }
  return (
    <View style={styles.fill}>
      <context.GradientView stops={stops} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
