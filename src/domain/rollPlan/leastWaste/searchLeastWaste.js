import { createCut, splitIntoCuts, sumLengths } from '../cuts';
import { createRoomPieces, createStairsPieces } from '../pieces';
import { findGridAngles, isSameDirection } from '../pileDirections';
import { orientRoom } from '../pileFrame';
import { resolveRollRules, roundUpToRepeat } from '../rollRules';
import { anneal, createRandom, createSolution } from './anneal';
import { createLayout, fillsRollWidth, listRoomLayouts } from './roomLayouts';

const RANDOM_SEED = 20260101;
const MAX_GROUP_WEIGHT = 10;
const STAIRS_PIECE_WEIGHT = 0.2;

function divideIntoGroups(items) {
  const getWeight = item => (item.room ? 1 : STAIRS_PIECE_WEIGHT);
  const totalWeight = items.reduce((total, item) => total + getWeight(item), 0);
  const groupCount = Math.ceil(totalWeight / MAX_GROUP_WEIGHT);
  const groups = Array.from({ length: groupCount }, () => []);
  items.forEach((item, index) => groups[index % groupCount].push(item));
  return groups;
}

function* listPileAngles({ rooms, pileAngleRad = null }) {
  const freeRooms = rooms.filter(room => (room.pileAngleRad ?? null) === null);
  if (pileAngleRad !== null || freeRooms.length === 0) {
    return [pileAngleRad];
  }
  const gridAnglesRad = yield* findGridAngles(freeRooms);
  const anglesRad = gridAnglesRad.flatMap(angleRad => [
    angleRad,
    angleRad + Math.PI / 2,
  ]);
  const seamAnglesRad = anglesRad.filter(angleRad =>
    freeRooms.some(
      ({ seam }) => seam && isSameDirection(seam.pileAngleRad, angleRad),
    ),
  );
  return seamAnglesRad.length > 0 ? seamAnglesRad : anglesRad;
}

const orientItem = ({ room }, pileAngleRad) =>
  orientRoom(room, room.pileAngleRad ?? pileAngleRad);

function listTargets(solution, itemIndex, rules) {
  if (!solution) {
    return { widthsMm: [], lengthsMm: [] };
  }
  const others = solution.layouts
    .flatMap((layout, index) => (index === itemIndex ? [] : layout.nestedSizes))
    .sort((a, b) => b.widthMm * b.rollLengthMm - a.widthMm * a.rollLengthMm);
  return {
    widthsMm: [
      ...new Set(others.map(size => rules.rollWidthMm - size.widthMm)),
    ].slice(0, 5),
    lengthsMm: [...new Set(others.map(size => size.rollLengthMm))].slice(0, 2),
  };
}

function* listLayoutsByItem(group, pileAngleRad, solution, rules) {
  const layoutsByItem = [];
  for (const [index, item] of group.entries()) {
    if (item.room) {
      const layouts = yield* listRoomLayouts(
        orientItem(item, pileAngleRad),
        listTargets(solution, index, rules),
        rules,
      );
      if (solution && layouts.length > 1) {
        layouts.push(solution.layouts[index]);
      }
      const bound = l => l.fixedCostMm + l.nestedAreaMm2 / rules.rollWidthMm;
      layouts.sort((a, b) => bound(a) - bound(b));
      layoutsByItem.push(layouts);
    } else {
      const size = {
        widthMm: item.piece.widthMm,
        rollLengthMm: roundUpToRepeat(item.piece.lengthMm, rules),
        rollAcrossMm: 0,
        acrossStepMm: 0,
      };
      layoutsByItem.push([createLayout([size], 0, rules)]);
    }
  }
  return layoutsByItem;
}

function createGroupCuts(group, solution, pileAngleRad, rules) {
  const cuts = [];
  const nestedPieces = [];
  group.forEach((item, itemIndex) => {
    const { sizes, regions, phaseMm } = solution.layouts[itemIndex];
    const pieces = item.room
      ? createRoomPieces(
          orientItem(item, pileAngleRad),
          regions,
          phaseMm,
          rules,
        )
      : [item.piece];
    pieces.forEach((piece, index) => {
      if (fillsRollWidth(piece, rules)) {
        cuts.push(createCut([piece], rules));
      } else {
        const nest = solution.nests[solution.order.indexOf(sizes[index]) + 1];
        nestedPieces.push({
          ...piece,
          rollAlongMm: nest.alongMm,
          rollAcrossMm: nest.acrossMm,
        });
      }
    });
  });
  return [...cuts, ...splitIntoCuts(nestedPieces, rules)];
}

export function* searchLeastWaste(input) {
  const rules = resolveRollRules(input);
  const random = createRandom(RANDOM_SEED);
  const groups = divideIntoGroups([
    ...input.rooms.map(room => ({ room })),
    ...(input.stairs ?? []).flatMap(stairs =>
      createStairsPieces(stairs, rules).map(piece => ({ piece })),
    ),
  ]);
  const anglesRad = yield* listPileAngles(input);
  let candidates = anglesRad.map(pileAngleRad => ({
    pileAngleRad,
    solutions: [],
  }));
  for (const round of [
    [10000, 300, 1.06],
    [20000, 300, 1.02],
    [15000, 200, 1],
    [5000, 50, 1],
  ]) {
    const schedule = {
      evaluationCount: round[0] / candidates.length / Math.sqrt(groups.length),
      startTemperatureMm: round[1],
    };
    for (const candidate of candidates) {
      for (const [index, group] of groups.entries()) {
        const previous = candidate.solutions[index];
        const layoutsByItem = yield* listLayoutsByItem(
          group,
          candidate.pileAngleRad,
          previous,
          rules,
        );
        const start =
          previous ??
          createSolution(
            layoutsByItem.map(layouts => layouts[0]),
            rules,
          );
        candidate.solutions[index] = yield* anneal(
          start,
          layoutsByItem,
          schedule,
          random,
          rules,
        );
      }
      candidate.costMm = candidate.solutions.reduce((t, s) => t + s.costMm, 0);
    }
    candidates.sort((a, b) => a.costMm - b.costMm);
    candidates = candidates.filter(
      (c, i) => i === 0 || c.costMm < candidates[0].costMm * round[2],
    );
  }
  const [{ pileAngleRad, solutions }] = candidates;
  const cuts = [];
  for (const [index, group] of groups.entries()) {
    cuts.push(...createGroupCuts(group, solutions[index], pileAngleRad, rules));
    yield;
  }
  return { totalLengthMm: sumLengths(cuts), cuts };
}
