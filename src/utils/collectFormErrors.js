import { yupToFormErrors } from 'formik';

/** Validates for formik's `validate`, where the schema depends on the values. */
export function collectFormErrors(schema, values) {
  return schema
    .validate(values, { abortEarly: false })
    .then(() => ({}), yupToFormErrors);
}
