import { useFormik } from 'formik';
import { getFieldProps } from '../utils/getFieldProps';
import { useAsyncAction } from './useAsyncAction';

/**
 * A form whose `submitValues` is a session action. The server's refusal shows at
 * its field, or else as `formError`, until the next edit or attempt.
 */
export function useAuthForm({
  initialValues,
  schema,
  submitValues,
  onSuccess,
}) {
  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    async onSubmit(values, { setStatus }) {
      setStatus(undefined);
      const result = await submitValues(values);
      if (result.errorCode) {
        setStatus(result);
      } else {
        onSuccess?.(values);
      }
    },
  });
  const refusal = formik.status;
  const [submit, isSubmitting] = useAsyncAction(formik.submitForm);

  function getInputProps(name) {
    const { value, error, onChangeText } = getFieldProps(formik, name);
    return {
      value,
      error: refusal?.field === name ? refusal.message : error,
      onChangeText(text) {
        formik.setStatus(undefined);
        onChangeText(text);
      },
    };
  }

  return {
    values: formik.values,
    isSubmitting,
    formError: refusal?.field === null ? refusal.message : undefined,
    getInputProps,
    submit,
    clearErrors: () => formik.resetForm({ values: formik.values }),
  };
}
