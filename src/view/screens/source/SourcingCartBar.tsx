import { useNavigation } from '@react-navigation/native';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionBar, Amount, Button, Column, createThemedStyles, Icon, radius, Row, Text } from '../../../design-system';
import { useAppSelector } from '../../../shared/redux/hooks';
import {
  selectSourcingLines,
  selectSourcingSubtotalVnd,
} from '../../../shared/redux/sourcingCart/sourcingCartSelectors';

/** Renders nothing while the cart is empty. */
export function SourcingCartBar(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const lineCount = useAppSelector(state => selectSourcingLines(state).length);
  const subtotalVnd = useAppSelector(selectSourcingSubtotalVnd);

  if (lineCount === 0) {
    return null;
  }
  return (
    <ActionBar variant="navy">
      <Row gap="sm">
        <View style={styles.cartIcon}>
          <Icon icon={ShoppingCart} color="onPrimary" />
        </View>
        <Column fill>
          <Text color="onPrimaryMuted">{t('source.lineCount', { count: lineCount })}</Text>
          <Amount variant="title" weight="extrabold" color="onPrimary" valueVnd={subtotalVnd} />
        </Column>
        <Button
          label={t('source.viewCart')}
          variant="gold"
          size="medium"
          onPress={() => navigation.navigate('SourcingCart')}
        />
      </Row>
    </ActionBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cartIcon: { backgroundColor: colors.onPrimaryFill, borderRadius: radius.pill, padding: 11 },
}));
