import { yupResolver } from '@hookform/resolvers/yup';
import { calculateTaxSummary, TAX_REQUEST_NOTE_LENGTH, type TaxPeriod } from '@tiemloc/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { object } from 'yup';
import { Card, Notice, SelectField, Text } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { RootScreenProps } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { formatTaxPeriod } from '../../../shared/redux/tax/describeTaxDeadline';
import { requestTaxService } from '../../../shared/redux/tax/taxOperations';
import { getTaxContext } from '../../../shared/redux/tax/taxSelectors';
import { createTextSchema } from '../../elements/form/fieldSchemas';
import { FormScreen } from '../../elements/form/FormScreen';
import { FormTextField } from '../../elements/form/FormTextField';
import { PackageRow } from './PackageRow';
import { PeriodFigures } from './PeriodFigures';
import { TaxPeriodSheet } from './TaxPeriodSheet';
import { getDefaultQuarter, getDefaultYear, listRecentQuarters, listRecentYears } from './taxPeriods';

const periodChoices = {
  declaration: { getDefault: getDefaultQuarter, list: listRecentQuarters },
  finalization: { getDefault: getDefaultYear, list: listRecentYears },
};

/** A resend keeps its id, so it opens no second ticket. Another period is another request. */
function createDraft(period: TaxPeriod): { id: string; period: TaxPeriod } {
  return { id: createUuid(), period };
}

export function TaxRequestScreen({ route, navigation }: RootScreenProps<'TaxRequest'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { type } = route.params;
  const context = useAppSelector(getTaxContext);
  const [draft, setDraft] = useState(() => createDraft(periodChoices[type].getDefault(context)));
  const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);
  const [ticketId, setTicketId] = useState<string>();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(object({ note: createTextSchema(t, TAX_REQUEST_NOTE_LENGTH) })),
    defaultValues: { note: '' },
  });
  const submit = useAsyncAction<[]>(
    handleSubmit(async ({ note }) => {
      setTicketId(await dispatch(requestTaxService({ ...draft, type, note: note || undefined })));
    }),
  );

  useEffect(() => {
    if (ticketId) {
      navigation.replace('Ticket', { ticketId });
    }
  }, [navigation, ticketId]);

  return (
    <FormScreen
      title={t('tax.requestTitle')}
      subtitle={t('tax.title')}
      submitLabel={t('tax.sendRequest')}
      submit={submit}
      isDirty={formState.isDirty && !ticketId}
      isDone={false}
    >
      <Card>
        <PackageRow {...route.params} />
        <Text color="textSecondary">{t(`tax.packages.${type}.description`)}</Text>
      </Card>
      <Card>
        <SelectField
          label={t('tax.period')}
          value={formatTaxPeriod(t, draft.period)}
          placeholder={t('tax.choosePeriod')}
          onPress={() => setIsChoosingPeriod(true)}
        />
        <PeriodFigures summary={calculateTaxSummary(context, draft.period)} taxRegime={context.shop.taxRegime} />
        <FormTextField
          control={control}
          name="note"
          label={t('tax.note')}
          placeholder={t('tax.notePlaceholder')}
          multiline
        />
      </Card>
      <Notice tone="info" message={t('tax.requestHint')} />
      {isChoosingPeriod && (
        <TaxPeriodSheet
          context={context}
          periods={periodChoices[type].list(context.today)}
          value={draft.period}
          onSelect={period => setDraft(createDraft(period))}
          onClose={() => setIsChoosingPeriod(false)}
        />
      )}
    </FormScreen>
  );
}
