import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';
import { scrubCrashEvent } from '../domain/crashReports/scrubCrashEvent';

/** Starts Sentry, which from then on records unhandled errors and rejections. */
export function startCrashReporter({ dsn, release }) {
  Sentry.init({
    dsn,
    release,
    dist: Platform.OS,
    // The native SDKs send events that bypass beforeSend, and keep undelivered
    // ones on disk. Without them, every event is scrubbed, and sent or dropped.
    enableNative: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    beforeSend: (event, hint) =>
      scrubCrashEvent(event, hint.originalException?.code),
  });
  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
