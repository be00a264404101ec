import { startTransition } from 'react';
import { hideMessage, showMessage } from 'react-native-flash-message';

const NOTICE_DURATION_MS = 3000;
const ERROR_DURATION_MS = 4500;
const ACTION_DURATION_MS = 6000;

let currentMessage = null;
let hideTimer;

export function dismissMessage() {
  currentMessage = null;
  hideMessage();
}

/** The library clears a message that arrives while the previous one fades out. */
function restoreCurrentMessage() {
  if (currentMessage) {
    showMessage(currentMessage);
  }
}

function replaceMessage(message, durationMs) {
  currentMessage = {
    ...message,
    autoHide: false,
    onHide: restoreCurrentMessage,
  };
  clearTimeout(hideTimer);
  hideTimer = setTimeout(
    dismissMessage,
    message.action ? ACTION_DURATION_MS : durationMs,
  );
  showMessage(currentMessage);
}

/** Shows a short confirmation. `action` is an optional `{ label, onPress }`. */
export function showNotice(message, action) {
  // The change that it confirms is drawn first.
  startTransition(() =>
    replaceMessage({ message, type: 'info', action }, NOTICE_DURATION_MS),
  );
}

/** Shows a refusal or a failure. `action` is an optional `{ label, onPress }`. */
export function showError(message, action) {
  replaceMessage({ message, type: 'danger', action }, ERROR_DURATION_MS);
}
