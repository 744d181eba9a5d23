/** Backgrounds of product pictures, with the color of initials drawn on them. */
export const lightTints = {
  orange: { fill: '#FFF0DC', text: '#9A3412' },
  blue: { fill: '#E0EEFF', text: '#1D4ED8' },
  indigo: { fill: '#DCDDFB', text: '#3730A3' },
  green: { fill: '#E1F5E8', text: '#066B4B' },
  pink: { fill: '#FDE8EC', text: '#9D174D' },
  violet: { fill: '#EEE7FC', text: '#5B2DB0' },
};

export type Tints = typeof lightTints;
export type TintName = keyof Tints;

export const darkTints: Tints = {
  orange: { fill: '#33281F', text: '#FDBA74' },
  blue: { fill: '#14294D', text: '#93C5FD' },
  indigo: { fill: '#20245A', text: '#C7D2FE' },
  green: { fill: '#103134', text: '#6EE7B7' },
  pink: { fill: '#351F3B', text: '#F9A8D4' },
  violet: { fill: '#281F4E', text: '#C4B5FD' },
};
