export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
