import { useNavigation } from '@react-navigation/native';
import { formatDateTime, getInvoiceForm } from '@tiemloc/domain';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Card, Notice, RowGroup, SkeletonList, SummaryCard, Text } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLoader } from '../../../hooks/useLoader';
import { useShop } from '../../../hooks/useShop';
import type { RootScreenProps } from '../../../navigation/routes';
import type { Sale } from '../../../shared/api/generated';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { consumerBuyer, invoiceDraftRemoved } from '../../../shared/redux/invoices/invoiceDraftsSlice';
import { issueInvoice } from '../../../shared/redux/invoices/invoiceOperations';
import { selectInvoiceDraft } from '../../../shared/redux/invoices/invoiceSelectors';
import { getSaleNumber } from '../../../shared/redux/sales/getSaleNumber';
import { loadSale } from '../../../shared/redux/sales/loadSales';
import { selectSale } from '../../../shared/redux/sales/saleSelectors';
import { DeleteButton } from '../../elements/DeleteButton';
import { ErrorState } from '../../elements/ErrorState';
import { FormScreen } from '../../elements/form/FormScreen';
import { SaleLineRow } from '../../elements/SaleLineRow';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { BuyerFields } from './BuyerFields';
import { convertToBuyer, useBuyerForm } from './useBuyerForm';
import { useIssueGuard } from './useIssueGuard';

export function InvoiceFormScreen({ route }: RootScreenProps<'InvoiceForm'>): ReactElement {
  const { t } = useTranslation();
  const { saleId } = route.params;
  const { isLoading, error, retry } = useLoader(loadSale, saleId);
  const sale = useAppSelector(state => selectSale(state, saleId));

  if (sale) {
    return <InvoiceForm sale={sale} />;
  }
  return (
    <Screen>
      <ScreenHeader title={t('invoices.issue')} />
      {isLoading ? (
        <ScreenContent>
          <SkeletonList count={3} />
        </ScreenContent>
      ) : (
        <ErrorState error={error} onRetry={retry} />
      )}
    </Screen>
  );
}

function InvoiceForm({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'InvoiceForm'>['navigation']>();
  const dispatch = useAppDispatch();
  const runIfIssuable = useIssueGuard();
  const { taxRegime } = useShop();
  const draft = useAppSelector(state => selectInvoiceDraft(state, sale.id));
  const { control, handleSubmit, formState, reset } = useBuyerForm(draft?.buyer ?? consumerBuyer);
  const [isDiscarded, setIsDiscarded] = useState(false);
  const submit = useAsyncAction<[]>(
    handleSubmit(async values => {
      // From here the draft holds the input, so leaving loses nothing.
      reset(values);
      const invoice = await dispatch(issueInvoice(sale, convertToBuyer(values)));
      if (navigation.isFocused()) {
        navigation.replace('InvoiceDetail', { invoiceId: invoice.id });
      }
    }),
  );
  const showsDraft = draft !== undefined && !submit.isRunning;

  function discardDraft(): Promise<void> {
    dispatch(invoiceDraftRemoved(sale.id));
    setIsDiscarded(true);
    return Promise.resolve();
  }

  return (
    <FormScreen
      title={t('invoices.issue')}
      subtitle={t('sales.numbered', { number: getSaleNumber(sale) })}
      actions={
        showsDraft && (
          <DeleteButton
            label={t('invoices.form.discardDraft')}
            title={t('invoices.form.discardTitle')}
            message={t('invoices.form.discardMessage')}
            onDelete={discardDraft}
          />
        )
      }
      submitLabel={t('invoices.form.submit')}
      submit={{ ...submit, run: () => runIfIssuable(submit.run) }}
      isDirty={formState.isDirty}
      isDone={isDiscarded}
    >
      {showsDraft && <Notice tone="warning" icon={Pencil} message={t('invoices.form.draftKept')} />}
      <SummaryCard>
        <Text weight="bold" color="gold">
          {t(`invoices.forms.${getInvoiceForm(taxRegime)}`)}
        </Text>
        <Amount variant="display" color="onPrimary" valueVnd={sale.totalVnd} />
        <Text color="onPrimaryMuted">{formatDateTime(sale.createdAt)}</Text>
      </SummaryCard>
      <Card>
        <Text variant="subtitle" role="heading">
          {t('invoices.buyer.title')}
        </Text>
        <BuyerFields control={control} />
      </Card>
      <RowGroup title={t('invoices.detail.goods')}>
        {sale.lines.map((line, index) => (
          <SaleLineRow key={index} line={line} />
        ))}
      </RowGroup>
      <Notice tone="info" icon={Info} message={t('invoices.form.hint')} />
    </FormScreen>
  );
}
