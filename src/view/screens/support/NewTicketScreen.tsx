import { yupResolver } from '@hookform/resolvers/yup';
import { supportLimits } from '@tiemloc/domain';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Card, Notice } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { RootScreenProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { createTicket } from '../../../shared/redux/support/ticketOperations';
import { createRequiredTextSchema } from '../../elements/form/fieldSchemas';
import { FormScreen } from '../../elements/form/FormScreen';
import { FormTextField } from '../../elements/form/FormTextField';
import { SuggestionChips } from '../../elements/form/SuggestionChips';
import { TicketChat } from './TicketChat';

/** The new ticket's chat replaces the form, so Back returns to the screen that opened the form. */
export function NewTicketScreen({ route }: RootScreenProps<'NewTicket'>): ReactElement {
  const [ticketId, setTicketId] = useState<string>();
  return ticketId ? <TicketChat ticketId={ticketId} /> : <TicketForm {...route.params} onCreated={setTicketId} />;
}

interface TicketFormProps {
  orderId?: string;
  subject?: string;
  onCreated: (ticketId: string) => void;
}

function TicketForm({ orderId, subject = '', onCreated }: TicketFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const schema = object({
    subject: createRequiredTextSchema(t, supportLimits.subjectLength, t('support.subjectRequired')),
    text: createRequiredTextSchema(t, supportLimits.messageLength, t('support.textRequired')),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { subject, text: '' },
  });
  const submit = useAsyncAction<[]>(
    handleSubmit(async values => onCreated(await dispatch(createTicket({ ...values, orderId })))),
  );

  return (
    <FormScreen
      title={t('support.newTicket')}
      subtitle={t('support.subtitle')}
      submitLabel={t('support.sendTicket')}
      submit={submit}
      isDirty={formState.isDirty}
      isDone={false}
    >
      {orderId !== undefined && <Notice tone="info" icon={Truck} message={t('support.orderAttached')} />}
      <Card>
        <FormTextField control={control} name="subject" label={t('support.subject')} />
        {subject === '' && (
          <SuggestionChips control={control} name="subject" suggestions={t('support.commonSubjects').split(', ')} />
        )}
        <FormTextField
          control={control}
          name="text"
          label={t('support.text')}
          placeholder={t('support.textPlaceholder')}
          multiline
        />
      </Card>
    </FormScreen>
  );
}
