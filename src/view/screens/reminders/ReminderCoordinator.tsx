import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDependencies } from '../../../hooks/useDependencies';
import { selectCalendarEvents } from '../../../shared/redux/calendar/calendarSelectors';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { planReminders } from '../../../shared/redux/reminders/planReminders';
import {
  refreshReminderPermission,
  selectReminderPermission,
} from '../../../shared/redux/reminders/reminderPermissionSlice';
import { selectSessionStatus } from '../../../shared/redux/session/sessionSlice';
import { selectSettings } from '../../../shared/redux/settings/settingsSlice';
import { selectTaxDeadlines } from '../../../shared/redux/tax/taxSelectors';

/** Keeps the system's pending reminders equal to the plan, and opens the screen of a tapped one. */
export function ReminderCoordinator(): null {
  const isShopOpen = useAppSelector(selectSessionStatus) === 'ready';
  usePermissionRefresh();
  useReminderSchedule(isShopOpen);
  useReminderPresses(isShopOpen);
  return null;
}

/** The owner can change the permission in the system's settings while the app is in the background. */
function usePermissionRefresh(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(refreshReminderPermission());
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(refreshReminderPermission());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);
}

function useReminderSchedule(isShopOpen: boolean): void {
  const { t } = useTranslation();
  const { reminders, clock, crashReporter } = useDependencies();
  const permission = useAppSelector(selectReminderPermission);
  const { hasEventReminders, hasFortuneReminders, hasTaxReminders } = useAppSelector(selectSettings);
  const events = useAppSelector(selectCalendarEvents);
  const taxDeadlines = useAppSelector(selectTaxDeadlines);
  const today = useAppSelector(selectToday);

  // `today` is a dependency so that the planning horizon advances while the app stays open.
  useEffect(() => {
    if (permission === 'unknown') {
      return;
    }
    const sources = { settings: { hasEventReminders, hasFortuneReminders, hasTaxReminders }, events, taxDeadlines };
    const plan = isShopOpen && permission === 'granted' ? planReminders(t, sources, clock.now()) : [];
    reminders.replacePending(plan, t('reminders.title')).catch((error: unknown) => crashReporter.report(error));
  }, [
    t,
    reminders,
    clock,
    crashReporter,
    isShopOpen,
    permission,
    hasEventReminders,
    hasFortuneReminders,
    hasTaxReminders,
    events,
    taxDeadlines,
    today,
  ]);
}

function useReminderPresses(isShopOpen: boolean): void {
  const navigation = useNavigation();
  const { reminders } = useDependencies();

  useEffect(() => {
    if (!isShopOpen) {
      return;
    }
    return reminders.subscribeToPresses(({ kind, date }) => {
      switch (kind) {
        case 'event':
          return navigation.navigate('Tabs', { screen: 'Calendar', params: { date } }, { pop: true });
        case 'tax':
          return navigation.navigate('Tabs', { screen: 'TaxHelp' }, { pop: true });
        case 'fortune':
          return navigation.navigate('Fortune');
      }
    });
  }, [isShopOpen, navigation, reminders]);
}
