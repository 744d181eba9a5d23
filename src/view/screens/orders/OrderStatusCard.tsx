import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Column, Row, SummaryCard, Text, useIsLargeText } from '../../../design-system';
import type { PurchaseOrder } from '../../../shared/api/generated';
import { statusAppearances } from './statusAppearances';

export function OrderStatusCard({ order: { status, cancelReason } }: { order: PurchaseOrder }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <SummaryCard>
      <Row>
        <Column fill gap="xs">
          <Text variant="heading" color="onPrimary">
            {t(`orders.headlines.${status}`)}
          </Text>
          <Text color="onPrimaryMuted">
            {cancelReason === null
              ? t(`orders.hints.${status}`)
              : t('orders.cancelledBecause', { reason: cancelReason })}
          </Text>
        </Column>
        {!isLargeText && <Image source={statusAppearances[status].picture} style={styles.picture} aria-hidden />}
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ picture: { height: 72, width: 72 } });
