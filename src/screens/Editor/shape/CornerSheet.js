import { useState } from 'react';
import LengthField from '../../../components/LengthField';
import SegmentedControl from '../../../components/SegmentedControl';
import TextField from '../../../components/TextField';
import { getCyclicItem } from '../../../domain/geometry/polygon';
import { computeDistance } from '../../../domain/geometry/vector';
import {
  deleteCorner,
  setCornerAngle,
  setCornerDiagonal,
} from '../../../domain/plan/cornerEdits';
import {
  computeCornerAngle,
  findRoom,
  listWallSegments,
} from '../../../domain/plan/walls';
import { createNumberSchema } from '../../../domain/units/numberSchema';
import { usePlanEditor } from '../../../hooks/usePlanEditor';
import {
  ANGLE_METHOD_OPTIONS,
  resolveAngleText,
  toAngleText,
} from './angleText';
import EditSheet from './EditSheet';
import { useEditForm } from './useEditForm';
import { useInitialPlan } from './useInitialPlan';

/** Returns the line between the two corners next to `vertexIndex`. */
function getDiagonal({ vertices }, vertexIndex) {
  return {
    start: getCyclicItem(vertices, vertexIndex - 1),
    end: getCyclicItem(vertices, vertexIndex + 1),
  };
}

function createAngleMark(room, vertexIndex) {
  const segment = listWallSegments(room)[vertexIndex];
  const text = `${toAngleText(computeCornerAngle(segment))}°`;
  return { start: segment.start, end: segment.start, text };
}

export default function CornerSheet({
  projectId,
  selection,
  onSelect,
  onClose,
}) {
  const plan = useInitialPlan(projectId);
  const { applyEdit } = usePlanEditor(projectId);
  const [{ roomId, vertexIndex }] = useState(selection);
  const room = findRoom(plan, roomId);
  const angleRad = computeCornerAngle(listWallSegments(room)[vertexIndex]);
  const { start, end } = getDiagonal(room, vertexIndex);
  const form = useEditForm({
    projectId,
    plan,
    lengths: { diagonalMm: { initialMm: computeDistance(start, end) } },
    initialValues: { method: 'angle', angle: toAngleText(angleRad) },
    rules: { angle: createNumberSchema({ min: 1, max: 359 }) },
    listHiddenFields: ({ method }) => [
      method === 'angle' ? 'diagonalMm' : 'angle',
    ],
    edit: (current, { method, angle, diagonalMm }) =>
      method === 'angle'
        ? setCornerAngle(current, {
            roomId,
            vertexIndex,
            angleRad: resolveAngleText(angle, angleRad),
          })
        : setCornerDiagonal(current, { roomId, vertexIndex, diagonalMm }),
    onSaved: onClose,
  });

  function removeCorner() {
    const result = applyEdit(current =>
      deleteCorner(current, { roomId, vertexIndex }),
    );
    if (result.plan) {
      onClose();
      onSelect({ kind: 'room', roomId });
    }
  }

  const previewRoom = findRoom(form.previewPlan ?? plan, roomId);
  const isByAngle = form.values.method === 'angle';
  const diagonalMarks = isByAngle
    ? []
    : [{ ...getDiagonal(previewRoom, vertexIndex), isDashed: true }];
  return (
    <EditSheet
      title="Corner"
      subtitle={room.name}
      deleteLabel="Delete corner"
      onDelete={removeCorner}
      form={form}
      plan={plan}
      roomId={roomId}
      marks={[...diagonalMarks, createAngleMark(previewRoom, vertexIndex)]}
      onClose={onClose}
    >
      <SegmentedControl
        label="Set the corner"
        options={ANGLE_METHOD_OPTIONS}
        {...form.getChoiceProps('method')}
      />
      {isByAngle ? (
        <TextField
          label="Inside angle"
          hint="A square corner is 90°, or 270° if it juts into the room"
          suffix="°"
          isNumeric
          onSubmitEditing={form.formik.submitForm}
          {...form.getTextProps('angle')}
        />
      ) : (
        <LengthField
          label="Diagonal"
          hint="Between the far ends of the corner's two walls"
          {...form.getLengthProps('diagonalMm')}
        />
      )}
    </EditSheet>
  );
}
