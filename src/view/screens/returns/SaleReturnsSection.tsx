import { useNavigation } from '@react-navigation/native';
import { listUnreturnedQuantities } from '@tiemloc/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Button, Notice } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { Sale } from '../../../shared/api/generated';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { retryReturnAdjustments } from '../../../shared/redux/returns/returnOperations';
import { selectSaleReturns } from '../../../shared/redux/returns/returnSelectors';
import { selectSyncStatus } from '../../../shared/sync/syncSelectors';
import { ErrorNotice } from '../../elements/ErrorNotice';
import { ReturnCard } from './ReturnCard';

/** A completed sale's returns, and the button that starts another. */
export function SaleReturnsSection({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const returns = useAppSelector(state => selectSaleReturns(state, sale.id), shallowEqual);
  const hasUnadjustedReturn = useAppSelector(state =>
    returns.some(
      ({ id, adjustmentStatus }) =>
        (adjustmentStatus === undefined || adjustmentStatus === 'rejected') &&
        selectSyncStatus(state, 'saleReturns', id) === 'synced',
    ),
  );
  return (
    <>
      {returns.map(saleReturn => (
        <ReturnCard key={saleReturn.id} saleReturn={saleReturn} />
      ))}
      {sale.invoiceStatus === 'issued' && hasUnadjustedReturn && <AdjustmentRetry saleId={sale.id} />}
      {listUnreturnedQuantities(sale, returns).some(qty => qty > 0) && (
        <Button
          label={t('returns.title')}
          icon={Undo2}
          variant="tonal"
          onPress={() => navigation.navigate('Return', { saleId: sale.id })}
        />
      )}
    </>
  );
}

function AdjustmentRetry({ saleId }: { saleId: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const retry = useAsyncAction(() => dispatch(retryReturnAdjustments(saleId)));
  return (
    <>
      <Notice tone="warning" message={t('returns.adjustmentMissing')} />
      <ErrorNotice message={retry.errorMessage} />
      <Button label={t('returns.retryAdjustment')} isLoading={retry.isRunning} onPress={retry.run} />
    </>
  );
}
