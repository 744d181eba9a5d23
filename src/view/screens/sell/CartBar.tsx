import { formatVnd } from '@tiemloc/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  ActionBar,
  Button,
  Icon,
  IconButton,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
  useIsLargeText,
} from '../../../design-system';
import { countPieces, selectCart, selectCartTotals } from '../../../shared/redux/counter/counterSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { CompactAmount } from './CompactAmount';

/** Below this width the cash button shows only its icon, which keeps the bar on one row. */
const LABELED_CASH_MIN_WIDTH = 360;

interface CartBarProps {
  onOpenCart: () => void;
  onExactCash: () => void;
  onPay: () => void;
}

export function CartBar({ onOpenCart, onExactCash, onPay }: CartBarProps): ReactElement {
  const { t } = useTranslation();

  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();

  return (
    <ActionBar variant="navy">
      <Row gap="sm" stackOnLargeText>
        <Row gap="sm" style={styles.fill}>
          <CartSummary onPress={onOpenCart} />
          {isLargeText || width >= LABELED_CASH_MIN_WIDTH * fontScale ? (
            <Button label={t('sales.payMethods.cash')} variant="onNavy" size="medium" onPress={onExactCash} />
          ) : (
            <IconButton icon={Banknote} label={t('sales.payMethods.cash')} variant="onNavy" onPress={onExactCash} />
          )}
        </Row>
        <Button label={t('sell.pay')} variant="gold" size="medium" fill={isLargeText} onPress={onPay} />
      </Row>
    </ActionBar>
  );
}

/** Selects the cart itself, so that adding a line does not render the buttons. */
function CartSummary({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const pieceCount = useAppSelector(state => countPieces(selectCart(state)?.lines ?? []));
  const { totalVnd } = useAppSelector(selectCartTotals);
  const pieces = t('sell.pieceCount', { count: pieceCount });
  return (
    <Touchable
      aria-label={t('sell.openCart', { pieces, total: formatVnd(totalVnd) })}
      onPress={onPress}
      style={styles.summary}
    >
      <Row gap="xs">
        <Text color="onPrimaryMuted" maxFontSizeMultiplier={1.3}>
          {pieces}
        </Text>
        <Icon icon={ChevronUp} size={16} color="onPrimaryMuted" />
      </Row>
      <CompactAmount
        characterCount={9}
        variant="title"
        weight="extrabold"
        color="onPrimary"
        maxFontSizeMultiplier={1.3}
        valueVnd={totalVnd}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  summary: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget, paddingLeft: spacing.xs },
});
