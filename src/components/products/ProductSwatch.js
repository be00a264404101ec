import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { isRollProduct } from '../../domain/products/isRollProduct';
import IconTile from '../IconTile';

// Each path is drawn in a 40 × 40 box.
const TEXTURE_PATHS = {
  pile: [5, 11, 17, 23, 29, 35]
    .flatMap((y, row) =>
      [0, 1, 2, 3, 4, 5].map(
        column => `M${3 + column * 7 + (row % 2) * 3.5} ${y}l1 -1.6`,
      ),
    )
    .join(''),
  trellis: 'M0 20L20 0L40 20L20 40ZM0 0L40 40M40 0L0 40',
  sheet: 'M0 12Q12 6 22 12T40 10M0 22Q12 16 22 22T40 20M0 32Q12 26 22 32T40 30',
  tile: 'M0 20H40M20 0V40',
  brick: 'M0 13H40M0 27H40M20 0V13M8 13V27M32 13V27M20 27V40',
  plank: 'M0 10H40M0 20H40M0 30H40M26 0V10M10 10V20M31 20V30M17 30V40',
};

function getTexturePath(product) {
  const { type, repeatMm, unitLenMm, unitWidMm } = product;
  if (isRollProduct(product)) {
    const plainTexture = type === 'carpet' ? 'pile' : 'sheet';
    return TEXTURE_PATHS[repeatMm ? 'trellis' : plainTexture];
  }
  if (type === 'tile' || type === 'carpet') {
    return TEXTURE_PATHS[unitLenMm === unitWidMm ? 'tile' : 'brick'];
  }
  return TEXTURE_PATHS.plank;
}

/** A sample of the product in its color and texture; an outline for null. */
function ProductSwatch({ product, size = 40 }) {
  if (!product) {
    return <IconTile icon={SquareDashed} tone="grey" size={size} />;
  }
  const path = getTexturePath(product);
  const shape = { width: size, height: size, borderRadius: size * 0.26 };
  return (
    <View
      aria-hidden
      style={[styles.swatch, shape, { backgroundColor: product.color }]}
    >
      <Svg width={size} height={size} viewBox="0 0 40 40">
        <Path
          d={path}
          transform="translate(0.8 0.8)"
          fill="none"
          stroke={colors.card}
          strokeOpacity={0.35}
          strokeLinecap="round"
        />
        <Path
          d={path}
          fill="none"
          stroke={colors.scrim}
          strokeOpacity={0.24}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

export default memo(ProductSwatch);

const styles = StyleSheet.create({
  swatch: { overflow: 'hidden' },
});
