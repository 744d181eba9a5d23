import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { InvoiceBuyer } from '../../../shared/redux/invoices/invoiceDraftsSlice';
import { FormSheet } from '../../elements/form/FormSheet';
import { BuyerFields } from './BuyerFields';
import { convertToBuyer, useBuyerForm } from './useBuyerForm';

interface BuyerSheetProps {
  buyer: InvoiceBuyer;
  submitLabel: string;
  /** The sheet closes when this has succeeded. */
  onSubmit: (buyer: InvoiceBuyer) => unknown;
  onClose: () => void;
}

export function BuyerSheet({ buyer, submitLabel, onSubmit, onClose }: BuyerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useBuyerForm(buyer);
  const submit = useAsyncAction<[]>(
    handleSubmit(async values => {
      await onSubmit(convertToBuyer(values));
      onClose();
    }),
  );
  return (
    <FormSheet
      title={t('invoices.buyer.title')}
      submitLabel={submitLabel}
      submit={submit}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <BuyerFields control={control} />
    </FormSheet>
  );
}
