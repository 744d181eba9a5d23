import { formatVnd, hasBindingInvoice } from '@tiemloc/domain';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton, Notice, RowGroup, SkeletonList, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useHasIndexedDebts } from '../../../hooks/useHasIndexedDebts';
import type { RootScreenProps } from '../../../navigation/routes';
import type { Sale } from '../../../shared/api/generated';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { recordReturn } from '../../../shared/redux/returns/returnOperations';
import { getSaleNumber } from '../../../shared/redux/sales/getSaleNumber';
import { selectSale } from '../../../shared/redux/sales/saleSelectors';
import { FormScreen } from '../../elements/form/FormScreen';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { RefundOptions } from './RefundOptions';
import { ReturnLineRow } from './ReturnLineRow';
import { useReturnForm } from './useReturnForm';

/** Opened from the sale's detail, which has loaded the sale. */
export function ReturnScreen({ route }: RootScreenProps<'Return'>): ReactElement | null {
  const { t } = useTranslation();
  const sale = useAppSelector(state => selectSale(state, route.params.saleId));
  const hasIndexedDebts = useHasIndexedDebts();
  // The refund depends on the customer's debt.
  if (sale?.customerId && !hasIndexedDebts) {
    return (
      <Screen>
        <ScreenHeader title={t('returns.title')} />
        <ScreenContent>
          <SkeletonList />
        </ScreenContent>
      </Screen>
    );
  }
  return sale ? <ReturnEditor sale={sale} /> : null;
}

function ReturnEditor({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const form = useReturnForm(sale);
  const { quantities, unreturnedQuantities, setQuantities, input } = form;
  const [isDone, setIsDone] = useState(false);
  const amount = formatVnd(form.refundVnd);
  const hasLines = input.lines.length > 0;
  const submit = useAsyncAction(async () => {
    await dispatch(recordReturn(sale, input));
    showToast(t('returns.saved', { amount }));
    setIsDone(true);
  });

  function changeQuantity(lineIndex: number, qty: number): void {
    submit.clearError();
    setQuantities(quantities.map((currentQty, index) => (index === lineIndex ? qty : currentQty)));
  }

  return (
    <FormScreen
      title={t('returns.title')}
      subtitle={t('sales.numbered', { number: getSaleNumber(sale) })}
      actions={
        <HeaderButton label={t('returns.all')} icon={CheckCheck} onPress={() => setQuantities(unreturnedQuantities)} />
      }
      submitLabel={hasLines ? t('returns.confirmAmount', { amount }) : t('returns.confirm')}
      submit={submit}
      isDirty={hasLines}
      isDone={isDone}
    >
      <RowGroup title={t('returns.chooseLines')}>
        {sale.lines.map((line, index) => (
          <ReturnLineRow
            key={index}
            line={line}
            qty={quantities[index] ?? 0}
            maxQty={unreturnedQuantities[index] ?? 0}
            onChange={qty => changeQuantity(index, qty)}
          />
        ))}
      </RowGroup>
      <RefundOptions form={form} />
      {hasBindingInvoice(sale) && <Notice tone="info" message={t('returns.invoiceHint')} />}
    </FormScreen>
  );
}
