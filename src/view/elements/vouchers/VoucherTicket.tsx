import { formatVnd, type VoucherTerms } from '@tiemloc/domain';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Column,
  createThemedStyles,
  Gradient,
  gradients,
  radius,
  Row,
  spacing,
  Text,
  useIsLargeText,
} from '../../../design-system';

const PANEL_WIDTH = 104;
const NOTCH_SIZE = 16;
const dashIndexes = [0, 1, 2, 3, 4, 5];

const appearances = {
  amount: { gradient: gradients.primary, color: 'onPrimary' },
  percent: { gradient: gradients.gold, color: 'onGold' },
  inactive: { gradient: null, color: 'textSecondary' },
} as const;

interface VoucherTicketProps {
  voucher: VoucherTerms;
  isInactive?: boolean;
  action?: ReactNode;
}

/** A voucher drawn as a ticket. Its children are the lines of text beside the value. */
export function VoucherTicket({
  voucher: { discountType, value },
  isInactive,
  action,
  children,
}: PropsWithChildren<VoucherTicketProps>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { gradient, color } = appearances[isInactive ? 'inactive' : discountType];
  return (
    <View style={[styles.ticket, isLargeText && styles.stackedTicket]}>
      <View style={[styles.panel, isLargeText && styles.stackedPanel]}>
        {gradient && <Gradient stops={gradient} />}
        <Text weight="semibold" color={color} maxFontSizeMultiplier={isLargeText ? 2 : 1.3}>
          {t('rewards.save')}
        </Text>
        <Text
          variant={discountType === 'amount' ? 'subtitle' : 'amount'}
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={isLargeText ? 2 : 1.3}
        >
          {discountType === 'amount' ? formatVnd(value) : `${value}%`}
        </Text>
      </View>
      {!isLargeText && (
        <View style={styles.seam}>
          <View style={styles.notch} />
          {dashIndexes.map(index => (
            <View key={index} style={styles.dash} />
          ))}
          <View style={styles.notch} />
        </View>
      )}
      <Row gap="sm" justify="flex-end" wrap style={[styles.body, isLargeText && styles.stackedBody]}>
        <Column style={[styles.texts, isLargeText && styles.stackedTexts]}>{children}</Column>
        {action}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ticket: { borderRadius: radius.button, flexDirection: 'row', minHeight: 72, overflow: 'hidden' },
  panel: {
    alignItems: 'center',
    backgroundColor: colors.track,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: spacing.xs,
    width: PANEL_WIDTH,
  },
  seam: {
    alignItems: 'center',
    bottom: -NOTCH_SIZE / 2,
    justifyContent: 'space-between',
    left: PANEL_WIDTH - NOTCH_SIZE / 2,
    position: 'absolute',
    top: -NOTCH_SIZE / 2,
    zIndex: 1,
  },
  notch: {
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderRadius: radius.pill,
    borderWidth: 1,
    height: NOTCH_SIZE,
    width: NOTCH_SIZE,
  },
  dash: { backgroundColor: colors.card, height: 5, width: 4 },
  body: {
    alignContent: 'center',
    backgroundColor: colors.card,
    borderBottomRightRadius: radius.button,
    borderColor: colors.border,
    borderTopRightRadius: radius.button,
    borderWidth: 1,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  stackedTicket: { flexDirection: 'column' },
  stackedPanel: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm, width: '100%' },
  stackedBody: { borderBottomLeftRadius: radius.button, borderTopRightRadius: 0, flexBasis: 'auto' },
  stackedTexts: { flexBasis: '100%' },
  texts: { flexBasis: 130, flexGrow: 1, flexShrink: 1 },
}));
