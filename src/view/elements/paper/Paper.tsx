import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { elevation, paperColors, radius, Row, spacing, Text, type TextProps } from '../../../design-system';
import { paperSizes } from '../../../shared/receipt/paperSizes';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectPrinterSettings } from '../../../shared/redux/printer/printerSlice';
import type { PaperHandle } from './usePaperOutput';

/** The strip that is captured. It looks the same in both themes and at every font scale. */
export function Paper({ handle, children }: PropsWithChildren<{ handle: PaperHandle }>): ReactElement {
  const { paperWidthMm } = useAppSelector(selectPrinterSettings);
  return (
    <View style={styles.frame}>
      <View
        {...handle}
        testID="paper"
        collapsable={false}
        style={[styles.paper, { width: paperSizes[paperWidthMm].layoutWidth }]}
      >
        {children}
      </View>
    </View>
  );
}

export function PaperText({ style, ...props }: TextProps): ReactElement {
  return <Text {...props} allowFontScaling={false} style={[styles.text, style]} />;
}

/** The value moves to its own line when both do not fit. */
export function PaperRow({
  label,
  value,
  variant,
}: { label: string; value: string } & Pick<TextProps, 'variant'>): ReactElement {
  return (
    <Row gap="xs" justify="space-between" wrap>
      <PaperText variant={variant}>{label}</PaperText>
      <PaperText variant={variant} weight="bold" align="right" style={styles.value}>
        {value}
      </PaperText>
    </Row>
  );
}

export function PaperRule(): ReactElement {
  return <View style={styles.rule} />;
}

const styles = StyleSheet.create({
  frame: {
    ...elevation.summary,
    alignSelf: 'center',
    backgroundColor: paperColors.paper,
    borderRadius: radius.badge,
    padding: spacing.sm,
  },
  paper: { backgroundColor: paperColors.paper, gap: spacing.xs, padding: spacing.sm },
  text: { color: paperColors.ink },
  value: { flexGrow: 1 },
  rule: { backgroundColor: paperColors.ink, height: 1, marginVertical: spacing.xs },
});
