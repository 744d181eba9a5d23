import { darkColors, darkTints, lightColors, lightTints, type Colors, type Tints } from '../tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tints: Tints;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors, tints: lightTints };
export const darkTheme: Theme = { isDark: true, colors: darkColors, tints: darkTints };
