import { startTransition } from 'react';
import { showMessage } from 'react-native-flash-message';

const NOTICE_DURATION_MS = 3000;
const ERROR_DURATION_MS = 4500;
const ACTION_DURATION_MS = 6000;

/** Shows a short confirmation. `action` is an optional `{ label, onPress }`. */
export function showNotice(message, action) {
  // The change that it confirms is drawn first.
  startTransition(() =>
    showMessage({
      message,
      type: 'info',
      action,
      duration: action ? ACTION_DURATION_MS : NOTICE_DURATION_MS,
    }),
  );
}

/** Shows a refusal or a failure. `action` is an optional `{ label, onPress }`. */
export function showError(message, action) {
  showMessage({
    message,
    type: 'danger',
    action,
    duration: action ? ACTION_DURATION_MS : ERROR_DURATION_MS,
  });
}
