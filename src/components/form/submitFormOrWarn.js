import { showError } from '../messages';

/** Submits a long form, in which an invalid field may be scrolled out of view. */
export async function submitFormOrWarn(formik) {
  const errors = await formik.validateForm();
  if (Object.keys(errors).length > 0) {
    showError('Not saved yet. Check the fields marked in red.');
  }
  await formik.submitForm();
}
