import { G, Path, Rect } from 'react-native-svg';
import { colors, floorColors, planColors, tones } from '../../constants/theme';
import { computeBounds } from '../../domain/geometry/bounds';
import {
  getStairsFootprint,
  getStairsWalkLine,
  listStairsTreadLines,
} from '../../domain/stairs/getStairsFootprint';
import { formatDetailLength } from '../../domain/units/formatLength';
import DrawingLabel from './DrawingLabel';

const MAX_SCALE = 0.06;
const OPEN_SIDE_GAP_PX = 4;

/** Draws the flight from above, with winders shaded and open sides dashed. */
export default function StairsTopView({ stairs, units, frame }) {
  const upright = { ...stairs, position: { x: 0, y: 0 }, angleRad: 0 };
  const footprint = getStairsFootprint(upright);
  const { maxX, maxY } = computeBounds(footprint);
  const scale = Math.min(frame.width / maxX, frame.height / maxY, MAX_SCALE);
  const left = frame.x + (frame.width - maxX * scale) / 2;
  const bottom = frame.y + frame.height;
  const width = stairs.widthMm * scale;
  const tread = stairs.treadMm * scale;
  const flightTop = bottom - stairs.steps * tread;
  const toCoordinates = ({ x, y }) =>
    `${left + x * scale} ${bottom - (maxY - y) * scale}`;
  const toLinePath = ({ start, end }) =>
    `M${toCoordinates(start)}L${toCoordinates(end)}`;
  const outline = `M${footprint.map(toCoordinates).join('L')}Z`;
  const openSideXs = [
    left - OPEN_SIDE_GAP_PX,
    left + width + OPEN_SIDE_GAP_PX,
  ].slice(0, stairs.openSideCount);

  return (
    <G>
      <Path d={outline} fill={floorColors.carpet.fill} />
      <Rect
        x={left}
        y={flightTop}
        width={width}
        height={stairs.winderCount * tread}
        fill={tones.amber.background}
      />
      <Path
        d={listStairsTreadLines(upright).map(toLinePath).join('')}
        stroke={planColors.dimension}
        strokeWidth={0.6}
      />
      <Path
        d={outline}
        fill="none"
        stroke={planColors.wall}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path
        d={`${toLinePath(getStairsWalkLine(upright))}m-4 5l4 -5l4 5`}
        fill="none"
        stroke={colors.action}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {openSideXs.map(x => (
        <Path
          key={x}
          d={`M${x} ${flightTop}V${bottom}`}
          stroke={colors.action}
          strokeWidth={1.5}
          strokeDasharray="3 3"
        />
      ))}
      <DrawingLabel
        x={frame.x + frame.width / 2}
        y={bottom + 16}
        textAnchor="middle"
      >
        {`${formatDetailLength(stairs.widthMm, units)} wide`}
      </DrawingLabel>
    </G>
  );
}
