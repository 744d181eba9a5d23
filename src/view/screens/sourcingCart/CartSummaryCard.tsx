import { useNavigation } from '@react-navigation/native';
import { formatVnd } from '@tiemloc/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  DetailRow,
  Divider,
  IconBadge,
  ListRow,
  OptionCards,
  RowGroup,
  Text,
} from '../../../design-system';
import { useShop } from '../../../hooks/useShop';
import { selectCheckoutTotals } from '../../../shared/redux/checkout/checkoutSelectors';
import { payMethodChosen } from '../../../shared/redux/checkout/checkoutSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';

export function CartSummaryCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { address } = useShop();
  const { subtotalVnd, discountVnd } = useAppSelector(selectCheckoutTotals);
  const payMethod = useAppSelector(state => state.local.checkout.payMethod);

  return (
    <>
      <Card>
        <Column gap="xs">
          <DetailRow label={t('orders.subtotal')} value={formatVnd(subtotalVnd)} />
          <DetailRow
            label={t('orders.discount')}
            value={formatVnd(-discountVnd)}
            color={discountVnd > 0 ? 'success' : 'text'}
          />
        </Column>
        <Divider />
        <Text variant="label" weight="medium" color="textSecondary">
          {t('orders.cart.payOnDelivery')}
        </Text>
        <OptionCards
          label={t('orders.cart.payOnDelivery')}
          value={payMethod}
          onChange={method => dispatch(payMethodChosen(method))}
          options={[
            { value: 'cash', label: t('sales.payMethods.cash'), icon: Banknote },
            { value: 'transfer', label: t('sales.payMethods.transfer'), icon: Landmark },
          ]}
        />
      </Card>
      <RowGroup>
        <ListRow
          leading={<IconBadge icon={MapPin} />}
          title={t('orders.cart.deliverTo')}
          subtitle={address}
          onPress={() => navigation.navigate('ShopProfile')}
        />
      </RowGroup>
    </>
  );
}
