import { getUnitSize } from '../products/unitSize';

/** Wall tile lies lengthwise: square tile in a grid, other tile in running bond. */
export function getWallTileLayout(product) {
  const size = getUnitSize(product);
  return { ...size, isRunningBond: size.lengthMm !== size.widthMm };
}
