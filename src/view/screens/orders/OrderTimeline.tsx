import {
  formatDayAndMonth,
  getBusinessDate,
  getBusinessTime,
  isOrderOpen,
  orderSteps,
  type OrderStatus,
} from '@tiemloc/domain';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, createThemedStyles, Icon, radius, Row, spacing, Text } from '../../../design-system';
import type { PurchaseOrder } from '../../../shared/api/generated';

const DOT_SIZE = 24;

const textColors = { past: 'text', current: 'success', cancelled: 'danger', future: 'textTertiary' } as const;

interface Step {
  status: OrderStatus;
  at?: string;
  state: keyof typeof textColors;
}

function listSteps({ status, statusHistory }: PurchaseOrder): Step[] {
  const lastState = status === 'cancelled' ? 'cancelled' : 'current';
  const futureStatuses = isOrderOpen(status) ? orderSteps.slice(statusHistory.length) : [];
  return [
    ...statusHistory.map((change): Step => ({ ...change, state: change.status === status ? lastState : 'past' })),
    ...futureStatuses.map((futureStatus): Step => ({ status: futureStatus, state: 'future' })),
  ];
}

export function OrderTimeline({ order }: { order: PurchaseOrder }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const steps = listSteps(order);
  return (
    <Card style={styles.card}>
      {steps.map(({ status, at, state }, index) => (
        <Row key={status} align="stretch" accessible>
          <View style={styles.rail}>
            <View style={[styles.line, index > 0 && (at ? styles.pastLine : styles.futureLine)]} />
            <View style={[styles.dot, styles[state]]}>
              {at ? (
                <Icon
                  icon={state === 'cancelled' ? X : Check}
                  size={14}
                  color={state === 'past' ? 'onPrimary' : 'card'}
                />
              ) : null}
            </View>
            <View style={[styles.line, state === 'past' ? styles.pastLine : steps[index + 1] && styles.futureLine]} />
          </View>
          <Row gap="xs" justify="space-between" wrap style={styles.texts}>
            <Text variant="label" weight={at ? 'bold' : 'medium'} color={textColors[state]}>
              {t(`orders.steps.${status}`)}
            </Text>
            {at ? (
              <Text color={state === 'past' ? 'textTertiary' : textColors[state]}>
                {`${getBusinessTime(at)} · ${formatDayAndMonth(getBusinessDate(at))}`}
              </Text>
            ) : null}
          </Row>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, paddingVertical: spacing.sm },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  pastLine: { backgroundColor: colors.primary },
  futureLine: { backgroundColor: colors.track },
  dot: { alignItems: 'center', borderRadius: radius.pill, height: DOT_SIZE, justifyContent: 'center', width: DOT_SIZE },
  past: { backgroundColor: colors.primary },
  current: { backgroundColor: colors.success },
  cancelled: { backgroundColor: colors.danger },
  future: { borderColor: colors.controlOff, borderWidth: 2 },
  texts: { flex: 1, paddingVertical: spacing.sm },
}));
