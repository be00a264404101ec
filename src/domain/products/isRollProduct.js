import { canBeRollType } from './productTypes';

/** Carpet and vinyl without a roll width are boxed: carpet tile, vinyl plank. */
export function isRollProduct(product) {
  return canBeRollType(product.type) && product.rollWidthMm > 0;
}
