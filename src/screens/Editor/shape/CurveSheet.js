import LengthField from '../../../components/LengthField';
import SegmentedControl from '../../../components/SegmentedControl';
import {
  computeDistance,
  computeMidpoint,
  offsetPoint,
} from '../../../domain/geometry/vector';
import { setWallCurve } from '../../../domain/plan/wallEdits';
import { findWall } from '../../../domain/plan/walls';
import { formatLength } from '../../../domain/units/formatLength';
import { useUnits } from '../../../hooks/useUnits';
import { describeWall } from './describeWall';
import EditSheet from './EditSheet';
import { useEditForm } from './useEditForm';
import { useInitialPlan } from './useInitialPlan';

const DEFAULT_RISE_RATIO = 1 / 6;
const BULGE_OPTIONS = [
  { value: 1, label: 'Outward' },
  { value: -1, label: 'Inward' },
  { value: 0, label: 'Straight' },
];

function getSignedRise({ bulgeSign, riseMm }) {
  return bulgeSign === 0 ? 0 : bulgeSign * riseMm;
}

export default function CurveSheet({ projectId, selection, onClose }) {
  const units = useUnits();
  const plan = useInitialPlan(projectId);
  const { roomId, wallId } = selection;
  const segment = findWall(plan, wallId);
  const { wall, chordMm, start, end, outwardNormal } = segment;
  const form = useEditForm({
    projectId,
    plan,
    lengths: {
      riseMm: {
        initialMm: Math.abs(wall.arcRiseMm) || chordMm * DEFAULT_RISE_RATIO,
      },
    },
    initialValues: { bulgeSign: Math.sign(wall.arcRiseMm) || 1 },
    listHiddenFields: ({ bulgeSign }) => (bulgeSign === 0 ? ['riseMm'] : []),
    edit: (current, values) =>
      setWallCurve(current, { wallId, riseMm: getSignedRise(values) }),
    onSaved: onClose,
  });
  const middle = computeMidpoint(start, end);
  const apex = offsetPoint(middle, outwardNormal, getSignedRise(form.values));
  const riseText = formatLength(computeDistance(middle, apex), units);
  return (
    <EditSheet
      title="Curved wall"
      subtitle={describeWall(segment, units)}
      form={form}
      plan={plan}
      roomId={roomId}
      marks={[
        { start, end, isDashed: true, text: '' },
        { start: middle, end: apex, isDashed: true, text: '' },
        { start: apex, end: apex, outwardNormal, text: riseText },
      ]}
      onClose={onClose}
    >
      <SegmentedControl
        label="Curve"
        options={BULGE_OPTIONS}
        {...form.getChoiceProps('bulgeSign')}
      />
      {form.values.bulgeSign !== 0 && (
        <LengthField
          label="Rise"
          hint={`From the middle of the straight line to the wall. ${formatLength(chordMm / 2, units)} is a half circle.`}
          {...form.getLengthProps('riseMm')}
        />
      )}
    </EditSheet>
  );
}
