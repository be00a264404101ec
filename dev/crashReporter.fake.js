/** Keeps reported errors in memory, so nothing is sent to Sentry. */
export function createFakeCrashReporter() {
  const reportedErrors = [];
  return {
    reportError(error) {
      reportedErrors.push(error);
    },
    controls: { reportedErrors },
  };
}
