import { object, string } from 'yup';

export const MIN_PASSWORD_LENGTH = 8;
export const INVALID_EMAIL_MESSAGE =
  "That doesn't look like an e-mail address.";

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

const email = string()
  .trim()
  .required('Enter your e-mail address.')
  .matches(EMAIL_PATTERN, {
    message: INVALID_EMAIL_MESSAGE,
    excludeEmptyString: true,
  });
const password = string().required('Enter your password.');
const newPassword = string()
  .required('Choose a password.')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

export const signInSchema = object({ email, password });
export const signUpSchema = object({ email, password: newPassword });
export const passwordResetSchema = object({ email });
export const reauthenticationSchema = object({ password });
