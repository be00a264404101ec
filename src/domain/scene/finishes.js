// A finish is `{ color, pattern }`: what the surface shader needs to draw a
// material at true scale. `pattern` is [material, bond, lengthMm, widthMm].
import { sceneColors } from '../../constants/theme';
import { isRollProduct } from '../products/isRollProduct';
import { getUnitSize, hasPlankShape } from '../products/unitSize';

export const MATERIALS = {
  plain: 0,
  wall: 1,
  tile: 2,
  plank: 3,
  carpet: 4,
  sheet: 5,
  underlayer: 6,
};
export const BONDS = {
  straight: 0,
  halfOffset: 1,
  thirdOffset: 2,
  herringbone: 3,
};

const UNDERLAYER_COLORS = {
  carpet: sceneColors.pad,
  tile: sceneColors.board,
  vinyl: sceneColors.underlay,
  wood: sceneColors.underlay,
  laminate: sceneColors.underlay,
};

/** Converts `#RRGGBB` to three channels from 0 to 1. */
export function parseColor(hexColor) {
  return [1, 3, 5].map(
    index => parseInt(hexColor.slice(index, index + 2), 16) / 255,
  );
}

export function createFinish(
  hexColor,
  material = MATERIALS.plain,
  { bond = BONDS.straight, lengthMm = 0, widthMm = 0 } = {},
) {
  return {
    color: parseColor(hexColor),
    pattern: [material, bond, lengthMm, widthMm],
  };
}

function getBond(layoutPattern, isPlankShaped) {
  const offsetBond = isPlankShaped ? BONDS.thirdOffset : BONDS.halfOffset;
  return {
    straight: BONDS.straight,
    offset: offsetBond,
    diagonal: isPlankShaped ? offsetBond : BONDS.straight,
    herringbone: BONDS.herringbone,
  }[layoutPattern];
}

/** Returns the finish of a floor or stairs; `product` may be null. */
export function getFloorFinish(product, layoutPattern = 'straight') {
  if (!product) {
    return createFinish(sceneColors.bareFloor, MATERIALS.sheet);
  }
  if (isRollProduct(product)) {
    const material =
      product.type === 'carpet' ? MATERIALS.carpet : MATERIALS.sheet;
    const lengthMm = product.repeatMm ?? 0;
    return createFinish(product.color, material, {
      lengthMm,
      widthMm: product.repeatWidthMm ?? lengthMm,
    });
  }
  const size = getUnitSize(product);
  const material = product.type === 'tile' ? MATERIALS.tile : MATERIALS.plank;
  return createFinish(product.color, material, {
    ...size,
    bond: getBond(layoutPattern, hasPlankShape(size)),
  });
}

/** Wall tile lies lengthwise: square tile in a grid, other tile in running bond. */
export function getWallTileLayout(product) {
  const size = getUnitSize(product);
  return {
    ...size,
    bond: size.lengthMm === size.widthMm ? BONDS.straight : BONDS.halfOffset,
  };
}

export function getWallTileFinish(product) {
  return createFinish(
    product.color,
    MATERIALS.tile,
    getWallTileLayout(product),
  );
}

/** Returns the `{ name, color }` of what lies beneath `product`. */
export function describeUnderlayer(product) {
  return product?.underlayer
    ? { name: product.underlayer.name, color: UNDERLAYER_COLORS[product.type] }
    : { name: 'No underlayer', color: sceneColors.subfloor };
}

export function getUnderlayerFinish(product) {
  return createFinish(describeUnderlayer(product).color, MATERIALS.underlayer);
}
