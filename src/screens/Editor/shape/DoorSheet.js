import { useState } from 'react';
import FieldRow from '../../../components/FieldRow';
import LengthField from '../../../components/LengthField';
import SegmentedControl from '../../../components/SegmentedControl';
import {
  createDoor,
  deleteDoor,
  saveDoor,
} from '../../../domain/plan/doorEdits';
import { findDoor } from '../../../domain/plan/doorGeometry';
import { resolveWallSpan } from '../../../domain/plan/resolveWallSpan';
import { findWall } from '../../../domain/plan/walls';
import { usePlanEditor } from '../../../hooks/usePlanEditor';
import { useUnits } from '../../../hooks/useUnits';
import { describeWall } from './describeWall';
import EditSheet from './EditSheet';
import OffsetField, { createOffsetMark } from './OffsetField';
import { useEditForm } from './useEditForm';
import { useInitialPlan } from './useInitialPlan';

// The minimum refuses meters or feet that were typed without their unit.
const SIZE_OPTIONS = { lengthKind: 'detail', minMm: 300 };
const MAX_DEPTH_MM = 1000;
const KIND_OPTIONS = [
  { value: 'door', label: 'Door' },
  { value: 'opening', label: 'Opening' },
];
const HINGE_OPTIONS = [
  { value: 'start', label: 'Hinge left' },
  { value: 'end', label: 'Hinge right' },
];
const SWING_OPTIONS = [
  { value: 'in', label: 'Opens in' },
  { value: 'out', label: 'Opens out' },
];

/** Adds a door to the selected wall, or edits the selected door. */
export default function DoorSheet({ projectId, selection, onSelect, onClose }) {
  const units = useUnits();
  const plan = useInitialPlan(projectId);
  const { applyEdit } = usePlanEditor(projectId);
  const [isNew] = useState(selection.kind === 'wall');
  const [door] = useState(() =>
    isNew
      ? createDoor(plan, { wallId: selection.wallId, units })
      : findDoor(plan, selection.doorId),
  );
  const segment = findWall(plan, door.wallId);
  const centerMm = door.offsetMm + door.widthMm / 2;
  const resolveSpan = values =>
    resolveWallSpan(segment, { ...values, centerMm });
  const form = useEditForm({
    projectId,
    plan,
    lengths: {
      offsetMm: {
        initialMm: isNew ? null : door.offsetMm,
        minMm: 0,
        isOptional: true,
      },
      widthMm: { initialMm: door.widthMm, ...SIZE_OPTIONS },
      heightMm: { initialMm: door.heightMm, ...SIZE_OPTIONS },
      depthMm: {
        initialMm: door.depthMm,
        lengthKind: 'detail',
        minMm: 0,
        maxMm: MAX_DEPTH_MM,
      },
    },
    initialValues: {
      kind: door.kind,
      hinge: door.hinge,
      swing: door.swing,
      isFromEnd: false,
    },
    edit(current, values) {
      const { isFromEnd, ...changes } = values;
      return saveDoor(current, {
        door: { ...door, ...changes, ...resolveSpan(values) },
      });
    },
    onSaved: onClose,
  });

  function removeDoor() {
    onClose();
    onSelect(null);
    applyEdit(current => deleteDoor(current, { doorId: door.id }));
  }

  const { kind } = form.values;
  const { adjoiningWallId } = findDoor(form.previewPlan ?? plan, door.id) ?? {};
  const adjoiningRoom = findWall(plan, adjoiningWallId)?.room;
  return (
    <EditSheet
      title={kind === 'door' ? 'Door' : 'Opening'}
      subtitle={
        adjoiningRoom
          ? `Joins ${segment.room.name} and ${adjoiningRoom.name}`
          : describeWall(segment, units)
      }
      submitLabel={isNew ? `Add ${kind}` : 'Save'}
      deleteLabel={`Delete ${door.kind}`}
      onDelete={isNew ? null : removeDoor}
      form={form}
      plan={plan}
      roomId={segment.room.id}
      marks={[
        createOffsetMark(
          segment,
          resolveSpan(form.values),
          form.values.isFromEnd,
        ),
      ]}
      onClose={onClose}
    >
      <SegmentedControl
        label="Kind"
        options={KIND_OPTIONS}
        {...form.getChoiceProps('kind')}
      />
      <OffsetField form={form} />
      <FieldRow>
        <LengthField label="Width" {...form.getLengthProps('widthMm')} />
        <LengthField label="Height" {...form.getLengthProps('heightMm')} />
      </FieldRow>
      <LengthField
        label="Wall thickness"
        hint="Flooring runs to the middle of the doorway"
        {...form.getLengthProps('depthMm')}
      />
      {kind === 'door' && (
        <FieldRow>
          <SegmentedControl
            label="Hinge"
            options={HINGE_OPTIONS}
            {...form.getChoiceProps('hinge')}
          />
          <SegmentedControl
            label="Swing"
            options={SWING_OPTIONS}
            {...form.getChoiceProps('swing')}
          />
        </FieldRow>
      )}
    </EditSheet>
  );
}
