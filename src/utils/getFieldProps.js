/** Connects a TextField or LengthField to the formik field `name`. */
export function getFieldProps(formik, name) {
  const { value, error, touched } = formik.getFieldMeta(name);
  return {
    value,
    error: touched || formik.submitCount > 0 ? error : undefined,
    onChangeText: text => formik.setFieldValue(name, text),
    onBlur: () => formik.setFieldTouched(name, true, false),
  };
}
