export interface BuildConfig {
  apiUrl: string;
  /** Crash reporting is off when this is undefined. */
  sentryDsn: string | undefined;
}

/** Babel replaces the two variables with their values at build time, after metro.config.js has validated the address. */
export function readBuildConfig(): BuildConfig {
  const apiUrl = process.env.TIEMLOC_API_URL;
  if (!apiUrl) {
    throw new Error('TIEMLOC_API_URL was not set at build time');
  }
  return { apiUrl, sentryDsn: process.env.TIEMLOC_SENTRY_DSN };
}
