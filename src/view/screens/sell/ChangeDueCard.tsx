import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount, radius, Row, spacing, Text, tones, useTheme } from '../../../design-system';

/** A negative `changeVnd` is shown as the amount that is still missing. */
export function ChangeDueCard({ changeVnd }: { changeVnd: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tone = changeVnd < 0 ? tones.warning : tones.success;
  return (
    <Row aria-live="polite" justify="space-between" wrap style={[styles.card, { backgroundColor: colors[tone.fill] }]}>
      <Text variant="subtitle" color={tone.text}>
        {changeVnd < 0 ? t('sell.amountShort') : t('sell.changeDue')}
      </Text>
      <Amount variant="amount" color={tone.text} valueVnd={Math.abs(changeVnd)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, paddingHorizontal: spacing.lg, paddingVertical: spacing.lg },
});
