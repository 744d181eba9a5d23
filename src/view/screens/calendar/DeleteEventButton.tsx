import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarEvent } from '../../../shared/api/generated';
import { deleteCalendarEvent } from '../../../shared/redux/calendar/calendarOperations';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { DeleteButton } from '../../elements/DeleteButton';

export function DeleteEventButton({ event, onDeleted }: { event: CalendarEvent; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <DeleteButton
      label={t('calendar.form.delete')}
      title={t('calendar.form.deleteTitle', { title: event.title })}
      message={t('calendar.form.deleteMessage')}
      onDelete={() => dispatch(deleteCalendarEvent(event)).then(onDeleted)}
    />
  );
}
