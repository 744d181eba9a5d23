import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import cartPicture from '../../../../assets/pictures/cart.webp';
import type { CatalogProduct, PurchaseOrder } from '../../../shared/api/generated';
import { selectCartGroups } from '../../../shared/redux/checkout/checkoutSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectSourcingLines } from '../../../shared/redux/sourcingCart/sourcingCartSelectors';
import { OfflineNotice } from '../../elements/OfflineNotice';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { BrowseSuppliersState } from '../../elements/sourcing/BrowseSuppliersState';
import { QuantitySheet } from '../../elements/sourcing/QuantitySheet';
import { CartSummaryCard } from './CartSummaryCard';
import { CartVoucher } from './CartVoucher';
import { CheckoutBar } from './CheckoutBar';
import { ClearCartButton } from './ClearCartButton';
import { OrdersPlaced } from './OrdersPlaced';
import { SupplierCard } from './SupplierCard';

const MIN_WIDTH_FOR_SUPPLIER_COUNT = 360;

export function SourcingCartScreen(): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const lineCount = useAppSelector(selectSourcingLines).length;
  const groups = useAppSelector(selectCartGroups);
  const [editedProduct, setEditedProduct] = useState<CatalogProduct | null>(null);
  const [placedOrders, setPlacedOrders] = useState<PurchaseOrder[] | null>(null);
  const lineCountText = t('orders.lineCount', { count: lineCount });

  if (placedOrders) {
    return <OrdersPlaced orders={placedOrders} />;
  }
  if (lineCount === 0) {
    return (
      <Screen>
        <ScreenHeader title={t('orders.cart.title')} />
        <BrowseSuppliersState
          illustration={cartPicture}
          title={t('orders.cart.emptyTitle')}
          message={t('orders.cart.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title={t('orders.cart.title')}
        subtitle={
          width / fontScale < MIN_WIDTH_FOR_SUPPLIER_COUNT
            ? lineCountText
            : `${lineCountText} · ${t('orders.cart.supplierCount', { count: groups.length })}`
        }
        actions={<ClearCartButton />}
      />
      <ScreenContent>
        <OfflineNotice message={t('orders.cart.offline')} />
        {groups.map(group => (
          <SupplierCard key={group.supplierId} group={group} onEditQuantity={setEditedProduct} />
        ))}
        <CartVoucher />
        <CartSummaryCard />
      </ScreenContent>
      <CheckoutBar onPlaced={setPlacedOrders} />
      {editedProduct && <QuantitySheet product={editedProduct} onClose={() => setEditedProduct(null)} />}
    </Screen>
  );
}
