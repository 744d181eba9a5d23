import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius } from '../../../design-system';
import type { CalendarEntry } from './useCalendarEntries';

/** A tax deadline's marker is square, so that color is not the only difference from an event's. */
export function EntryDot({ kind }: { kind: CalendarEntry['kind'] }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.dot, styles[kind]]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  dot: { borderColor: colors.card, borderRadius: radius.pill, borderWidth: 1, height: 9, width: 9 },
  holiday: { backgroundColor: colors.danger },
  event: { backgroundColor: colors.info },
  tax: { backgroundColor: colors.success, borderRadius: 2 },
}));
