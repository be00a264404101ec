import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { colors, planColors, tones } from '../../constants/theme';

/** A laser meter aimed at a wall. The beam shows while `isActive`. */
export default function MeterIllustration({ isActive }) {
  return (
    <Svg aria-hidden width={240} height={96} viewBox="0 0 240 96">
      <Rect width={240} height={96} rx={20} fill={colors.tint} />
      <Rect
        x={212}
        y={14}
        width={8}
        height={68}
        rx={2}
        fill={planColors.wall}
      />
      <Path
        d="M24 76h188M24 71v10"
        stroke={colors.borderStrong}
        strokeWidth={1.5}
      />
      <Line
        x1={112}
        y1={42}
        x2={212}
        y2={42}
        stroke={isActive ? colors.danger : colors.borderStrong}
        strokeWidth={2}
        strokeDasharray={isActive ? undefined : '2 6'}
        strokeLinecap="round"
      />
      {isActive && (
        <>
          <Circle cx={212} cy={42} r={10} fill={colors.danger} opacity={0.2} />
          <Circle cx={212} cy={42} r={4} fill={colors.danger} />
        </>
      )}
      <Rect
        x={104}
        y={35}
        width={9}
        height={14}
        rx={3}
        fill={planColors.wall}
      />
      <Rect
        x={24}
        y={21}
        width={84}
        height={42}
        rx={10}
        fill={colors.headerEnd}
      />
      <Rect
        x={68}
        y={28}
        width={32}
        height={28}
        rx={4}
        fill={tones.teal.background}
      />
      <Path
        d="M75 36h12M75 42h18M75 48h8"
        stroke={tones.teal.foreground}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Circle cx={54} cy={42} r={7} fill={colors.card} />
      <Circle cx={54} cy={42} r={3} fill={colors.danger} />
      <Path
        d="M34 34h5M34 42h5M34 50h5"
        stroke={colors.card}
        strokeOpacity={0.6}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
