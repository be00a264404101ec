import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../constants/theme';

// The same paths as the app icon: two walls and a dashed seam that form an S.
const WALLS_PATH =
  'M38 34H74V42H42V57H34V38Q34 34 38 34ZM70 74H34V66H66V51H74V70Q74 74 70 74Z';
const SEAM_PATH = 'M44.5 51H52.75V57H44.5ZM55.25 51H63.5V57H55.25Z';

/** The Seamline mark on a white tile, for use on the header gradient. */
export default function Logo({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="18 18 72 72">
      <Rect x={18} y={18} width={72} height={72} rx={18} fill={colors.card} />
      <Path d={WALLS_PATH} fill={colors.headerEnd} />
      <Path d={SEAM_PATH} fill={colors.warning} />
    </Svg>
  );
}
