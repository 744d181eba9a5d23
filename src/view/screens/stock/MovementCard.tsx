import { formatDateTime, formatQuantity, formatVnd } from '@tiemloc/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, spacing, StatusPill, Text, type IconComponent, type Tone } from '../../../design-system';
import type { Purchase, StockMovement } from '../../../shared/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectOrder } from '../../../shared/redux/orders/orderSelectors';
import { formatStock } from '../../../shared/redux/stock/formatStock';
import type { HistoryMovement } from '../../../shared/redux/stock/stockHistorySelectors';
import { HistoryRow } from '../../elements/HistoryRow';

type MovementType = StockMovement['kind'] | 'purchase' | 'purchaseVoid';

const badges: Record<MovementType, { icon: IconComponent; tone: Tone }> = {
  sale: { icon: ShoppingBasket, tone: 'primary' },
  void: { icon: Undo2, tone: 'danger' },
  return: { icon: Undo2, tone: 'info' },
  count: { icon: ClipboardCheck, tone: 'warning' },
  receipt: { icon: Truck, tone: 'success' },
  relink: { icon: ArrowLeftRight, tone: 'info' },
  purchase: { icon: PackagePlus, tone: 'success' },
  purchaseVoid: { icon: Undo2, tone: 'danger' },
};

function getMovementType({ kind, purchase }: StockMovement): MovementType {
  if (!purchase) {
    return kind;
  }
  return kind === 'void' ? 'purchaseVoid' : 'purchase';
}

interface MovementCardProps {
  movement: HistoryMovement;
  unit: string;
  onVoid: (purchase: Purchase) => void;
}

export function MovementCard({ movement, unit, onVoid }: MovementCardProps): ReactElement {
  const { t } = useTranslation();
  const { sourceId, stockThousandths, balanceThousandths, receiptNumber, purchase } = movement;
  const supplierName = useAppSelector(state => selectOrder(state, sourceId)?.supplierName);
  const type = getMovementType(movement);
  const detail = purchase
    ? `${formatQuantity(purchase.qty)} ${purchase.unit} · ${formatVnd(purchase.amountVnd)}`
    : supplierName;
  const isIncrease = stockThousandths > 0;

  const figures = (
    <>
      <Text
        variant="subtitle"
        color={isIncrease ? 'success' : 'text'}
        align="right"
      >{`${isIncrease ? '+' : ''}${formatStock(stockThousandths, unit)}`}</Text>
      <Text variant="small" color="textSecondary" align="right">
        {t('stock.history.balance', { stock: formatStock(balanceThousandths, unit) })}
      </Text>
    </>
  );

  return (
    <Card style={styles.card}>
      <View accessible>
        <HistoryRow badge={badges[type]} figures={figures}>
          <Text variant="label">{[t(`stock.movements.${type}`), receiptNumber].filter(Boolean).join(' · ')}</Text>
          {detail ? <Text color="textSecondary">{detail}</Text> : null}
          <Text variant="small" color="textTertiary">
            {formatDateTime(movement.createdAt)}
          </Text>
          {movement.isUnsynced && <StatusPill tone="warning" icon={CloudOff} label={t('outbox.notSynced')} />}
        </HistoryRow>
      </View>
      {purchase && !purchase.voided && (
        <Button label={t('stock.void.open')} variant="neutral" size="medium" onPress={() => onVoid(purchase)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md } });
