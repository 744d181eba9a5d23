export interface CrashReporter {
  /** Reports an error that the app caught. Unhandled errors are reported without a call. */
  report(error: unknown): void;
}
