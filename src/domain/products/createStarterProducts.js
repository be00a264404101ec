import { productColors } from '../../constants/theme';
import {
  MM2_PER_SQUARE_FOOT,
  MM2_PER_SQUARE_METER,
  MM_PER_INCH,
} from '../units/conversions';
import { createProduct } from './createProduct';

const toUnitSize = (lengthMm, widthMm, unitsPerBox) => ({
  unitLenMm: lengthMm,
  unitWidMm: widthMm,
  unitsPerBox,
});
const toInchUnitSize = (lengthInches, widthInches, unitsPerBox) =>
  toUnitSize(
    lengthInches * MM_PER_INCH,
    widthInches * MM_PER_INCH,
    unitsPerBox,
  );

export const DEFAULT_ROLL_WIDTHS_MM = { imperial: 3657.6, metric: 4000 };

const SIZES = {
  imperial: {
    repeatMm: 18 * MM_PER_INCH,
    pad: { name: 'Carpet pad', coverageMm2: 270 * MM2_PER_SQUARE_FOOT },
    vinylPlank: toInchUnitSize(48, 7, 10),
    floorTile: toInchUnitSize(24, 12, 8),
    wallTile: toInchUnitSize(6, 3, 80),
    woodPlank: toInchUnitSize(48, 5, 12),
    laminatePlank: toInchUnitSize(48, 8, 8),
  },
  metric: {
    repeatMm: 500,
    pad: { name: 'Carpet underlay', coverageMm2: 15 * MM2_PER_SQUARE_METER },
    vinylPlank: toUnitSize(1220, 180, 10),
    floorTile: toUnitSize(600, 300, 8),
    wallTile: toUnitSize(200, 100, 50),
    woodPlank: toUnitSize(1200, 150, 12),
    laminatePlank: toUnitSize(1380, 195, 8),
  },
};

/** Creates the generic, unpriced products of a new account's catalog. */
export function createStarterProducts({ units, defaultWastePct }) {
  const rollWidthMm = DEFAULT_ROLL_WIDTHS_MM[units];
  const { repeatMm, pad, ...sizes } = SIZES[units];
  const rollProducts = [
    {
      id: 'starter-plush-carpet',
      name: 'Plush carpet',
      type: 'carpet',
      underlayer: pad,
    },
    {
      id: 'starter-patterned-carpet',
      name: 'Patterned carpet',
      type: 'carpet',
      color: productColors.denim,
      repeatMm,
      underlayer: pad,
    },
    { id: 'starter-sheet-vinyl', name: 'Sheet vinyl', type: 'vinyl' },
  ];
  const boxedProducts = [
    {
      id: 'starter-vinyl-plank',
      name: 'Vinyl plank',
      type: 'vinyl',
      color: productColors.taupe,
      ...sizes.vinylPlank,
    },
    {
      id: 'starter-porcelain-tile',
      name: 'Porcelain tile',
      type: 'tile',
      ...sizes.floorTile,
    },
    {
      id: 'starter-subway-tile',
      name: 'Subway tile',
      type: 'tile',
      color: productColors.sage,
      ...sizes.wallTile,
    },
    {
      id: 'starter-oak-plank',
      name: 'Oak plank',
      type: 'wood',
      ...sizes.woodPlank,
    },
    {
      id: 'starter-laminate-plank',
      name: 'Laminate plank',
      type: 'laminate',
      ...sizes.laminatePlank,
    },
  ];
  return [
    ...rollProducts.map(fields => createProduct({ ...fields, rollWidthMm })),
    ...boxedProducts.map(fields =>
      createProduct({ ...fields, wastePct: defaultWastePct }),
    ),
  ];
}
