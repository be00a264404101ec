/** Connects a control with `value` and `onChange` to the formik field `name`. */
export function getChoiceProps(formik, name) {
  return {
    value: formik.values[name],
    onChange: value => formik.setFieldValue(name, value),
  };
}
