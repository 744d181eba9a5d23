import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';

export function Divider(): ReactElement {
  return <View style={useStyles().line} />;
}

const useStyles = createThemedStyles(({ colors }) => ({ line: { backgroundColor: colors.border, height: 1 } }));
