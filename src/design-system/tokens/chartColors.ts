import type { GradientStops } from './colors';

/** The same in both themes. A bar's stops run from its top to its base. */
export const chartGradients = {
  bar: ['#60A5FA', '#254AB0'],
  activeBar: ['#FDE68A', '#EBA92E'],
  blue: ['#60A5FA', '#3B82F6'],
  slate: ['#94A3B8', '#7C8CA5'],
  green: ['#34D399', '#10B981'],
} as const satisfies Record<string, GradientStops>;

/** On the navy summary card. */
export const projectionColor = '#6785C7';
