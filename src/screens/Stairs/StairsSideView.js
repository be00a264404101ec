import { G, Path } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { formatCount } from '../../domain/estimate/formatEstimate';
import {
  formatDetailLength,
  formatLength,
} from '../../domain/units/formatLength';
import DrawingLabel from './DrawingLabel';

// A longer flight would make each step too small to read.
const MAX_DRAWN_STEP_COUNT = 20;
const MAX_SCALE = 0.16;

/** Draws the profile of the flight to scale, standing on the foot of `frame`. */
export default function StairsSideView({ stairs, units, frame }) {
  const { treadMm, riserMm, nosingMm } = stairs;
  const stepCount = Math.min(stairs.steps, MAX_DRAWN_STEP_COUNT);
  const landingMm = stairs.kind === 'landing' ? stairs.landingLengthMm : 0;
  const runMm = stepCount * treadMm + landingMm;
  const scale = Math.min(
    frame.width / (runMm + nosingMm),
    frame.height / (stepCount * riserMm),
    MAX_SCALE,
  );
  const [tread, riser, nosing] = [treadMm, riserMm, nosingMm].map(
    lengthMm => lengthMm * scale,
  );
  const right = frame.x + frame.width;
  const bottom = frame.y + frame.height;
  const left = right - runMm * scale;
  const profile = `M${left} ${bottom}${`v${-riser}h${-nosing}h${nosing + tread}`.repeat(stepCount)}H${right}`;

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
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {[
        ['Tread', treadMm],
        ['Riser', riserMm],
        ['Nosing', nosingMm],
      ].map(([label, lengthMm], index) => (
        <DrawingLabel key={label} x={frame.x} y={frame.y + 10 + index * 17}>
          {`${label} ${formatDetailLength(lengthMm, units)}`}
        </DrawingLabel>
      ))}
      <DrawingLabel x={right} y={bottom + 16} textAnchor="end">
        {`${formatCount(stairs.steps, 'step')}, rising ${formatLength(stairs.steps * riserMm, units)}`}
      </DrawingLabel>
    </G>
  );
}
