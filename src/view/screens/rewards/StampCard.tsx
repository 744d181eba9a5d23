import { formatVnd, VND_PER_STAMP } from '@tiemloc/domain';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Column,
  createThemedStyles,
  gradients,
  Icon,
  radius,
  Row,
  StatusPill,
  Text,
} from '../../../design-system';
import { useShop } from '../../../hooks/useShop';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectPendingStamps } from '../../../shared/redux/orders/orderSelectors';
import { Medal } from './Medal';

const STAMPS_PER_PAGE = 10;
const STAMP_SIZE = 48;
const slotRows = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

/** Pictures the stamp count, ten to a page, followed by the stamps of open orders. */
export function StampCard(): ReactElement {
  const { t } = useTranslation();
  const earnedCount = useShop().stampCount % STAMPS_PER_PAGE;
  const pendingCount = useAppSelector(selectPendingStamps);

  return (
    <Card>
      <Column gap="xs">
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="subtitle" role="heading">
            {t('rewards.stampCard', { earnedCount, pageSize: STAMPS_PER_PAGE })}
          </Text>
          {pendingCount > 0 && (
            <StatusPill tone="warning" label={t('rewards.pendingStamps', { count: pendingCount })} />
          )}
        </Row>
        <Text color="textSecondary">{t('rewards.stampRule', { amount: formatVnd(VND_PER_STAMP) })}</Text>
      </Column>
      {slotRows.map((slotNumbers, index) => (
        <Row key={index} gap="xs" justify="space-between" aria-hidden>
          {slotNumbers.map(slotNumber =>
            slotNumber <= earnedCount ? (
              <Medal key={slotNumber} stops={gradients.gold} icon={Sprout} size={STAMP_SIZE} />
            ) : (
              <EmptySlot
                key={slotNumber}
                slotNumber={slotNumber}
                isPending={slotNumber <= earnedCount + pendingCount}
              />
            ),
          )}
        </Row>
      ))}
    </Card>
  );
}

function EmptySlot({ slotNumber, isPending }: { slotNumber: number; isPending: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.slot, isPending && styles.pending]}>
      {isPending ? (
        <Icon icon={Sprout} color="warning" />
      ) : (
        <Text variant="label" weight="bold" color="textTertiary" allowFontScaling={false}>
          {slotNumber}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slot: {
    alignItems: 'center',
    backgroundColor: colors.input,
    borderRadius: radius.pill,
    height: STAMP_SIZE,
    justifyContent: 'center',
    width: STAMP_SIZE,
  },
  pending: { backgroundColor: colors.warningFill, borderColor: colors.gold, borderStyle: 'dashed', borderWidth: 2 },
}));
