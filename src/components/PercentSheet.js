import { useFormik } from 'formik';
import { object } from 'yup';
import { createNumberSchema } from '../domain/units/numberSchema';
import { parseNumber } from '../domain/units/parseNumber';
import { getFieldProps } from '../utils/getFieldProps';
import FormSheet from './FormSheet';
import TextField from './TextField';

/** Edits a percentage while it is mounted. `children` follow the field. */
export default function PercentSheet({
  title,
  description,
  initialPct,
  maxPct,
  onSave,
  onClose,
  children,
}) {
  const formik = useFormik({
    initialValues: { percent: String(initialPct) },
    validationSchema: object({ percent: createNumberSchema({ max: maxPct }) }),
    onSubmit({ percent }) {
      onSave(parseNumber(percent).value);
      onClose();
    },
  });

  return (
    <FormSheet title={title} formik={formik} onClose={onClose}>
      <TextField
        label={title}
        hint={description}
        suffix="%"
        isNumeric
        autoFocus
        onSubmitEditing={formik.submitForm}
        {...getFieldProps(formik, 'percent')}
      />
      {children}
    </FormSheet>
  );
}
