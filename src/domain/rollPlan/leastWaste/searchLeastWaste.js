import { sumBy } from '../../../utils/sumBy';
import { sumLengths } from '../cuts';
import { findGridAngles, isSameAxis } from '../pileDirections';
import { resolveRollRules } from '../rollRules';
import { anneal } from './anneal';
import { createRandom } from './createRandom';
import {
  createGroupCuts,
  divideIntoGroups,
  listLayoutsByItem,
} from './itemGroups';
import { createSolution } from './solution';

const RANDOM_SEED = 20260101;

// The pile directions share a round's evaluations. A direction enters the next
// round only if its cost is below `maxCostRatio` times the best.
const ROUNDS = [
  { evaluationCount: 8000, startTemperatureMm: 300, maxCostRatio: 1.06 },
  { evaluationCount: 16000, startTemperatureMm: 300, maxCostRatio: 1.02 },
  { evaluationCount: 12000, startTemperatureMm: 200, maxCostRatio: 1 },
  { evaluationCount: 4000, startTemperatureMm: 50, maxCostRatio: 1 },
];

/** Returns the shared pile directions to try. A moved seam fixes its own. */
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
      ({ seam }) => seam && isSameAxis(seam.pileAngleRad, angleRad),
    ),
  );
  return seamAnglesRad.length > 0 ? seamAnglesRad : anglesRad;
}

const findCheapestLayout = layouts =>
  layouts.reduce((best, layout) =>
    layout.minCostMm < best.minCostMm ? layout : best,
  );

/** Returns a pile direction's candidate after one more round of annealing. */
function* improveCandidate(candidate, groups, schedule, random, rules) {
  const { pileAngleRad } = candidate;
  const solutions = [];
  for (const [index, group] of groups.entries()) {
    const previous = candidate.solutions[index];
    const layoutsByItem = yield* listLayoutsByItem(
      group,
      pileAngleRad,
      previous,
      rules,
    );
    const start =
      previous ?? createSolution(layoutsByItem.map(findCheapestLayout), rules);
    solutions.push(
      yield* anneal(start, layoutsByItem, schedule, random, rules),
    );
  }
  const costMm = sumBy(solutions, item => item.costMm);
  return { pileAngleRad, solutions, costMm };
}

/**
 * Searches for the Least waste plan of a `planRollCuts` input and returns it.
 * The generator yields after each small unit of work, so that its caller can
 * pause or abandon it.
 */
export function* searchLeastWaste(input) {
  const rules = resolveRollRules(input);
  const random = createRandom(RANDOM_SEED);
  const groups = divideIntoGroups(input, rules);
  let candidates = (yield* listPileAngles(input)).map(pileAngleRad => ({
    pileAngleRad,
    solutions: [],
  }));

  for (const { evaluationCount, startTemperatureMm, maxCostRatio } of ROUNDS) {
    // The total effort grows with the square root of the group count.
    const shareCount = candidates.length * Math.sqrt(groups.length);
    const schedule = {
      evaluationCount: Math.ceil(evaluationCount / shareCount),
      startTemperatureMm,
    };
    const improved = [];
    for (const candidate of candidates) {
      improved.push(
        yield* improveCandidate(candidate, groups, schedule, random, rules),
      );
    }
    const [best, ...others] = improved.sort((a, b) => a.costMm - b.costMm);
    const maxCostMm = best.costMm * maxCostRatio;
    candidates = [best, ...others.filter(other => other.costMm < maxCostMm)];
  }

  const [{ pileAngleRad, solutions }] = candidates;
  const cuts = [];
  for (const [index, group] of groups.entries()) {
    cuts.push(...createGroupCuts(group, pileAngleRad, solutions[index], rules));
    yield;
  }
  return { totalLengthMm: sumLengths(cuts), cuts };
}
