import type { Totals } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount, Column, Row, Text } from '../../../design-system';

/** The parts of a day's revenue that are not 0. They add up to it. */
export function RevenueParts({ totals }: { totals: Totals }): ReactElement | null {
  const { t } = useTranslation();
  const refundsVnd = totals.refundCashVnd + totals.refundTransferVnd + totals.refundCreditVnd;
  const parts = [
    { label: t('sales.payMethods.cash'), amountVnd: totals.cashVnd },
    { label: t('sales.payMethods.transfer'), amountVnd: totals.transferVnd },
    { label: t('debts.onCredit'), amountVnd: totals.creditVnd },
    { label: t('sales.refunds'), amountVnd: -refundsVnd },
  ].filter(({ amountVnd }) => amountVnd !== 0);

  return parts.length === 0 ? null : (
    <Row gap="xs" wrap>
      {parts.map(({ label, amountVnd }) => (
        <Column key={label} accessible align="center" style={styles.part}>
          <Text variant="small" color="onPrimaryMuted" maxFontSizeMultiplier={1.5}>
            {label}
          </Text>
          <Amount variant="small" color="onPrimary" maxFontSizeMultiplier={1.5} valueVnd={amountVnd} />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ part: { flexGrow: 1 } });
