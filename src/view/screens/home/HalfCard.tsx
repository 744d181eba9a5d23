import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  IconBadge,
  Row,
  spacing,
  Text,
  useIsNarrow,
  type IconComponent,
  type Tone,
} from '../../../design-system';

interface HalfCardProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress?: () => void;
}

/** One of the two cards that share a row on Home. */
export function HalfCard({
  icon,
  tone,
  title,
  subtitle,
  onPress,
  children,
}: PropsWithChildren<HalfCardProps>): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="sm">
        {!isNarrow && <IconBadge icon={icon} tone={tone} size={40} />}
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
