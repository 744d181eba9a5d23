import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Card, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { RootScreenProps } from '../../../navigation/routes';
import { saveCalendarEvent } from '../../../shared/redux/calendar/calendarOperations';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { requestReminderPermission } from '../../../shared/redux/reminders/reminderPermissionSlice';
import { selectRecord } from '../../../shared/sync/syncSelectors';
import { FormScreen } from '../../elements/form/FormScreen';
import { FormTextField } from '../../elements/form/FormTextField';
import { SuggestionChips } from '../../elements/form/SuggestionChips';
import { DeleteEventButton } from './DeleteEventButton';
import { EventDateField, EventTimeField, RepeatField } from './EventScheduleFields';
import { ReminderField } from './ReminderField';
import { useEventForm } from './useEventForm';

export function EventFormScreen({ route: { params } }: RootScreenProps<'EventForm'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  // A retry after a failed save reuses the id, so it cannot create a second event.
  const [eventId] = useState(() => params.eventId ?? createUuid());
  const event = useAppSelector(state =>
    params.eventId ? selectRecord(state, 'calendarEvents', params.eventId) : undefined,
  );
  const { control, handleSubmit, formState } = useEventForm(event, params.date);
  const [isDone, setIsDone] = useState(false);

  const submit = useAsyncAction<[]>(
    handleSubmit(async eventInput => {
      await dispatch(saveCalendarEvent(eventId, eventInput));
      if (eventInput.reminderMinutes !== null) {
        dispatch(requestReminderPermission());
      }
      showToast(t('calendar.form.saved', { title: eventInput.title }));
      setIsDone(true);
    }),
  );

  return (
    <FormScreen
      title={event ? t('calendar.editEvent') : t('calendar.addEvent')}
      subtitle={event?.title}
      actions={event && <DeleteEventButton event={event} onDeleted={() => setIsDone(true)} />}
      submitLabel={t('calendar.form.save')}
      submit={submit}
      isDirty={formState.isDirty}
      isDone={isDone}
    >
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('calendar.form.title')}
          placeholder={t('calendar.form.titlePlaceholder')}
        />
        {!event && (
          <SuggestionChips control={control} name="title" suggestions={t('calendar.form.commonTitles').split(', ')} />
        )}
        <EventDateField control={control} />
        <RepeatField control={control} />
      </Card>
      <Card>
        <EventTimeField control={control} />
        <ReminderField control={control} />
      </Card>
    </FormScreen>
  );
}
