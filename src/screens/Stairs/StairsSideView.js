import { G, Path } from 'react-native-svg';
import { colors } from '../../constants/theme';
import {
  formatDetailLength,
  formatLength,
} from '../../domain/units/formatLength';
import { formatCount } from '../../utils/formatCount';
import DrawingLabel from './DrawingLabel';

// A few large steps show tread, riser and nosing; the top view shows them all.
const MAX_DRAWN_STEP_COUNT = 5;
const MAX_SCALE = 0.14;
const LABEL_MARGIN_PX = 84;
const LABEL_GAP_PX = 7;
const LINE_HEIGHT_PX = 15;

/** Draws the profile of the steps to scale, standing on the foot of `frame`. */
export default function StairsSideView({ stairs, units, frame }) {
  const { steps, treadMm, riserMm, nosingMm } = stairs;
  const stepCount = Math.min(steps, MAX_DRAWN_STEP_COUNT);
  const runMm = (stepCount + (stairs.kind === 'landing' ? 1 : 0)) * treadMm;
  const scale = Math.min(
    (frame.width - LABEL_MARGIN_PX) / (runMm + nosingMm),
    frame.height / (stepCount * riserMm),
    MAX_SCALE,
  );
  const [tread, riser, nosing] = [treadMm, riserMm, nosingMm].map(
    lengthMm => lengthMm * scale,
  );
  const right = frame.x + frame.width;
  const bottom = frame.y + frame.height;
  const left = right - runMm * scale;
  const stepPath = `v${-riser}h${-nosing}h${nosing + tread}`;
  const profile = `M${left} ${bottom}${stepPath.repeat(stepCount)}H${right}`;

  const getLabelX = stepIndex =>
    left + stepIndex * tread - nosing - LABEL_GAP_PX;
  const treadIndex = Math.floor(stepCount / 2);
  const riserY = bottom - riser / 2 + 4;
  const treadY = Math.min(
    bottom - treadIndex * riser - LABEL_GAP_PX,
    riserY - LINE_HEIGHT_PX,
  );
  const nosingY = Math.min(
    bottom - stepCount * riser + 4,
    treadY - LINE_HEIGHT_PX,
  );
  const labels = [
    { name: 'Riser', lengthMm: riserMm, x: getLabelX(0), y: riserY },
    { name: 'Tread', lengthMm: treadMm, x: getLabelX(treadIndex), y: treadY },
    {
      name: 'Nosing',
      lengthMm: nosingMm,
      x: getLabelX(stepCount - 1),
      y: nosingY,
    },
  ];

  return (
    <G>
      <Path d={`${profile}V${bottom}Z`} fill={colors.tint} />
      <Path
        d={`M${frame.x} ${bottom}H${right}`}
        stroke={colors.border}
        strokeWidth={1.5}
      />
      <Path
        d={profile}
        fill="none"
        stroke={colors.action}
        strokeWidth={3.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {labels.map(({ name, lengthMm, x, y }) => (
        <DrawingLabel key={name} x={x} y={y} textAnchor="end">
          {`${name} ${formatDetailLength(lengthMm, units)}`}
        </DrawingLabel>
      ))}
      <DrawingLabel x={right} y={bottom + 16} textAnchor="end">
        {`${formatCount(steps, 'step')}, rising ${formatLength(steps * riserMm, units)}`}
      </DrawingLabel>
    </G>
  );
}
