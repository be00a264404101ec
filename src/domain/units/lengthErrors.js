const MESSAGES = {
  empty: 'Enter a length',
  negative: "A length can't be negative",
  invalidFraction: 'Check the fraction, as in 6 1/2',
};

/** Returns the user-facing message for an `errorCode` of `parseLength`. */
export function getLengthErrorMessage(errorCode) {
  return MESSAGES[errorCode] ?? "Can't read this length";
}
