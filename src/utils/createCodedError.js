/** Returns an Error with a `code` property, as Firebase's errors have. */
export function createCodedError(code, message) {
  return Object.assign(new Error(message), { code });
}
