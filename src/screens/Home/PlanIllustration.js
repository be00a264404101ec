import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, floorColors, planColors } from '../../constants/theme';

const GRID_PATH = [
  ...Array.from({ length: 11 }, (_, index) => `M${20 + index * 20} 4V192`),
  ...Array.from({ length: 9 }, (_, index) => `M4 ${18 + index * 20}H236`),
].join('');

/** A small floor plan with a seam, a door and a wall being measured. */
export default function PlanIllustration({ width }) {
  const { carpet, tile, wood } = floorColors;
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 196) / 240} viewBox="0 0 240 196">
        <Rect
          x={1}
          y={1}
          width={238}
          height={194}
          rx={20}
          fill={colors.card}
          stroke={colors.border}
        />
        <Path d={GRID_PATH} stroke={colors.divider} />
        <Path d="M40 48H140V158H108L98 172H66L56 158H40Z" fill={carpet.fill} />
        <Path d="M140 48H200V98H140Z" fill={tile.fill} />
        <Path
          d="M155 48V98M170 48V98M185 48V98M140 65H200M140 82H200"
          stroke={tile.line}
        />
        <Path d="M140 98H200V158H140Z" fill={wood.fill} />
        <Path
          d="M140 110H200M140 122H200M140 134H200M140 146H200M176 98V110M160 110V122M186 122V134M168 134V146M180 146V158"
          stroke={wood.line}
        />
        <Path
          d="M108 50V156"
          stroke={planColors.seam}
          strokeWidth={1.5}
          strokeDasharray="5 4"
        />
        <Path
          d="M72 122V84M66 91L72 84L78 91"
          fill="none"
          stroke={planColors.dimension}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        <Path
          d="M140 140H118A22 22 0 0 1 140 118"
          fill="none"
          stroke={planColors.dimension}
        />
        <Path
          d="M40 48H200V158H108L98 172H66L56 158H40ZM140 48V118M140 140V158M140 98H200"
          fill="none"
          stroke={planColors.wall}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <G stroke={planColors.dimension} strokeLinecap="round">
          <Path d="M40 30H140M40 25V35M140 25V35M218 48V158M213 48H223M213 158H223" />
        </G>
        <Path d="M40 48H140" stroke={colors.selection} strokeWidth={5} />
        <G fill={colors.card} stroke={colors.selection} strokeWidth={2.5}>
          <Circle cx={40} cy={48} r={5.5} />
          <Circle cx={140} cy={48} r={5.5} />
        </G>
      </Svg>
    </View>
  );
}
