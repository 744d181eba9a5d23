import { captureException, init } from '@sentry/react-native';
import type { CrashReporter } from './CrashReporter';
import { removePersonalData } from './removePersonalData';

/** Starts Sentry, which installs the handlers for unhandled errors and native crashes. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // Breadcrumbs hold URLs and the labels of touched controls, and native crash reports bypass beforeSend.
    maxBreadcrumbs: 0,
    beforeSend: removePersonalData,
  });
  return { report: error => void captureException(error) };
}
