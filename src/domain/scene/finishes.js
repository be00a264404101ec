// A finish is `{ color, pattern }`: what the surface shader needs to draw a
// material at true scale. `pattern` is [material, bond, lengthMm, widthMm].
import { sceneColors } from '../../constants/theme';
import { isRollProduct } from '../products/isRollProduct';
import { getUnitSize, hasPlankShape } from '../products/unitSize';
import { getWallTileLayout } from '../wallStack/getWallTileLayout';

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

/** Converts `#RRGGBB` or `#RGB` to three channels from 0 to 1, ignoring any alpha. */
export function parseColor(hexColor) {
  const digits = hexColor.slice(1);
  const longDigits = digits.length < 6 ? digits.replace(/./g, '$&$&') : digits;
  return [0, 2, 4].map(
    index => parseInt(longDigits.slice(index, index + 2), 16) / 255,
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

export function getWallTileFinish(product) {
  const { isRunningBond, ...size } = getWallTileLayout(product);
  return createFinish(product.color, MATERIALS.tile, {
    ...size,
    bond: isRunningBond ? BONDS.halfOffset : BONDS.straight,
  });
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
