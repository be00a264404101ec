import { useFormik } from 'formik';
import { lazy, object } from 'yup';
import FormSheet from '../../../components/FormSheet';
import LengthField from '../../../components/LengthField';
import SegmentedControl from '../../../components/SegmentedControl';
import TextField from '../../../components/TextField';
import { computeIncludedAngle } from '../../../domain/geometry/computeIncludedAngle';
import {
  computeTurnAngle,
  createUnitVector,
} from '../../../domain/geometry/vector';
import { normalizeAngle } from '../../../domain/plan/outlineDraft';
import { createRefusal } from '../../../domain/plan/refusals';
import { createLengthSchema } from '../../../domain/units/lengthSchema';
import { createNumberSchema } from '../../../domain/units/numberSchema';
import { parseLength } from '../../../domain/units/parseLength';
import { useUnits } from '../../../hooks/useUnits';
import { getChoiceProps } from '../../../utils/getChoiceProps';
import { getFieldProps } from '../../../utils/getFieldProps';
import {
  ANGLE_METHOD_OPTIONS,
  resolveAngleText,
  toAngleText,
} from './angleText';

const SIDE_OPTIONS = [
  { value: -1, label: 'Turn left' },
  { value: 1, label: 'Turn right' },
];

/**
 * Picks a direction as a turn from `previousWall`, which is null at the start.
 * Once the wall's `lengthMm` is known, a diagonal can give the turn instead.
 */
export default function TurnAngleSheet({
  previousWall,
  lengthMm,
  angleRad,
  onSelect,
  onClose,
}) {
  const lengthOptions = { units: useUnits(), lengthKind: 'room' };
  const previousAngleRad = previousWall?.angleRad ?? 0;
  const turnRad = computeTurnAngle(
    createUnitVector(previousAngleRad),
    createUnitVector(angleRad),
  );

  /** Returns the size of the turn, or null for an impossible diagonal. */
  function resolveTurn({ method, angle, diagonal }) {
    if (method === 'angle') {
      return resolveAngleText(angle, Math.abs(turnRad));
    }
    const cornerRad = computeIncludedAngle(
      previousWall.lengthMm,
      lengthMm,
      parseLength(diagonal, lengthOptions).lengthMm,
    );
    return cornerRad === null ? null : Math.PI - cornerRad;
  }

  const formik = useFormik({
    initialValues: {
      side: turnRad < 0 ? -1 : 1,
      method: 'angle',
      angle: toAngleText(Math.abs(turnRad)),
      diagonal: '',
    },
    validationSchema: lazy(({ method }) =>
      method === 'angle'
        ? object({ angle: createNumberSchema({ max: 180 }) })
        : object({ diagonal: createLengthSchema(lengthOptions) }),
    ),
    onSubmit(values) {
      const sizeRad = resolveTurn(values);
      if (sizeRad === null) {
        const { message } = createRefusal('invalidDiagonal');
        formik.setFieldError('diagonal', message);
        return;
      }
      onClose();
      onSelect(normalizeAngle(previousAngleRad + values.side * sizeRad));
    },
  });
  return (
    <FormSheet
      title="Wall direction"
      subtitle={
        previousWall
          ? 'As you walk along the last wall'
          : 'From pointing right on the plan'
      }
      formik={formik}
      submitLabel="Use this direction"
      onClose={onClose}
    >
      <SegmentedControl
        label="Side"
        options={SIDE_OPTIONS}
        {...getChoiceProps(formik, 'side')}
      />
      {previousWall !== null && lengthMm !== null && (
        <SegmentedControl
          label="Set the turn"
          options={ANGLE_METHOD_OPTIONS}
          {...getChoiceProps(formik, 'method')}
        />
      )}
      {formik.values.method === 'angle' ? (
        <TextField
          label="Turn by"
          hint="90° is a square corner, and 0° carries straight on"
          suffix="°"
          isNumeric
          autoFocus
          onSubmitEditing={formik.submitForm}
          {...getFieldProps(formik, 'angle')}
        />
      ) : (
        <LengthField
          label="Diagonal"
          hint="From the start of the last wall to the end of this one"
          autoFocus
          {...getFieldProps(formik, 'diagonal')}
        />
      )}
    </FormSheet>
  );
}
