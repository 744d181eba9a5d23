/** The fortune slip is a printed object, so its colors are the same in both themes. */
export const fortuneColors = {
  background: '#7A0E14',
  backgroundGlow: '#A3161C',
  backgroundEdge: '#660A10',
  ornament: 'rgba(245, 196, 81, 0.13)',
  goldLight: '#FDE68A',
  gold: '#F5C451',
  goldDark: '#DB9A26',
  paper: '#FFF8E6',
  paperShade: '#FBEBC8',
  paperRule: '#C98C7A',
  ink: '#4A1210',
  inkRed: '#A3161C',
  inkBrown: '#8A4B04',
  branch: '#3D130B',
  stickTip: '#F9633B',
  stamen: '#C2410C',
} as const;

/** The card that shows a lunar date. */
export const lunarCardColors = {
  light: { backgroundColor: '#FFF8EA', borderColor: '#F6DFAE' },
  dark: { backgroundColor: '#1B1A2A', borderColor: 'rgba(245, 196, 81, 0.34)' },
} as const;
