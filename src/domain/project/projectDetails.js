import * as yup from 'yup';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../constants/limits';

const MAX_LENGTH_BY_FIELD = {
  name: MAX_NAME_LENGTH,
  customerName: MAX_NAME_LENGTH,
  siteAddress: 200,
  phone: 40,
  notes: MAX_NOTE_LENGTH,
};

const mapFields = getValue =>
  Object.fromEntries(
    Object.keys(MAX_LENGTH_BY_FIELD).map(field => [field, getValue(field)]),
  );

const createTextRule = field =>
  yup
    .string()
    .trim()
    .max(
      MAX_LENGTH_BY_FIELD[field],
      ({ max }) => `Use ${max} characters or fewer`,
    );

export const projectDetailsSchema = yup.object({
  ...mapFields(createTextRule),
  name: createTextRule('name').required('Enter a project name'),
});

/** Returns the form's text for `project`, or blank text for null. */
export function toDetailsFormValues(project) {
  return mapFields(field => project?.[field] ?? '');
}

export function toProjectDetails(formValues) {
  return mapFields(field => formValues[field].trim() || null);
}
