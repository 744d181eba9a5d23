export interface FeedPosition {
  cursor: number;
  saleCursor: number;
  /** False on a new device until it has reached the end of the feed once. */
  isComplete: boolean;
  /** The server's database restore that the cursors belong to. Absent before the first restore. */
  restoreId?: string;
  /** True while the device reads the feed again after a restore. */
  isRecovering?: boolean;
}

export const initialFeedPosition: FeedPosition = { cursor: 0, saleCursor: 0, isComplete: false };
