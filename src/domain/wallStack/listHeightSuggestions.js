import { formatCount } from '../../utils/formatCount';
import { MM_PER_FOOT } from '../units/conversions';
import { getWallTileLayout } from './getWallTileLayout';

const WAINSCOT_HEIGHT_MM = { imperial: 4 * MM_PER_FOOT, metric: 1200 };

/**
 * Returns the usual band heights that fit in `availableMm`, as `{ label,
 * heightMm }`. The first two are whole rows of `product`, which may be null.
 */
export function listHeightSuggestions(product, availableMm, units) {
  const toCeiling = { label: 'To ceiling', heightMm: availableMm };
  if (!product) {
    return [toCeiling];
  }
  const rowMm = getWallTileLayout(product).widthMm;
  const rowCounts = new Set([
    1,
    Math.max(1, Math.round(WAINSCOT_HEIGHT_MM[units] / rowMm)),
  ]);
  const wholeRows = [...rowCounts].map(rowCount => ({
    label: formatCount(rowCount, 'row'),
    heightMm: rowCount * rowMm,
  }));
  return [
    ...wholeRows.filter(({ heightMm }) => heightMm <= availableMm),
    toCeiling,
  ];
}
