import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, IconButton, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { CalendarEvent } from '../../../shared/api/generated';
import { deleteCalendarEvent } from '../../../shared/redux/calendar/calendarOperations';
import { useAppDispatch } from '../../../shared/redux/hooks';

export function DeleteEventButton({ event, onDeleted }: { event: CalendarEvent; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(async () => {
    setIsConfirming(false);
    await dispatch(deleteCalendarEvent(event));
    onDeleted();
  }, showToast);

  return (
    <>
      <IconButton icon={Trash2} label={t('calendar.form.delete')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          icon={Trash2}
          title={t('calendar.form.deleteTitle', { title: event.title })}
          message={t('calendar.form.deleteMessage')}
          confirmLabel={t('calendar.form.delete')}
          cancelLabel={t('common.keep')}
          isDestructive
          onConfirm={deletion.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
