import { splitWall } from '../../../domain/plan/divideWall';
import { findWall } from '../../../domain/plan/walls';
import { useUnits } from '../../../hooks/useUnits';
import { describeWall } from './describeWall';
import EditSheet from './EditSheet';
import OffsetField, { createOffsetMark, resolveOffset } from './OffsetField';
import { useEditForm } from './useEditForm';
import { useInitialPlan } from './useInitialPlan';

export default function SplitSheet({ projectId, selection, onClose }) {
  const units = useUnits();
  const plan = useInitialPlan(projectId);
  const { roomId, wallId } = selection;
  const segment = findWall(plan, wallId);
  const form = useEditForm({
    projectId,
    plan,
    lengths: { offsetMm: { initialMm: segment.chordMm / 2 } },
    initialValues: { isFromRight: false },
    edit: (current, values) =>
      splitWall(current, { wallId, offsetMm: resolveOffset(segment, values) }),
    onSaved: onClose,
  });
  return (
    <EditSheet
      title="Split wall"
      subtitle={describeWall(segment, units)}
      submitLabel="Split wall"
      form={form}
      plan={plan}
      roomId={roomId}
      marks={[createOffsetMark(segment, form.values)]}
      onClose={onClose}
    >
      <OffsetField form={form} />
    </EditSheet>
  );
}
