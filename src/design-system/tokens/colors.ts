export type GradientStops = readonly [string, string, ...string[]];

export const gradients = {
  primary: ['#254AB0', '#1E3A8A'],
  summary: ['#081430', '#132B66', '#1E3A8A'],
  gold: ['#FDE68A', '#F5C451', '#EBA92E'],
  /** Only for fortune and holidays. */
  red: ['#7A0E14', '#A3161C', '#B8231F'],
} as const satisfies Record<string, GradientStops>;

/** Colors that sit on a gradient, and so are the same in both themes. */
const fixedColors = {
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#D5E0F7',
  onPrimarySuccess: '#6EE7B7',
  onPrimaryFill: 'rgba(255, 255, 255, 0.16)',
  onPrimaryBorder: 'rgba(255, 255, 255, 0.28)',
  onPrimaryFaint: 'rgba(255, 255, 255, 0.06)',
  chartBar: 'rgba(125, 160, 240, 0.45)',
  gold: '#F5C451',
  goldBorder: 'rgba(245, 196, 81, 0.34)',
  onGold: '#0F1F4D',
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  background: '#F8FAFC',
  input: '#F1F5F9',
  neutralFill: '#F1F5F9',
  card: '#FFFFFF',
  track: '#E2E8F0',
  text: '#0F172A',
  textSecondary: '#475569',
  textTertiary: '#5B6B82',
  primary: '#1E3A8A',
  link: '#1E3A8A',
  tint: '#E9EFFC',
  border: 'rgba(15, 23, 42, 0.1)',
  controlOff: '#8190A5',
  backdrop: 'rgba(15, 23, 42, 0.48)',
  toast: '#0F172A',
  success: '#047857',
  successFill: '#DEF5ED',
  info: '#1D4ED8',
  infoFill: '#E4EDFE',
  warning: '#8A4B04',
  warningFill: '#FEF1DD',
  danger: '#B91C1C',
  dangerFill: '#FDECEC',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#040814',
  input: '#091124',
  neutralFill: '#16244A',
  card: '#0D1730',
  track: '#1C2B50',
  text: '#F8FAFC',
  textSecondary: '#CBD5E1',
  textTertiary: '#8B9BB4',
  primary: '#254AB0',
  link: '#60A5FA',
  tint: '#132040',
  border: 'rgba(148, 163, 184, 0.16)',
  controlOff: '#5B6B82',
  backdrop: 'rgba(4, 8, 20, 0.76)',
  toast: '#254AB0',
  success: '#34D399',
  successFill: 'rgba(52, 211, 153, 0.14)',
  info: '#93C5FD',
  infoFill: 'rgba(96, 165, 250, 0.14)',
  warning: '#FBBF24',
  warningFill: 'rgba(251, 191, 36, 0.14)',
  danger: '#FCA5A5',
  dangerFill: 'rgba(248, 113, 113, 0.14)',
};

/** A text color and the fill behind it. */
export const tones = {
  neutral: { text: 'textSecondary', fill: 'neutralFill' },
  primary: { text: 'link', fill: 'tint' },
  info: { text: 'info', fill: 'infoFill' },
  success: { text: 'success', fill: 'successFill' },
  warning: { text: 'warning', fill: 'warningFill' },
  danger: { text: 'danger', fill: 'dangerFill' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;

export type Tone = keyof typeof tones;
