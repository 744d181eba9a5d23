export interface BuildConfig {
  apiUrl: string;
  /** Crash reporting is off when this is undefined. */
  sentryDsn: string | undefined;
}

/** Babel replaces the two variables with their values at build time. */
export function readBuildConfig(): BuildConfig {
  const apiUrl = process.env.TIEMLOC_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`TIEMLOC_API_URL must be an https:// address at build time, but was ${apiUrl}`);
  }
  return { apiUrl, sentryDsn: process.env.TIEMLOC_SENTRY_DSN };
}
