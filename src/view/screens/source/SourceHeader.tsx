import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, Header, Icon, radius, sizes, spacing, Text, Touchable } from '../../../design-system';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectOpenOrders } from '../../../shared/redux/orders/orderSelectors';

interface SourceHeaderProps {
  supplierCount: number | undefined;
  /** Omits the subtitle, which would not fit beside the button. */
  isNarrow: boolean;
}

export const SourceHeader = memo(function SourceHeader({ supplierCount, isNarrow }: SourceHeaderProps): ReactElement {
  const { t } = useTranslation();
  const subtitle = supplierCount ? t('source.supplierCount', { count: supplierCount }) : t('source.subtitle');
  return <Header title={t('source.title')} subtitle={isNarrow ? undefined : subtitle} actions={<OrdersButton />} />;
});

function OrdersButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const openCount = useAppSelector(state => selectOpenOrders(state).length);
  return (
    <Touchable
      aria-label={openCount > 0 ? t('source.ordersWithOpenCount', { count: openCount }) : t('source.orders')}
      onPress={() => navigation.navigate('PurchaseOrders')}
      style={styles.button}
    >
      <Icon icon={ClipboardList} size={20} />
      <Text weight="bold" maxFontSizeMultiplier={1.2}>
        {t('source.orders')}
      </Text>
      {openCount > 0 && (
        <View style={styles.badge}>
          <Text variant="small" weight="bold" color="onPrimary" maxFontSizeMultiplier={1.2}>
            {openCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    backgroundColor: colors.input,
    borderRadius: radius.button,
    flexDirection: 'row',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 10,
  },
  badge: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: radius.pill,
    justifyContent: 'center',
    minHeight: spacing.xl,
    minWidth: spacing.xl,
    paddingHorizontal: spacing.xs,
  },
}));
