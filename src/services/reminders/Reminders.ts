import type { BusinessDate } from '@tiemloc/domain';

export const reminderKinds = ['event', 'fortune', 'tax'] as const;

/** What a reminder is about, which decides the screen that a tap opens. */
export interface ReminderTarget {
  kind: (typeof reminderKinds)[number];
  date: BusinessDate;
}

export interface Reminder {
  id: string;
  title: string;
  body: string;
  triggerAt: Date;
  target: ReminderTarget;
}

/** Local notifications, which the system shows also while the app is closed. */
export interface Reminders {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Replaces every pending reminder. Android shows `channelName` in its notification settings. */
  replacePending(reminders: Reminder[], channelName: string): Promise<void>;
  /** Reports each tap, including the one that launched the app, until the returned function is called. */
  subscribeToPresses(listener: (target: ReminderTarget) => void): () => void;
}
