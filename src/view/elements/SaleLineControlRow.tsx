import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '../../design-system';

const MIN_DESCRIPTION_WIDTH = 170;

/** A line's description with its quantity control, which wraps below it on a narrow phone or with large text. */
export function SaleLineControlRow({ control, children }: PropsWithChildren<{ control: ReactNode }>): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="xs" justify="flex-end" wrap>
      <View style={[styles.description, { flexBasis: MIN_DESCRIPTION_WIDTH * fontScale }]}>{children}</View>
      <View>{control}</View>
    </Row>
  );
}

const styles = StyleSheet.create({ description: { flexGrow: 1, flexShrink: 1 } });
