import type { PropsWithChildren, ReactElement } from 'react';
import { Card, createThemedStyles, lunarCardColors, spacing } from '../../design-system';

/** The cream card for a lunar date or an occasion. */
export function LunarCard({ children }: PropsWithChildren): ReactElement {
  return <Card style={useStyles().card}>{children}</Card>;
}

const useStyles = createThemedStyles(({ isDark }) => ({
  card: { ...lunarCardColors[isDark ? 'dark' : 'light'], gap: spacing.sm, padding: spacing.md },
}));
