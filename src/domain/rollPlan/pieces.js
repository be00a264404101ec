// A region is a floor rectangle in the pile frame, from stripLayout.js. A piece
// is the rectangle of roll that covers it, with trim and pattern alignment.
import { clamp } from '../../utils/clamp';
import { listStairsPieces } from '../stairs/listStairsPieces';
import { EPSILON_MM, roundUpToRepeat } from './rollRules';

const getRegionWidth = region => region.maxY - region.minY;
const getRegionArea = region =>
  getRegionWidth(region) * (region.maxX - region.minX);

/** Returns the distance from the pattern line before `region` to its trim. */
function computePatternLead(region, phaseMm, rules) {
  const { repeatMm, dropMm, trimMm } = rules;
  if (repeatMm === 0) {
    return 0;
  }
  const distanceMm =
    region.minX - trimMm / 2 - phaseMm - region.cellIndex * dropMm;
  const repeatCount = Math.floor((distanceMm + EPSILON_MM) / repeatMm);
  return Math.max(0, distanceMm - repeatCount * repeatMm);
}

/**
 * Returns the floor position of a pattern line that gives `regions` the least
 * total length. The candidates are the floor positions `anchorsMm`.
 */
export function choosePatternPhase(regions, anchorsMm, rules) {
  if (rules.repeatMm === 0) {
    return 0;
  }
  let best = { totalMm: Infinity };
  for (const anchorMm of anchorsMm) {
    for (const phaseMm of new Set([anchorMm, anchorMm + rules.dropMm])) {
      let totalMm = 0;
      for (const region of regions) {
        const leadMm = computePatternLead(region, phaseMm, rules);
        const lengthMm = leadMm + region.maxX - region.minX + rules.trimMm;
        totalMm += roundUpToRepeat(lengthMm, rules);
      }
      if (totalMm < best.totalMm - EPSILON_MM) {
        best = { totalMm, phaseMm };
      }
    }
  }
  return best.phaseMm;
}

/**
 * Returns the size of the piece that covers `region`. The piece may lie at
 * `rollAcrossMm` plus any multiple of `acrossStepMm`; a step of 0 is free.
 */
export function measurePiece(region, { phaseMm, isSeamed }, rules) {
  const { rollWidthMm, trimMm } = rules;
  const patternLeadMm = computePatternLead(region, phaseMm, rules);
  const lengthMm = patternLeadMm + region.maxX - region.minX + trimMm;
  const widthMm = Math.min(rollWidthMm, getRegionWidth(region) + trimMm);
  const acrossStepMm = isSeamed ? rules.acrossStepMm : 0;
  let floorAcrossMm = (region.minY + region.maxY - widthMm) / 2;
  let rollAcrossMm = 0;
  if (acrossStepMm > 0) {
    const inCellMm = clamp(
      floorAcrossMm - region.cellStartMm,
      0,
      rollWidthMm - widthMm,
    );
    floorAcrossMm = region.cellStartMm + inCellMm;
    rollAcrossMm = inCellMm % acrossStepMm;
  }
  const rollLengthMm = roundUpToRepeat(lengthMm, rules);
  return {
    lengthMm: Math.min(lengthMm, rollLengthMm),
    rollLengthMm,
    widthMm,
    patternLeadMm,
    floorAcrossMm,
    rollAcrossMm,
    acrossStepMm,
  };
}

/** Returns each item's rank by descending size; near ties keep their order. */
export function rankBySize(items, getSize) {
  const sorted = [...items].sort(
    (a, b) => Math.round(getSize(b)) - Math.round(getSize(a)),
  );
  return items.map(item => sorted.indexOf(item));
}

/**
 * Returns one piece for each region of a room, at the start of a cut. Strips
 * are indexed widest first and their parts largest first, so that the indexes
 * do not depend on which side the fill is on.
 */
export function createRoomPieces(orientedRoom, regions, phaseMm, rules) {
  const partsByCell = [];
  for (const region of regions) {
    partsByCell[region.cellIndex] ??= [];
    partsByCell[region.cellIndex].push(region);
  }
  const stripIndexes = rankBySize(partsByCell, parts =>
    Math.max(...parts.map(getRegionWidth)),
  );
  const isSeamed = regions.length > 1;
  return regions.map(region => {
    const size = measurePiece(region, { phaseMm, isSeamed }, rules);
    const parts = partsByCell[region.cellIndex];
    return {
      roomId: orientedRoom.room.id,
      stripIndex: stripIndexes[region.cellIndex],
      partIndex: rankBySize(parts, getRegionArea)[parts.indexOf(region)],
      lengthMm: size.lengthMm,
      widthMm: size.widthMm,
      patternLeadMm: size.patternLeadMm,
      rollAlongMm: 0,
      rollAcrossMm: size.rollAcrossMm,
      pileAngleRad: orientedRoom.pileAngleRad,
      floorAlongMm: region.minX - rules.trimMm / 2 - size.patternLeadMm,
      floorAcrossMm: size.floorAcrossMm,
      coveredBounds: {
        minAlongMm: region.minX,
        maxAlongMm: region.maxX,
        minAcrossMm: region.minY,
        maxAcrossMm: region.maxY,
      },
    };
  });
}

/**
 * Returns the pieces of a flight, longest and then widest first. Each kind is
 * indexed on its own, so that adding a landing leaves the steps' keys alone.
 */
export function createStairsPieces(stairs, rules) {
  const countsByKind = {};
  return [...listStairsPieces(stairs, rules)]
    .sort((a, b) => b.lengthMm - a.lengthMm || b.widthMm - a.widthMm)
    .map(({ kind, lengthMm, widthMm }) => {
      const stripIndex = countsByKind[kind] ?? 0;
      countsByKind[kind] = stripIndex + 1;
      return {
        stairsId: stairs.id,
        kind,
        stripIndex,
        partIndex: 0,
        lengthMm,
        widthMm,
        patternLeadMm: 0,
        rollAlongMm: 0,
        rollAcrossMm: 0,
      };
    });
}
