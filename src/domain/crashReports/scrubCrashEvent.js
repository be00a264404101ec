import { pickFields } from '../../utils/pickFields';

const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];
const FRAME_FIELDS = ['filename', 'function', 'lineno', 'colno', 'in_app'];
const MECHANISM_FIELDS = ['type', 'handled'];
const ENGINE_FIELDS = ['js_engine', 'hermes_version', 'react_native_version'];
// Matches `auth/timeout`, `permission-denied` and `E_NO_SPACE`.
const ERROR_CODE_PATTERN = /^([a-z]+([/-][a-z]+)*|[A-Z]+(_[A-Z]+)*)$/;

function scrubException({ type, mechanism, stacktrace }, errorCode) {
  return {
    type,
    value: errorCode,
    mechanism: mechanism && pickFields(mechanism, MECHANISM_FIELDS),
    stacktrace: stacktrace && {
      frames: stacktrace.frames?.map(frame => pickFields(frame, FRAME_FIELDS)),
    },
  };
}

/**
 * Rebuilds a Sentry event from fields that cannot hold what a user typed, or
 * returns null if it has no exception. Messages are left out, since a file or
 * validation error can quote a customer's name; `errorCode` takes their place.
 */
export function scrubCrashEvent(event, errorCode) {
  const exceptions = event.exception?.values;
  if (!exceptions) {
    return null;
  }
  const safeCode =
    typeof errorCode === 'string' && ERROR_CODE_PATTERN.test(errorCode)
      ? errorCode
      : undefined;
  return {
    ...pickFields(event, EVENT_FIELDS),
    contexts: {
      react_native_context: pickFields(
        event.contexts?.react_native_context ?? {},
        ENGINE_FIELDS,
      ),
    },
    exception: {
      values: exceptions.map(exception => scrubException(exception, safeCode)),
    },
  };
}
