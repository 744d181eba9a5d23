import type { ReactElement, ReactNode } from 'react';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useIsNarrow } from '../theme/useIsNarrow';
import { elevation, radius, spacing } from '../tokens';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  actions?: ReactNode;
}

export function Header({ title, subtitle, leading, actions }: HeaderProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <Row gap="sm" style={styles.header}>
      {leading}
      <Column fill style={leading ? styles.titlesAfterLeading : styles.titles}>
        <Text variant="title" role="heading" numberOfLines={isNarrow ? 2 : 1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {subtitle ? (
          <Text color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    ...elevation.card,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.header,
    borderWidth: 1,
    marginHorizontal: spacing.lg,
    minHeight: 62,
    padding: 6,
  },
  titles: { paddingLeft: 10 },
  titlesAfterLeading: { paddingLeft: 2 },
}));
