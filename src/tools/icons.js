// Icons that lucide lacks, drawn on its 24-point grid.
import Svg, { Path } from 'react-native-svg';

const createIcon = pathData =>
  function PathIcon({ size, color }) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={pathData}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };

export const LShapeIcon = createIcon(
  'M5 3h14a2 2 0 0 1 2 2v5a2 2 0 0 1-2 2h-7v7a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2z',
);
export const StairsIcon = createIcon('M3 21v-5h5v-5h5V6h5V3h3v18z');
export const AlcoveIcon = createIcon('M2 17h5V7h10v10h5');
