import { string } from 'yup';

import { MAX_NAME_LENGTH } from '../constants/limits';

/** Creates the yup rule for a required name of up to `MAX_NAME_LENGTH`. */
export function createNameSchema(requiredMessage) {
  return string()
    .trim()
    .required(requiredMessage)
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);
}
