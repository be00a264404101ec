import { INVALID_EMAIL_MESSAGE } from './credentialSchemas';

const UNREACHABLE = {
  field: null,
  message: "Can't reach the server. Check your connection and try again.",
};
// Firebase hides whether an address is registered, and so does this text.
const WRONG_CREDENTIAL = {
  field: 'password',
  message: 'Wrong e-mail or password.',
};
const WEAK_PASSWORD = {
  field: 'password',
  message: 'That password is too easy to guess. Choose a longer one.',
};
const UNKNOWN = {
  field: null,
  message: "That didn't work. Try again in a moment.",
};

const REFUSALS_BY_CODE = {
  timeout: UNREACHABLE,
  unavailable: UNREACHABLE,
  'auth/timeout': UNREACHABLE,
  'auth/network-request-failed': UNREACHABLE,
  'auth/invalid-credential': WRONG_CREDENTIAL,
  'auth/user-not-found': WRONG_CREDENTIAL,
  'auth/wrong-password': WRONG_CREDENTIAL,
  'auth/weak-password': WEAK_PASSWORD,
  'auth/password-does-not-meet-requirements': WEAK_PASSWORD,
  'auth/invalid-email': {
    field: 'email',
    message: INVALID_EMAIL_MESSAGE,
  },
  'auth/email-already-in-use': {
    field: 'email',
    message: 'This e-mail already has an account. Sign in instead.',
  },
  'auth/user-disabled': {
    field: null,
    message: 'This account has been disabled.',
  },
  'auth/too-many-requests': {
    field: null,
    message: 'Too many attempts. Wait a few minutes, or reset your password.',
  },
};

/** Returns `{ errorCode, message, field }`; `field` is null for form-wide ones. */
export function describeAuthError(error) {
  const errorCode = error.code ?? 'unknown';
  return { errorCode, ...(REFUSALS_BY_CODE[errorCode] ?? UNKNOWN) };
}

/** Like `describeAuthError`, for a form that asks only for the password. */
export function describeReauthenticationError(error) {
  const refusal = describeAuthError(error);
  return REFUSALS_BY_CODE[error.code] === WRONG_CREDENTIAL
    ? { ...refusal, message: 'Wrong password.' }
    : refusal;
}
