import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, Column, IconBadge, Row, spacing, Text, type IconComponent, type Tone } from '../../../design-system';

interface HalfCardProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress?: () => void;
}

const MIN_ICON_WINDOW_WIDTH = 350;

/** One of the two cards that share a row on Home. */
export function HalfCard({
  icon,
  tone,
  title,
  subtitle,
  onPress,
  children,
}: PropsWithChildren<HalfCardProps>): ReactElement {
  const hasIcon = useWindowDimensions().width >= MIN_ICON_WINDOW_WIDTH;
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="sm">
        {hasIcon && <IconBadge icon={icon} tone={tone} size={40} />}
        <Column fill>
          <Text weight="bold">{title}</Text>
          <Text color="textSecondary">{subtitle}</Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, justifyContent: 'space-between', padding: spacing.md } });
