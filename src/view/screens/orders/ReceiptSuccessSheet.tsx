import { calculateStamps, getTier } from '@tiemloc/domain';
import Award from 'lucide-react-native/icons/award';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
  const stamps = calculateStamps(order.totalVnd);
  const tier = getTier(previousStamps + stamps);
  const unpricedCount = useAppSelector(
    state => order.lines.filter(line => selectItem(state, line.receipt?.itemId ?? '')?.needsPrice).length,
  );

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
      {unpricedCount > 0 && (
        <Notice tone="warning" icon={Tag} message={t('orders.unpricedItems', { count: unpricedCount })} />
      )}
    </Sheet>
  );
}
