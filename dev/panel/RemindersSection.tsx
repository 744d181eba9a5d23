import { formatDateTime } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { Button } from 'react-native';
import type { Reminder } from '../../src/services/reminders/Reminders';
import type { FakeReminders } from '../fakes/FakeReminders';
import { PanelSection } from './PanelControls';

const LISTED_REMINDER_COUNT = 5;

/** Lists the next pending reminders. Pressing one acts as a tap on its notification. */
export function RemindersSection({ reminders }: { reminders: FakeReminders }): ReactElement {
  const [listedReminders, setListedReminders] = useState<Reminder[]>([]);
  return (
    <PanelSection title="Reminders">
      <Button
        title="List the next reminders"
        onPress={() => setListedReminders(reminders.pending.slice(0, LISTED_REMINDER_COUNT))}
      />
      {listedReminders.map(({ id, title, triggerAt, target }) => (
        <Button key={id} title={`${formatDateTime(triggerAt)} ${title}`} onPress={() => reminders.press(target)} />
      ))}
    </PanelSection>
  );
}
