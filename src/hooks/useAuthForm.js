import { useFormik } from 'formik';
import { useRef } from 'react';
import { getFieldProps } from '../utils/getFieldProps';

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
  const isPendingRef = useRef(false);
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

  async function submit() {
    if (!isPendingRef.current) {
      isPendingRef.current = true;
      await formik.submitForm();
      isPendingRef.current = false;
    }
  }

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
    isSubmitting: formik.isSubmitting,
    formError: refusal?.field === null ? refusal.message : undefined,
    getInputProps,
    submit,
    clearErrors: () => formik.resetForm({ values: formik.values }),
  };
}
