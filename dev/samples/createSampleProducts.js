import { productColors } from '../../src/constants/theme';
import { createProduct } from '../../src/domain/products/createProduct';
import {
  MM2_PER_SQUARE_FOOT,
  MM_PER_FOOT,
  MM_PER_INCH,
} from '../../src/domain/units/conversions';

export const SAMPLE_SETTINGS = { currency: 'USD', taxPct: 0 };

const createUnitSize = (lengthInches, widthInches, unitsPerBox) => ({
  unitLenMm: lengthInches * MM_PER_INCH,
  unitWidMm: widthInches * MM_PER_INCH,
  unitsPerBox,
  wastePct: 10,
});

const createUnderlayer = (name, squareFeet) => ({
  name,
  coverageMm2: squareFeet * MM2_PER_SQUARE_FOOT,
});

const createPricing = (materialMinor, laborMinor, otherPrices) => ({
  currency: SAMPLE_SETTINGS.currency,
  material: { amountMinor: materialMinor, unit: 'ft2' },
  labor: { amountMinor: laborMinor, unit: 'ft2' },
  stepLaborMinor: null,
  underlayerMinor: null,
  ...otherPrices,
});

/** Returns `{ carpet, floorTile, wood, wallTile, accentTile }`, all priced. */
export function createSampleProducts() {
  const backerBoard = createUnderlayer('Backer board', 15);
  return {
    carpet: createProduct({
      name: 'Trellis loop carpet',
      type: 'carpet',
      color: productColors.denim,
      rollWidthMm: 12 * MM_PER_FOOT,
      repeatMm: 18 * MM_PER_INCH,
      underlayer: createUnderlayer('Carpet pad', 270),
      pricing: createPricing(329, 85, {
        stepLaborMinor: 1200,
        underlayerMinor: 14900,
      }),
    }),
    floorTile: createProduct({
      name: 'Porcelain tile',
      type: 'tile',
      color: productColors.ash,
      ...createUnitSize(24, 12, 8),
      underlayer: backerBoard,
      pricing: createPricing(389, 550, { underlayerMinor: 1450 }),
    }),
    wood: createProduct({
      name: 'White oak plank',
      type: 'wood',
      ...createUnitSize(48, 5, 12),
      underlayer: createUnderlayer('Foam underlay', 100),
      pricing: createPricing(649, 325, { underlayerMinor: 3900 }),
    }),
    wallTile: createProduct({
      name: 'Sage subway tile',
      type: 'tile',
      color: productColors.sage,
      ...createUnitSize(12, 4, 30),
      underlayer: backerBoard,
      pricing: createPricing(425, 700, { underlayerMinor: 1450 }),
    }),
    accentTile: createProduct({
      name: 'Teal glass accent',
      type: 'tile',
      color: productColors.teal,
      ...createUnitSize(4, 4, 45),
      pricing: createPricing(1150, 700),
    }),
  };
}
