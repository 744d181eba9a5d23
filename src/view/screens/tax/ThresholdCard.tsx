import { useNavigation } from '@react-navigation/native';
import {
  calculateTaxSummary,
  formatBasisPoints,
  formatQuantity,
  formatVnd,
  getThresholdStatus,
  getYear,
  projectAnnualRevenue,
  type TaxContext,
} from '@tiemloc/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Amount,
  createThemedStyles,
  Icon,
  Notice,
  projectionColor,
  radius,
  Row,
  spacing,
  Text,
} from '../../../design-system';
import { ThresholdBar } from './ThresholdBar';
import { YearRevenueCard } from './YearRevenueCard';

const BILLION_VND = 1_000_000_000;

export function ThresholdCard({ context, thresholdVnd }: { context: TaxContext; thresholdVnd: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { revenueVnd, estimate } = calculateTaxSummary(context, String(getYear(context.today)));
  const projectedVnd = projectAnnualRevenue(revenueVnd, context.today);
  const status = getThresholdStatus(revenueVnd, thresholdVnd);
  const statusColor = status === 'below' ? 'onPrimarySuccess' : 'gold';
  // Rounded down to a tenth of a percent, so that the figure never runs ahead of the status.
  const progress = formatBasisPoints(Math.floor((Math.max(0, revenueVnd) * 1000) / thresholdVnd) * 10);
  const isTaxed = estimate?.isExempt === false;

  const openInvoices = (): void => navigation.navigate('Tabs', { screen: 'Invoices' });

  const badge = (
    <Row gap="xs" style={styles.badge}>
      <Icon icon={status === 'below' ? ShieldCheck : TriangleAlert} size={14} color={statusColor} />
      <Text variant="small" weight="bold" color={statusColor}>
        {t(`tax.thresholdStatuses.${status}`)}
      </Text>
    </Row>
  );

  return (
    <>
      <YearRevenueCard context={context} badge={badge}>
        <ThresholdBar fraction={revenueVnd / thresholdVnd} projectedFraction={projectedVnd / thresholdVnd} />
        <Row justify="space-between" gap="xs" wrap>
          <Text variant="small" weight="bold" color="gold">
            {t('tax.thresholdProgress', { progress })}
          </Text>
          <Text variant="small" weight="bold" color="onPrimary">
            {t('tax.threshold', { billions: formatQuantity(thresholdVnd / BILLION_VND) })}
          </Text>
        </Row>
        <View style={styles.divider} />
        <Row gap="xs" justify="space-between" wrap>
          <Row gap="sm">
            <View style={styles.projectionDot} />
            <Text color="onPrimaryMuted">{t('tax.projection')}</Text>
          </Row>
          <Amount color="onPrimary" valueVnd={projectedVnd} />
        </Row>
        {isTaxed && (
          <Row gap="xs" justify="space-between" wrap>
            <Text weight="bold" color="gold">
              {t(estimate.pit ? 'tax.yearTax' : 'tax.yearVat')}
            </Text>
            <Amount variant="title" color="gold" valueVnd={estimate.totalVnd} />
          </Row>
        )}
      </YearRevenueCard>
      {status === 'near' && !isTaxed && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          message={t('tax.nearNotice', { amount: formatVnd(thresholdVnd - revenueVnd) })}
        />
      )}
      {isTaxed && (
        <Notice
          tone="info"
          message={t(status === 'above' ? 'tax.aboveNotice' : 'tax.previousYearNotice')}
          onPress={status === 'above' ? openInvoices : undefined}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    backgroundColor: colors.onPrimaryFaint,
    borderColor: colors.onPrimaryFill,
    borderRadius: radius.pill,
    borderWidth: 1,
    paddingHorizontal: 10,
    paddingVertical: 2,
  },
  divider: { backgroundColor: colors.onPrimaryFill, height: 1, marginVertical: spacing.xs },
  projectionDot: { backgroundColor: projectionColor, borderRadius: radius.pill, height: 10, width: 10 },
}));
