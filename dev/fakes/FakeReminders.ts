import type { Reminder, Reminders, ReminderTarget } from '../../src/services/reminders/Reminders';

export class FakeReminders implements Reminders {
  isGranted = false;
  /** The owner's answer to the system's prompt. */
  grantsRequest = true;
  settingsOpenCount = 0;
  pending: Reminder[] = [];
  private pressListener?: (target: ReminderTarget) => void;

  hasPermission(): Promise<boolean> {
    return Promise.resolve(this.isGranted);
  }

  requestPermission(): Promise<boolean> {
    this.isGranted ||= this.grantsRequest;
    return this.hasPermission();
  }

  openSystemSettings(): Promise<void> {
    this.settingsOpenCount++;
    return Promise.resolve();
  }

  replacePending(reminders: Reminder[]): Promise<void> {
    this.pending = reminders;
    return Promise.resolve();
  }

  subscribeToPresses(listener: (target: ReminderTarget) => void): () => void {
    this.pressListener = listener;
    return () => {
      this.pressListener = undefined;
    };
  }

  press(target: ReminderTarget): void {
    this.pressListener?.(target);
  }
}
