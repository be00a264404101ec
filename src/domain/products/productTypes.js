export const PRODUCT_TYPE_LABELS = {
  carpet: 'Carpet',
  vinyl: 'Vinyl',
  tile: 'Tile',
  wood: 'Wood',
  laminate: 'Laminate',
};

export const PRODUCT_TYPES = Object.keys(PRODUCT_TYPE_LABELS);

export function canBeRollType(type) {
  return type === 'carpet' || type === 'vinyl';
}
