import { splitWall } from '../../../domain/plan/divideWall';
import { resolveWallSpan } from '../../../domain/plan/resolveWallSpan';
import { findWall } from '../../../domain/plan/walls';
import { useUnits } from '../../../hooks/useUnits';
import { describeWall } from './describeWall';
import EditSheet from './EditSheet';
import OffsetField, { createOffsetMark } from './OffsetField';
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
    lengths: { offsetMm: { initialMm: null, isOptional: true } },
    initialValues: { isFromEnd: false },
    edit: (current, values) =>
      splitWall(current, { wallId, ...resolveWallSpan(segment, values) }),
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
      marks={[
        createOffsetMark(
          segment,
          resolveWallSpan(segment, form.values),
          form.values.isFromEnd,
        ),
      ]}
      onClose={onClose}
    >
      <OffsetField form={form} />
    </EditSheet>
  );
}
