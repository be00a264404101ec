import { waitForPaint } from './waitForPaint';

/** Connects a TextField or LengthField to the formik field `name`. */
export function getFieldProps(formik, name) {
  const { value, error, touched } = formik.getFieldMeta(name);
  return {
    value,
    error: touched || formik.submitCount > 0 ? error : undefined,
    // Validation renders the form twice more, so the text is drawn first.
    async onChangeText(text) {
      formik.setFieldValue(name, text, false);
      await waitForPaint();
      await formik.validateForm();
    },
    onBlur: () => formik.setFieldTouched(name, true, false),
  };
}
