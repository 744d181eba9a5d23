import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, IconBadge, Row, type IconComponent, type Tone } from '../../design-system';

const MIN_DESCRIPTION_WIDTH = 120;

interface HistoryRowProps {
  badge: { icon: IconComponent; tone: Tone };
  /** Aligned right. They wrap below the description when both do not fit. */
  figures: ReactNode;
}

/** One event in a history of debts, returns or stock. Its children are the lines of the description. */
export function HistoryRow({ badge, figures, children }: PropsWithChildren<HistoryRowProps>): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row>
      <IconBadge {...badge} size={40} />
      <Row gap="xs" justify="flex-end" wrap style={styles.body}>
        <Column align="flex-start" style={[styles.description, { flexBasis: MIN_DESCRIPTION_WIDTH * fontScale }]}>
          {children}
        </Column>
        <Column align="flex-end" style={styles.figures}>
          {figures}
        </Column>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  description: { flexGrow: 1, flexShrink: 1 },
  figures: { maxWidth: '100%' },
});
