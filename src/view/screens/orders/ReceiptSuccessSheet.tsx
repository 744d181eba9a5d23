import { useNavigation } from '@react-navigation/native';
import { calculateStamps, getTier } from '@tiemloc/domain';
import Award from 'lucide-react-native/icons/award';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Button, DetailRow, Notice, Sheet } from '../../../design-system';
import type { PurchaseOrder } from '../../../shared/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectItem } from '../../../shared/redux/items/itemSelectors';
import { SuccessSummary } from '../../elements/SuccessSummary';

interface ReceiptSuccessSheetProps {
  order: PurchaseOrder;
  /** The shop's lifetime stamps before the receipt. */
  previousStamps: number;
  onClose: () => void;
}

export function ReceiptSuccessSheet({ order, previousStamps, onClose }: ReceiptSuccessSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stamps = calculateStamps(order.totalVnd);
  const tier = getTier(previousStamps + stamps);
  const unpricedItemIds = useAppSelector(
    state =>
      order.lines.flatMap(line => line.receipt?.itemId ?? []).filter(itemId => selectItem(state, itemId)?.needsPrice),
    shallowEqual,
  );

  function openPriceForm(): void {
    onClose();
    navigation.navigate('ProductForm', { itemId: unpricedItemIds[0] });
  }

  return (
    <Sheet
      title={t('orders.receivedTitle')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <SuccessSummary amountVnd={order.totalVnd} message={order.supplierName} />
      <DetailRow label={t('orders.addedToStock')} value={t('orders.lineCount', { count: order.lines.length })} />
      {stamps > 0 && (
        <DetailRow
          label={t('orders.stampsEarned')}
          value={t('rewards.stampsEarned', { count: stamps })}
          color="success"
        />
      )}
      {tier !== getTier(previousStamps) && (
        <Notice tone="success" icon={Award} message={t('orders.tierReached', { tier: t(`shop.tiers.${tier}`) })} />
      )}
      {unpricedItemIds.length > 0 && (
        <Notice
          tone="warning"
          icon={Tag}
          message={t('orders.unpricedItems', { count: unpricedItemIds.length })}
          onPress={openPriceForm}
        />
      )}
    </Sheet>
  );
}
