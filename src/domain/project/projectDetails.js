import * as yup from 'yup';
import {
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PHONE_LENGTH,
} from '../../constants/limits';
import { createNameSchema } from '../../utils/createNameSchema';
import { createTextSchema } from '../../utils/createTextSchema';
import { mapValues } from '../../utils/mapValues';

const MAX_LENGTH_BY_FIELD = {
  name: MAX_NAME_LENGTH,
  customerName: MAX_NAME_LENGTH,
  siteAddress: MAX_ADDRESS_LENGTH,
  phone: MAX_PHONE_LENGTH,
  notes: MAX_NOTE_LENGTH,
};

const mapFields = getValue =>
  mapValues(MAX_LENGTH_BY_FIELD, (_, field) => getValue(field));

export const projectDetailsSchema = yup.object({
  ...mapValues(MAX_LENGTH_BY_FIELD, createTextSchema),
  name: createNameSchema('Enter a project name'),
});

/** Returns the form's text for `project`, or blank text for null. */
export function toDetailsFormValues(project) {
  return mapFields(field => project?.[field] ?? '');
}

export function toProjectDetails(formValues) {
  return mapFields(field => formValues[field].trim() || null);
}
