import { formatDateTime, type SignatureStatus } from '@tiemloc/domain';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, createThemedStyles, IconBadge, Row, spacing, Text } from '../../../design-system';
import type { SignatureRequest } from '../../../shared/api/generated';

/** A step without a time is still ahead. */
interface Step {
  status: SignatureStatus;
  at?: string;
}

const upcomingStatuses: Record<SignatureStatus, SignatureStatus[]> = {
  submitted: ['verifying', 'active'],
  verifying: ['active'],
  active: [],
  rejected: [],
};

function getStepBadge({ status, at }: Step): Pick<Parameters<typeof IconBadge>[0], 'icon' | 'tone'> {
  if (at === undefined) {
    return { icon: Clock, tone: 'neutral' };
  }
  return status === 'rejected' ? { icon: X, tone: 'danger' } : { icon: Check, tone: 'success' };
}

export function SignatureTimeline({ request }: { request: SignatureRequest }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const steps: Step[] = [...request.statusHistory, ...upcomingStatuses[request.status].map(status => ({ status }))];
  return (
    <View role="list">
      {steps.map((step, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={step.status} role="listitem" align="stretch">
            <Column align="center">
              <IconBadge {...getStepBadge(step)} size={32} isRound />
              {!isLast && <View style={styles.connector} />}
            </Column>
            <Column fill style={[styles.label, !isLast && styles.spaced]}>
              <Text variant="label" color={step.at ? 'text' : 'textTertiary'}>
                {t(`signature.steps.${step.status}`)}
              </Text>
              {step.at ? <Text color="textSecondary">{formatDateTime(step.at)}</Text> : null}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  connector: { backgroundColor: colors.track, flex: 1, marginVertical: spacing.xs, minHeight: spacing.md, width: 2 },
  label: { paddingTop: spacing.xs },
  spaced: { paddingBottom: spacing.md },
}));
