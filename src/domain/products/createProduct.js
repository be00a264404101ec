import { productColors } from '../../constants/theme';
import { createId } from '../../utils/createId';

export const DEFAULT_PRODUCT_COLORS = {
  carpet: productColors.sand,
  vinyl: productColors.ash,
  tile: productColors.ivory,
  wood: productColors.oak,
  laminate: productColors.honey,
};

/** Creates a product record. `fields` needs at least `name` and `type`. */
export function createProduct(fields) {
  return {
    id: createId(),
    color: DEFAULT_PRODUCT_COLORS[fields.type],
    rollWidthMm: null,
    unitLenMm: null,
    unitWidMm: null,
    unitsPerBox: null,
    boxCoverageMm2: null,
    repeatMm: null,
    repeatWidthMm: null,
    patternMatch: 'straight',
    wastePct: 0,
    underlayer: null,
    pricing: null,
    rollOptions: null,
    ...fields,
  };
}
