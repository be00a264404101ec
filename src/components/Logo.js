import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../constants/theme';

// The same paths as the app icon: two walls and a dashed seam that form an S.
const WALLS_PATH =
  'M39 34H74V41H41V56.5H34V39Q34 34 39 34ZM69 74H34V67H67V51.5H74V69Q74 74 69 74Z';
const SEAM_PATH =
  'M43 51.5H49V56.5H43ZM51 51.5H57V56.5H51ZM59 51.5H65V56.5H59Z';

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
