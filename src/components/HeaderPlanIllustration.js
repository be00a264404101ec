import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { colors, floorColors } from '../constants/theme';

const WALLS_PATH =
  'M20 30H300V122H262M238 122H208V158H20V30M140 30V82M140 106V158M208 30V50M208 72V122';
const DOOR_SWINGS_PATH =
  'M140 106H116A24 24 0 0 1 140 82M208 72H230A22 22 0 0 0 208 50M262 122V98A24 24 0 0 0 238 122';
const PLANKS_PATH =
  'M151 30V158M162.5 30V158M174 30V158M185.5 30V158M197 30V158M140 62H151M140 128H151M151 96H162.5M162.5 52H174M162.5 120H174M174 84H185.5M174 142H185.5M185.5 44H197M185.5 108H197M197 78H208M197 136H208';
const TILES_PATH =
  'M231 30V122M254 30V122M277 30V122M208 53H300M208 76H300M208 99H300';
const DIMENSIONS_PATH =
  'M20 8V20M140 8V20M20 14H54M106 14H140M208 8V20M300 8V20M208 14H228M280 14H300';
const LABEL_PROPS = {
  fill: colors.onHeader,
  fontFamily: 'System, sans-serif',
  fontSize: 11,
  fontWeight: '700',
  textAnchor: 'middle',
};

/** A small measured plan in carpet, planks and tile, drawn for the gradient. */
export default function HeaderPlanIllustration({ style }) {
  return (
    <Svg aria-hidden viewBox="16 4 288 158" style={style}>
      <G fill={colors.onHeader}>
        <Rect x={20} y={30} width={120} height={128} opacity={0.2} />
        <Rect x={140} y={30} width={68} height={128} opacity={0.08} />
        <Rect x={208} y={30} width={92} height={92} opacity={0.14} />
      </G>
      <G fill="none" stroke={colors.onHeader}>
        <Path d={PLANKS_PATH} strokeOpacity={0.25} />
        <Path d={TILES_PATH} strokeOpacity={0.25} />
        <Path d={DOOR_SWINGS_PATH} strokeOpacity={0.8} />
        <Path d={DIMENSIONS_PATH} strokeOpacity={0.6} />
        <Path d={WALLS_PATH} strokeWidth={3.5} strokeLinecap="square" />
      </G>
      <Path
        d="M92 35V154"
        stroke={floorColors.wood.line}
        strokeWidth={2.5}
        strokeDasharray="7 5.4"
      />
      <Text x={80} y={18} {...LABEL_PROPS}>
        20′ 0″
      </Text>
      <Text x={254} y={18} {...LABEL_PROPS}>
        15′ 4″
      </Text>
    </Svg>
  );
}
