import { string } from 'yup';

/** Creates the yup rule for optional text of up to `maxLength` characters. */
export function createTextSchema(maxLength) {
  return string().trim().max(maxLength, `Use ${maxLength} characters or fewer`);
}
