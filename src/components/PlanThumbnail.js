import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, floorColors, planColors, radii } from '../constants/theme';
import { THUMBNAIL_SIZE } from '../domain/drawing/buildThumbnail';

const MARGIN = 30;
const VIEW_BOX_SIZE = THUMBNAIL_SIZE + 2 * MARGIN;
const WALL_WIDTH_PX = 1.25;

/** Draws the result of `buildThumbnail` in a square tile of `size` points. */
function PlanThumbnail({ thumbnail, size = 80, style }) {
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size }, style]}
    >
      {thumbnail.length === 0 ? (
        <SquareDashed size={size * 0.36} color={colors.disabled} />
      ) : (
        <Svg
          width="100%"
          height="100%"
          viewBox={`${-MARGIN} ${-MARGIN} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
        >
          {thumbnail.map(({ productType, path }) => (
            <Path
              key={productType}
              d={path}
              fill={floorColors[productType].fill}
              stroke={planColors.wall}
              strokeWidth={(WALL_WIDTH_PX * VIEW_BOX_SIZE) / size}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

export default memo(PlanThumbnail);

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: planColors.canvas,
    borderColor: colors.border,
    borderRadius: radii.field,
    borderWidth: 1,
  },
});
