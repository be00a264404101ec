import { useFormik } from 'formik';
import { object } from 'yup';
import Button from '../../../components/Button';
import SegmentedControl from '../../../components/SegmentedControl';
import Sheet from '../../../components/Sheet';
import TextField from '../../../components/TextField';
import {
  computeTurnAngle,
  createUnitVector,
} from '../../../domain/geometry/vector';
import { normalizeAngle } from '../../../domain/plan/outlineDraft';
import { createNumberSchema } from '../../../domain/units/numberSchema';
import { getFieldProps } from '../../../utils/getFieldProps';
import { resolveAngleText, toAngleText } from './angleText';

const SIDE_OPTIONS = [
  { value: -1, label: 'Turn left' },
  { value: 1, label: 'Turn right' },
];
const VALIDATION_SCHEMA = object({ angle: createNumberSchema({ max: 180 }) });

/** Picks a direction as a turn from `previousWall`, which is null at the start. */
export default function TurnAngleSheet({
  previousWall,
  angleRad,
  onSelect,
  onClose,
}) {
  const previousAngleRad = previousWall?.angleRad ?? 0;
  const turnRad = computeTurnAngle(
    createUnitVector(previousAngleRad),
    createUnitVector(angleRad),
  );
  const formik = useFormik({
    initialValues: {
      side: turnRad < 0 ? -1 : 1,
      angle: toAngleText(Math.abs(turnRad)),
    },
    validationSchema: VALIDATION_SCHEMA,
    onSubmit({ side, angle }) {
      const sizeRad = resolveAngleText(angle, Math.abs(turnRad));
      onClose();
      onSelect(normalizeAngle(previousAngleRad + side * sizeRad));
    },
  });
  return (
    <Sheet
      isVisible
      title="Wall direction"
      subtitle={
        previousWall
          ? 'As you walk along the last wall'
          : 'From pointing right on the plan'
      }
      hasUnsavedChanges={formik.dirty}
      onClose={onClose}
      footer={<Button label="Use this direction" onPress={formik.submitForm} />}
    >
      <SegmentedControl
        label="Side"
        options={SIDE_OPTIONS}
        value={formik.values.side}
        onChange={side => formik.setFieldValue('side', side)}
      />
      <TextField
        label="Turn by"
        hint="90° is a square corner, and 0° carries straight on"
        suffix="°"
        isNumeric
        autoFocus
        onSubmitEditing={formik.submitForm}
        {...getFieldProps(formik, 'angle')}
      />
    </Sheet>
  );
}
