import { hasBindingInvoice } from '@tiemloc/domain';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount, Button, Card, Notice, Row, RowGroup, SkeletonList, SummaryCard, Text } from '../../../design-system';
import { useLoader } from '../../../hooks/useLoader';
import type { RootScreenProps } from '../../../navigation/routes';
import type { Sale } from '../../../shared/api/generated';
import { countPieces } from '../../../shared/redux/counter/counterSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectSaleReturns } from '../../../shared/redux/returns/returnSelectors';
import { getSaleNumber } from '../../../shared/redux/sales/getSaleNumber';
import { loadSale } from '../../../shared/redux/sales/loadSales';
import { selectSale } from '../../../shared/redux/sales/saleSelectors';
import { selectSyncStatus } from '../../../shared/sync/syncSelectors';
import { ErrorState } from '../../elements/ErrorState';
import { SaleFacts } from '../../elements/SaleFacts';
import { SaleLineRow } from '../../elements/SaleLineRow';
import { SaleReceiptButtons } from '../../elements/SaleReceiptButtons';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { SyncStatusNotice } from '../../elements/SyncStatusNotice';
import { SaleInvoiceSection } from '../invoices/SaleInvoiceSection';
import { SaleReturnsSection } from '../returns/SaleReturnsSection';
import { VoidSaleSheet } from './VoidSaleSheet';

export function SaleDetailScreen({ route }: RootScreenProps<'SaleDetail'>): ReactElement {
  const { t } = useTranslation();
  const { saleId } = route.params;
  const { isLoading, error, retry } = useLoader(loadSale, saleId);
  const sale = useAppSelector(state => selectSale(state, saleId));

  return (
    <Screen>
      <ScreenHeader title={sale ? t('sales.numbered', { number: getSaleNumber(sale) }) : t('sales.title')} />
      {sale || isLoading ? (
        <ScreenContent>{sale ? <SaleDetail sale={sale} /> : <SkeletonList count={3} />}</ScreenContent>
      ) : (
        <ErrorState error={error} onRetry={retry} />
      )}
    </Screen>
  );
}

function SaleDetail({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const isRejected = useAppSelector(state => selectSyncStatus(state, 'sales', sale.id) === 'rejected');
  const hasReturns = useAppSelector(state => selectSaleReturns(state, sale.id).length > 0);
  const [isVoiding, setIsVoiding] = useState(false);
  const isVoided = sale.status === 'voided';

  return (
    <>
      <SummaryCard>
        <Row justify="space-between" wrap>
          <Text weight="bold" color="gold">
            {isVoided ? t('sales.voided') : t('sales.completed')}
          </Text>
          <Text color="onPrimaryMuted">{t('sell.pieceCount', { count: countPieces(sale.lines) })}</Text>
        </Row>
        <Amount variant="display" color="onPrimary" valueVnd={sale.totalVnd} style={isVoided && styles.voided} />
      </SummaryCard>
      {isVoided && <Notice tone="danger" icon={Ban} message={t('sales.voidedBecause', { reason: sale.voidReason })} />}
      <SyncStatusNotice collection="sales" id={sale.id} />
      <RowGroup>
        {sale.lines.map((line, index) => (
          <SaleLineRow key={index} line={line} />
        ))}
      </RowGroup>
      <Card>
        <SaleFacts sale={sale} />
      </Card>
      <SaleReceiptButtons saleId={sale.id} />
      {!isRejected && <SaleInvoiceSection sale={sale} />}
      {!isVoided && !isRejected && <SaleReturnsSection sale={sale} />}
      {!isVoided && !isRejected && !hasReturns && !hasBindingInvoice(sale) && (
        <Button label={t('sales.void')} icon={Ban} variant="danger" onPress={() => setIsVoiding(true)} />
      )}
      {isVoiding && <VoidSaleSheet sale={sale} onClose={() => setIsVoiding(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ voided: { textDecorationLine: 'line-through' } });
