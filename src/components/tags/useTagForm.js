import { useFormik } from 'formik';
import * as yup from 'yup';
import { validateTagLabel } from '../../domain/tags/tagLabels';
import { useStores } from '../../hooks/useStores';

/** The form for a new tag or, given `tag`, an existing one. It resets after `onSubmit`. */
export function useTagForm({ tag, onSubmit }) {
  const stores = useStores();
  const findLabelError = (label = '') =>
    validateTagLabel(label, {
      tags: stores.tags.getState().tags,
      tagId: tag?.id,
    });

  const formik = useFormik({
    initialValues: { label: tag?.label ?? '', tone: tag?.tone },
    validationSchema: yup.object({
      label: yup.string().test((label, context) => {
        const message = findLabelError(label);
        return (
          message === null || context.createError({ message: () => message })
        );
      }),
    }),
    async onSubmit(values) {
      // Validation is asynchronous, so both taps of a double tap can pass it.
      if (findLabelError(values.label) === null) {
        onSubmit(values);
      }
      formik.resetForm();
    },
  });

  const hasErrorToShow =
    formik.submitCount > 0 || formik.values.label.trim() !== '';
  return {
    formik,
    labelFieldProps: {
      value: formik.values.label,
      error: hasErrorToShow ? formik.errors.label : undefined,
      returnKeyType: 'done',
      onChangeText: text => formik.setFieldValue('label', text),
      onSubmitEditing: formik.submitForm,
    },
  };
}
