import { yupResolver } from '@hookform/resolvers/yup';
import { limits, type BusinessDate } from '@tiemloc/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { boolean, number, object, string } from 'yup';
import type { CalendarEvent, CalendarEventInput } from '../../../shared/api/generated';
import { createRequiredTextSchema } from '../../elements/form/fieldSchemas';

export function useEventForm(
  event: CalendarEvent | undefined,
  initialDate: BusinessDate,
): UseFormReturn<CalendarEventInput> {
  const { t } = useTranslation();
  const schema = object({
    title: createRequiredTextSchema(t, limits.nameLength, t('calendar.form.titleRequired')),
    solarDate: string().defined(),
    time: string().nullable().defined(),
    repeatLunarYearly: boolean().defined(),
    reminderMinutes: number().nullable().defined(),
  });

  return useForm<CalendarEventInput>({
    resolver: yupResolver(schema),
    defaultValues: {
      title: event?.title ?? '',
      solarDate: event?.solarDate ?? initialDate,
      time: event?.time ?? null,
      repeatLunarYearly: event?.repeatLunarYearly ?? false,
      reminderMinutes: event ? event.reminderMinutes : 0,
    },
  });
}
