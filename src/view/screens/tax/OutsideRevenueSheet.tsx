import { yupResolver } from '@hookform/resolvers/yup';
import { formatInteger, sumPeriodRevenue, type TaxContext, type TaxPeriod } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Text } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { formatTaxPeriod } from '../../../shared/redux/tax/describeTaxDeadline';
import { saveOutsideRevenue } from '../../../shared/redux/tax/taxOperations';
import { createPriceSchema, readPrice } from '../../elements/form/fieldSchemas';
import { FormPriceField } from '../../elements/form/FormPriceField';
import { FormSheet } from '../../elements/form/FormSheet';
import { listRecentQuarters } from './taxPeriods';

/** Saves only the amounts that the owner changed. */
export function OutsideRevenueSheet({ context, onClose }: { context: TaxContext; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const quarters = listRecentQuarters(context.today);
  const getSavedVnd = (quarter: TaxPeriod): number => sumPeriodRevenue(context.totalsByQuarter, quarter).outsideVnd;
  const {
    control,
    handleSubmit,
    formState: { dirtyFields, isDirty },
  } = useForm<Record<TaxPeriod, string>>({
    resolver: yupResolver(
      object(Object.fromEntries(quarters.map(quarter => [quarter, createPriceSchema(t, { isOptional: true })]))),
    ),
    defaultValues: Object.fromEntries(
      quarters.map(quarter => [quarter, getSavedVnd(quarter) > 0 ? formatInteger(getSavedVnd(quarter)) : '']),
    ),
  });
  const submit = useAsyncAction<[]>(
    handleSubmit(async amountTexts => {
      for (const [quarter, text] of Object.entries(amountTexts)) {
        if (dirtyFields[quarter]) {
          await dispatch(saveOutsideRevenue(quarter, readPrice(text)));
        }
      }
      onClose();
    }),
  );
  return (
    <FormSheet
      title={t('tax.outsideRevenue')}
      submitLabel={t('common.save')}
      submit={submit}
      isDirty={isDirty}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('tax.outsideHint')}</Text>
      {quarters.map(quarter => (
        <FormPriceField
          key={quarter}
          control={control}
          name={quarter}
          label={formatTaxPeriod(t, quarter)}
          placeholder="0"
        />
      ))}
    </FormSheet>
  );
}
