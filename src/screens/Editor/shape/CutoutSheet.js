import { Fragment, useState } from 'react';
import FieldRow from '../../../components/FieldRow';
import LengthField from '../../../components/LengthField';
import SegmentedControl from '../../../components/SegmentedControl';
import TextField from '../../../components/TextField';
import {
  createCutout,
  deleteCutout,
  findCutout,
  measureCutoutPosition,
  positionCutout,
  saveCutout,
} from '../../../domain/plan/cutoutEdits';
import { findRoom } from '../../../domain/plan/walls';
import { createNumberSchema } from '../../../domain/units/numberSchema';
import { usePlanEditor } from '../../../hooks/usePlanEditor';
import { useUnits } from '../../../hooks/useUnits';
import { resolveAngleText, toAngleText } from './angleText';
import EditSheet from './EditSheet';
import { useEditForm } from './useEditForm';
import { useInitialPlan } from './useInitialPlan';

const KIND_OPTIONS = [
  { value: 'rectangle', label: 'Rectangle' },
  { value: 'circle', label: 'Circle' },
];

function applyValues(room, cutout, values) {
  const { kind, widthMm, depthMm, angle } = values;
  const shape =
    kind === 'circle'
      ? { depthMm: widthMm, angleRad: 0 }
      : { depthMm, angleRad: resolveAngleText(angle, cutout.angleRad) };
  return positionCutout(room, { ...cutout, kind, widthMm, ...shape }, values);
}

/** Adds a cut-out to the selected room, or edits the selected cut-out. */
export default function CutoutSheet({
  projectId,
  selection,
  onSelect,
  onClose,
}) {
  const units = useUnits();
  const plan = useInitialPlan(projectId);
  const { applyEdit } = usePlanEditor(projectId);
  const [{ roomId, cutoutId = null }] = useState(selection);
  const room = findRoom(plan, roomId);
  const isNew = cutoutId === null;
  const [cutout] = useState(() =>
    isNew ? createCutout(room, units) : findCutout(room, cutoutId),
  );
  const { leftMm, topMm } = measureCutoutPosition(room, cutout);
  const describeDistance = distanceMm => ({
    initialMm: isNew ? null : Math.max(0, distanceMm),
    minMm: 0,
    isOptional: true,
  });
  const form = useEditForm({
    projectId,
    plan,
    lengths: {
      widthMm: { initialMm: cutout.widthMm },
      depthMm: { initialMm: cutout.depthMm },
      leftMm: describeDistance(leftMm),
      topMm: describeDistance(topMm),
    },
    initialValues: { kind: cutout.kind, angle: toAngleText(cutout.angleRad) },
    rules: { angle: createNumberSchema({ max: 360 }) },
    listHiddenFields: ({ kind }) =>
      kind === 'circle' ? ['depthMm', 'angle'] : [],
    edit: (current, values) =>
      saveCutout(current, {
        roomId,
        cutout: applyValues(room, cutout, values),
      }),
    onSaved() {
      onClose();
      onSelect({ kind: 'cutout', roomId, cutoutId: cutout.id });
    },
  });

  function removeCutout() {
    onClose();
    onSelect({ kind: 'room', roomId });
    applyEdit(current => deleteCutout(current, { roomId, cutoutId }));
  }

  const isRectangle = form.values.kind === 'rectangle';
  const placeholder = isNew ? 'Centered' : 'Unchanged';
  return (
    <EditSheet
      title="Cut-out"
      subtitle="For an island, a column or a hearth"
      submitLabel={isNew ? 'Add cut-out' : 'Save'}
      deleteLabel="Delete cut-out"
      onDelete={isNew ? null : removeCutout}
      form={form}
      plan={plan}
      roomId={roomId}
      onClose={onClose}
    >
      <SegmentedControl
        label="Shape"
        options={KIND_OPTIONS}
        {...form.getChoiceProps('kind')}
      />
      {/* The key remounts the fields, so that Next follows them in order. */}
      <Fragment key={form.values.kind}>
        <FieldRow>
          <LengthField
            label={isRectangle ? 'Width' : 'Diameter'}
            {...form.getLengthProps('widthMm')}
          />
          {isRectangle && (
            <LengthField label="Depth" {...form.getLengthProps('depthMm')} />
          )}
        </FieldRow>
        <FieldRow>
          <LengthField
            label="From left"
            placeholder={placeholder}
            {...form.getLengthProps('leftMm')}
          />
          <LengthField
            label="From top"
            placeholder={placeholder}
            {...form.getLengthProps('topMm')}
          />
        </FieldRow>
      </Fragment>
      {isRectangle && (
        <TextField
          label="Rotation"
          suffix="°"
          isNumeric
          {...form.getTextProps('angle')}
        />
      )}
    </EditSheet>
  );
}
