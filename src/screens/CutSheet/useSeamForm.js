import { useFormik } from 'formik';
import { object } from 'yup';
import { parseLength } from '../../domain/units/parseLength';
import { createLengthSchema } from '../../domain/units/lengthSchema';
import { toLengthText } from '../../domain/units/lengthText';
import { useUnits } from '../../hooks/useUnits';

/** The form for a room's seam offset, which follows `seamPosition`. */
export function useSeamForm(seamPosition, onMoveSeam) {
  const format = { units: useUnits(), lengthKind: 'room' };
  return useFormik({
    initialValues: {
      offset: toLengthText(seamPosition?.offsetMm ?? null, format),
    },
    enableReinitialize: true,
    validationSchema: object({
      offset: createLengthSchema({
        ...format,
        minMm: seamPosition?.minOffsetMm,
        maxMm: seamPosition?.maxOffsetMm,
      }),
    }),
    onSubmit({ offset }, { resetForm }) {
      resetForm();
      onMoveSeam(parseLength(offset, format).lengthMm);
    },
  });
}
