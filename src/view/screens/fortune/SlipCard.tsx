import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Entrance, fortuneColors, radius, Row, spacing, Text } from '../../../design-system';
import { useLanguage } from '../../../hooks/useLanguage';
import type { FortuneSlip } from '../../../shared/content/fortuneSlipCatalog';
import { LowerBranch, SingleBlossom, UpperBranch } from './ApricotBlossoms';
import { SlipFrame } from './SlipFrame';

const SEAL_SIZE = 96;

export function SlipCard({ slip }: { slip: FortuneSlip }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <Entrance style={styles.container}>
      <View style={styles.paper}>
        <SlipFrame />
        <View accessible aria-label={t('fortune.slipNumber', { number: slip.id })} style={styles.seal}>
          <View style={styles.sealRing}>
            <Text variant="caption" weight="bold" allowFontScaling={false} style={styles.sealText}>
              {t('fortune.sealLabel')}
            </Text>
            <Text variant="display" allowFontScaling={false} style={[styles.sealText, styles.sealNumber]}>
              {slip.id}
            </Text>
          </View>
        </View>
        <Column gap="xs">
          <Text weight="bold" align="center" style={styles.grade}>
            {t(`fortune.grades.${slip.grade}`)}
          </Text>
          <Text variant="amount" role="heading" align="center" style={styles.title}>
            {slip.title[language]}
          </Text>
          <Row aria-hidden gap="sm" justify="center">
            <View style={styles.rule} />
            <SingleBlossom />
            <View style={styles.rule} />
          </Row>
        </Column>
        <Column gap="md">
          {slip.verse.map(line => (
            <Text
              key={line}
              variant="label"
              weight="italic"
              align="center"
              accessibilityLanguage="vi"
              style={styles.ink}
            >
              {line}
            </Text>
          ))}
        </Column>
        <Column gap="xs" style={styles.reading}>
          <Text variant="label" weight="bold" align="center" style={styles.title}>
            {t('fortune.reading')}
          </Text>
          <Text variant="label" weight="medium" align="center" style={styles.ink}>
            {slip.reading[language]}
          </Text>
        </Column>
      </View>
      <View aria-hidden style={styles.upperBranch}>
        <UpperBranch />
      </View>
      <View aria-hidden style={styles.lowerBranch}>
        <LowerBranch />
      </View>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.xl, paddingHorizontal: spacing.lg, paddingTop: 52 },
  paper: { gap: spacing.lg, paddingBottom: 40, paddingHorizontal: 18 },
  seal: {
    alignSelf: 'center',
    backgroundColor: fortuneColors.background,
    borderColor: fortuneColors.gold,
    borderRadius: radius.pill,
    borderWidth: 4,
    height: SEAL_SIZE,
    marginTop: -36,
    padding: spacing.xs,
    width: SEAL_SIZE,
  },
  sealRing: {
    alignItems: 'center',
    borderColor: fortuneColors.goldDark,
    borderRadius: radius.pill,
    borderWidth: 1,
    flex: 1,
    justifyContent: 'center',
  },
  sealText: { color: fortuneColors.goldLight },
  sealNumber: { fontSize: 34, lineHeight: 38 },
  grade: { color: fortuneColors.inkBrown, letterSpacing: 2, textTransform: 'uppercase' },
  title: { color: fortuneColors.inkRed },
  rule: { backgroundColor: fortuneColors.goldDark, height: 1, width: 72 },
  ink: { color: fortuneColors.ink },
  reading: {
    backgroundColor: fortuneColors.paperShade,
    borderRadius: radius.button,
    marginHorizontal: spacing.md,
    marginTop: spacing.xs,
    padding: spacing.md,
  },
  upperBranch: { position: 'absolute', right: 0, top: spacing.sm },
  lowerBranch: { bottom: 0, left: 0, position: 'absolute' },
});
