import { getQuarterIndex } from '../../domain/rollPlan/pileDirections';

const DIRECTION_NAMES = ['Right', 'Down', 'Left', 'Up'];
// The wall that a seam's offset is measured from, for each pile direction.
const SEAM_ORIGIN_NAMES = ['top', 'right', 'bottom', 'left'];

/** A pile choice is null for automatic, or an index into `listQuarterTurns`. */
export const PILE_OPTIONS = [
  { value: null, label: 'Auto' },
  ...DIRECTION_NAMES.map((label, value) => ({ value, label })),
];

export const getPileChoice = pileAngleRad =>
  pileAngleRad === null ? null : getQuarterIndex(pileAngleRad);

export const getDirectionName = pileAngleRad =>
  DIRECTION_NAMES[getQuarterIndex(pileAngleRad)].toLowerCase();

export const getSeamOriginName = pileAngleRad =>
  SEAM_ORIGIN_NAMES[getQuarterIndex(pileAngleRad)];
