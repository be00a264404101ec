import { colors } from '../../constants/theme';
import { addVectors, scaleVector, subtractVectors } from '../geometry/vector';
import { getStairsWalkLine } from '../stairs/getStairsFootprint';
import { getLabelBounds } from './labelLayout';
import { CUT_BADGE_FONT, FIRST_CUT_BADGE_COLORS } from './rollMarks';
import { listDetailedFlights } from './stairsShapes';

// Positions along the walk line. Its middle is left for the flight's name.
const FIRST_CUT_RATIO = 0.15;
const OTHER_CUTS_RATIO = 0.82;

/** Formats ascending `numbers` with consecutive ones as ranges: `1, 4–6`. */
function formatRanges(numbers) {
  const starts = numbers.filter(number => !numbers.includes(number - 1));
  const ends = numbers.filter(number => !numbers.includes(number + 1));
  return starts
    .map((start, index) =>
      start === ends[index] ? `${start}` : `${start}–${ends[index]}`,
    )
    .join(', ');
}

function listBadges(stairs, { rollPlansByProductId }) {
  const cuts = (
    rollPlansByProductId[stairs.productId]?.rollPlan.cuts ?? []
  ).filter(cut => cut.pieces.some(piece => piece.stairsId === stairs.id));
  const firstCut = cuts.find(cut => cut.isFirstCut);
  const otherNumbers = cuts
    .filter(cut => !cut.isFirstCut)
    .map(cut => cut.number);
  const { start, end } = getStairsWalkLine(stairs);
  const getPoint = ratio =>
    addVectors(start, scaleVector(subtractVectors(end, start), ratio));
  return [
    firstCut && {
      ...CUT_BADGE_FONT,
      ...FIRST_CUT_BADGE_COLORS,
      text: `★ ${firstCut.number}`,
      point: getPoint(FIRST_CUT_RATIO),
    },
    otherNumbers.length > 0 && {
      ...CUT_BADGE_FONT,
      color: colors.actionText,
      badgeColor: colors.card,
      text: formatRanges(otherNumbers),
      point: getPoint(OTHER_CUTS_RATIO),
    },
  ].filter(Boolean);
}

/** Returns badges with the cuts that each flight's steps come from. */
export function buildStairsCutNumbers(flights, context) {
  const { labelSpace, scale } = context;
  return listDetailedFlights(flights, scale)
    .flatMap(stairs => listBadges(stairs, context))
    .filter(badge => labelSpace.tryReserve(getLabelBounds(badge, scale)));
}
