import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../tokens';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Adds a chevron, unless the row has `trailing` content. */
  onPress?: () => void;
}

/** `trailing` moves below the title when it would leave less than this width. */
const MIN_TITLE_WIDTH = 88;

export function ListRow({ title, subtitle, leading, trailing, onPress }: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {leading}
      <Row wrap style={styles.body}>
        <Column style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <Text variant="label">{title}</Text>
          {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
        </Column>
        {trailing}
      </Row>
      {onPress && trailing === undefined && <Icon icon={ChevronRight} size={20} color="textTertiary" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, minHeight: 56, paddingVertical: spacing.sm },
  body: { flex: 1, rowGap: spacing.xs },
  titles: { flexGrow: 1, flexShrink: 1 },
});
