import { useFormik } from 'formik';
import { useRef } from 'react';
import { lazy, object } from 'yup';
import { createLengthSchema } from '../../../domain/units/lengthSchema';
import {
  resolveLengthText,
  toLengthText,
} from '../../../domain/units/lengthText';
import { usePlanEditor } from '../../../hooks/usePlanEditor';
import { useUnits } from '../../../hooks/useUnits';
import { getChoiceProps } from '../../../utils/getChoiceProps';
import { getFieldProps } from '../../../utils/getFieldProps';
import { mapValues } from '../../../utils/mapValues';

/**
 * A form that previews one plan edit while it is typed and applies it on submit.
 *
 * - `lengths` maps each length field to `{ initialMm }` and the options of
 *   `createLengthSchema`; `initialValues` and `rules` describe the other fields.
 * - `listHiddenFields(values)` names fields that are not shown or validated.
 * - `edit(plan, values)` receives the length fields in millimeters.
 */
export function useEditForm({
  projectId,
  plan,
  lengths = {},
  initialValues = {},
  rules = {},
  listHiddenFields = () => [],
  edit,
  onSaved,
}) {
  const units = useUnits();
  const { applyEdit } = usePlanEditor(projectId);
  const isSavedRef = useRef(false);
  const lengthOptions = mapValues(lengths, options => ({
    units,
    lengthKind: 'room',
    ...options,
  }));
  const validationSchema = lazy(values =>
    object({ ...mapValues(lengthOptions, createLengthSchema), ...rules }).omit(
      listHiddenFields(values),
    ),
  );
  const resolveValues = values => ({
    ...values,
    ...mapValues(lengthOptions, (options, name) =>
      resolveLengthText(values[name], options.initialMm, options),
    ),
  });
  const formik = useFormik({
    initialValues: {
      ...mapValues(lengthOptions, options =>
        toLengthText(options.initialMm, options),
      ),
      ...initialValues,
    },
    validationSchema,
    onSubmit(values) {
      // Validation is asynchronous, so both taps of a double tap can pass it.
      if (isSavedRef.current) {
        return;
      }
      const result = applyEdit(current => edit(current, resolveValues(values)));
      if (!result.errorCode) {
        isSavedRef.current = true;
        onSaved(result);
      }
    },
  });
  const values = resolveValues(formik.values);
  const preview = validationSchema.isValidSync(formik.values)
    ? edit(plan, values)
    : {};

  return {
    formik,
    values,
    /** The edited plan, or null while the form is invalid or refused. */
    previewPlan: preview.plan ?? null,
    refusalMessage: preview.message ?? null,
    getTextProps: name => getFieldProps(formik, name),
    getLengthProps: name => ({
      ...getFieldProps(formik, name),
      lengthKind: lengthOptions[name].lengthKind,
    }),
    getChoiceProps: name => getChoiceProps(formik, name),
  };
}
