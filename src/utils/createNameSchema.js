import { MAX_NAME_LENGTH } from '../constants/limits';
import { createTextSchema } from './createTextSchema';

/** Creates the yup rule for a required name of up to `MAX_NAME_LENGTH`. */
export function createNameSchema(requiredMessage) {
  return createTextSchema(MAX_NAME_LENGTH).required(requiredMessage);
}
