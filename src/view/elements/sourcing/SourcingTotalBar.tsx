import { calculateCheckoutLineAmount, calculateSum } from '@tiemloc/domain';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionBar,
  Amount,
  Button,
  Column,
  createThemedStyles,
  Icon,
  radius,
  Row,
  Text,
  useIsLargeText,
} from '../../../design-system';
import type { SourcingCartLine } from '../../../shared/redux/sourcingCart/sourcingCartSlice';

interface SourcingTotalBarProps {
  lines: readonly SourcingCartLine[];
  actionLabel: string;
  onPress: () => void;
}

/** The count and subtotal of `lines`, with one action. Renders nothing without lines. */
export function SourcingTotalBar({ lines, actionLabel, onPress }: SourcingTotalBarProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  if (lines.length === 0) {
    return null;
  }
  return (
    <ActionBar variant="navy">
      <Row gap="sm">
        {!isLargeText && (
          <View style={styles.cartIcon}>
            <Icon icon={ShoppingCart} color="onPrimary" />
          </View>
        )}
        <Column fill accessible>
          <Text color="onPrimaryMuted" maxFontSizeMultiplier={1.5}>
            {t('source.lineCount', { count: lines.length })}
          </Text>
          <Amount
            variant="title"
            weight="extrabold"
            color="onPrimary"
            maxFontSizeMultiplier={1.5}
            valueVnd={calculateSum(lines.map(calculateCheckoutLineAmount))}
          />
        </Column>
        <Button label={actionLabel} variant="gold" size="medium" onPress={onPress} />
      </Row>
    </ActionBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cartIcon: { backgroundColor: colors.onPrimaryFill, borderRadius: radius.pill, padding: 11 },
}));
