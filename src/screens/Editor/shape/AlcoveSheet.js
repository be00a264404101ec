import FieldRow from '../../../components/FieldRow';
import LengthField from '../../../components/LengthField';
import SegmentedControl from '../../../components/SegmentedControl';
import { pushWallSection } from '../../../domain/plan/divideWall';
import { resolveWallSpan } from '../../../domain/plan/resolveWallSpan';
import { findWall } from '../../../domain/plan/walls';
import { useUnits } from '../../../hooks/useUnits';
import { describeWall } from './describeWall';
import EditSheet from './EditSheet';
import OffsetField, { createOffsetMark } from './OffsetField';
import { useEditForm } from './useEditForm';
import { useInitialPlan } from './useInitialPlan';

const DEFAULT_DEPTH_MM = { metric: 600, imperial: 609.6 };
const KIND_OPTIONS = [
  { value: 'alcove', label: 'Alcove or closet' },
  { value: 'bay', label: 'Bay window' },
  { value: 'chimney', label: 'Chimney breast' },
];

/** Pushes part of a wall out of the room or into it. */
export default function AlcoveSheet({
  projectId,
  selection,
  onSelect,
  onClose,
}) {
  const units = useUnits();
  const plan = useInitialPlan(projectId);
  const { roomId, wallId } = selection;
  const segment = findWall(plan, wallId);
  const form = useEditForm({
    projectId,
    plan,
    lengths: {
      offsetMm: { initialMm: null, minMm: 0, isOptional: true },
      widthMm: { initialMm: segment.chordMm / 2 },
      depthMm: { initialMm: DEFAULT_DEPTH_MM[units] },
      frontWidthMm: { initialMm: segment.chordMm / 4 },
    },
    initialValues: { kind: 'alcove', isFromEnd: false },
    listHiddenFields: ({ kind }) => (kind === 'bay' ? [] : ['frontWidthMm']),
    edit: (current, values) =>
      pushWallSection(current, {
        wallId,
        ...resolveWallSpan(segment, values),
        depthMm: values.kind === 'chimney' ? -values.depthMm : values.depthMm,
        ...(values.kind === 'bay' && { frontWidthMm: values.frontWidthMm }),
      }),
    onSaved() {
      onClose();
      onSelect({ kind: 'room', roomId });
    },
  });
  return (
    <EditSheet
      title="Push out or in"
      subtitle={describeWall(segment, units)}
      submitLabel="Add to wall"
      form={form}
      plan={plan}
      roomId={roomId}
      marks={[
        createOffsetMark(
          segment,
          resolveWallSpan(segment, form.values),
          form.values.isFromEnd,
        ),
      ]}
      onClose={onClose}
    >
      <SegmentedControl
        label="Shape"
        options={KIND_OPTIONS}
        {...form.getChoiceProps('kind')}
      />
      <OffsetField form={form} />
      <FieldRow>
        <LengthField label="Width" {...form.getLengthProps('widthMm')} />
        <LengthField label="Depth" {...form.getLengthProps('depthMm')} />
      </FieldRow>
      {form.values.kind === 'bay' && (
        <LengthField
          label="Width at the window"
          {...form.getLengthProps('frontWidthMm')}
        />
      )}
    </EditSheet>
  );
}
