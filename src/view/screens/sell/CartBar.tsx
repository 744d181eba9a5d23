import { formatVnd } from '@tiemloc/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ActionBar, Button, Icon, IconButton, Row, sizes, spacing, Text, Touchable } from '../../../design-system';
import type { Cart } from '../../../shared/redux/counter/Cart';
import { countPieces, selectCartTotals } from '../../../shared/redux/counter/counterSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { CompactAmount } from './CompactAmount';

/** Below this width the cash button shows only its icon, which keeps the bar on one row. */
const LABELED_CASH_MIN_WIDTH = 360;

interface CartBarProps {
  cart: Cart;
  onOpenCart: () => void;
  onExactCash: () => void;
  onPay: () => void;
}

export function CartBar({ cart, onOpenCart, onExactCash, onPay }: CartBarProps): ReactElement {
  const { t } = useTranslation();
  const { totalVnd } = useAppSelector(selectCartTotals);
  const { width, fontScale } = useWindowDimensions();
  const pieces = t('sell.pieceCount', { count: countPieces(cart.lines) });
  return (
    <ActionBar variant="navy">
      <Row gap="sm" justify="flex-end" wrap>
        <Touchable
          aria-label={t('sell.openCart', { pieces, total: formatVnd(totalVnd) })}
          onPress={onOpenCart}
          style={styles.summary}
        >
          <Row gap="xs">
            <Text color="onPrimaryMuted">{pieces}</Text>
            <Icon icon={ChevronUp} size={16} color="onPrimaryMuted" />
          </Row>
          <CompactAmount characterCount={10} variant="title" weight="extrabold" color="onPrimary" valueVnd={totalVnd} />
        </Touchable>
        <Row gap="sm">
          {width >= LABELED_CASH_MIN_WIDTH * fontScale ? (
            <Button label={t('sales.payMethods.cash')} variant="onNavy" size="medium" onPress={onExactCash} />
          ) : (
            <IconButton icon={Banknote} label={t('sales.payMethods.cash')} variant="onNavy" onPress={onExactCash} />
          )}
          <Button label={t('sell.pay')} variant="gold" size="medium" onPress={onPay} />
        </Row>
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center', minHeight: sizes.touchTarget, paddingLeft: spacing.xs },
});
