const MESSAGES_BY_CODE = {
  'billing/canceled': null,
  'billing/nothing-to-restore': 'No active subscription was found to restore.',
  'billing/inactive':
    "The store hasn't confirmed this purchase yet. Tap Restore in a moment.",
  offline: "You're offline. Connect to the internet and try again.",
  timeout: "Can't reach the store. Check your connection and try again.",
  'functions/already-exists':
    'This subscription belongs to another Seamline account. Sign in to that account to use it.',
};
const UNKNOWN_MESSAGE =
  "The store couldn't complete that, and your plan hasn't changed. If you were charged, restore your purchase.";

/** Returns `{ errorCode, message }`; a canceled purchase has a null message. */
export function describeBillingError(errorCode = 'unknown') {
  return {
    errorCode,
    message:
      errorCode in MESSAGES_BY_CODE
        ? MESSAGES_BY_CODE[errorCode]
        : UNKNOWN_MESSAGE,
  };
}
