import { changeLayout, changeOrder, evaluateDraft } from './solution';

const EVALUATIONS_PER_YIELD = 8;
const LAYOUT_CHANGE_PROBABILITY = 0.45;
const END_TEMPERATURE_MM = 40;

/**
 * Returns the cheapest solution that simulated annealing finds from `start`.
 * The cost limit is drawn before each move, so that a hopeless move is dropped
 * without being nested in full. Yields every few evaluations.
 */
export function* anneal(start, layoutsByItem, schedule, random, rules) {
  const { evaluationCount, startTemperatureMm } = schedule;
  const variableIndexes = [...layoutsByItem.keys()].filter(
    index => layoutsByItem[index].length > 1,
  );
  if (variableIndexes.length === 0 && start.order.length < 2) {
    return start;
  }

  function proposeDraft(solution, maxCostMm) {
    const shouldChangeOrder =
      variableIndexes.length === 0 ||
      (solution.order.length > 1 &&
        random.nextRatio() > LAYOUT_CHANGE_PROBABILITY);
    if (shouldChangeOrder) {
      return changeOrder(solution, random);
    }
    const itemIndex = variableIndexes[random.nextIndex(variableIndexes.length)];
    const layouts = layoutsByItem[itemIndex];
    const layout = layouts[random.nextIndex(layouts.length)];
    const addedMm = layout.minCostMm - solution.layouts[itemIndex].minCostMm;
    return solution.minCostMm + addedMm <= maxCostMm
      ? changeLayout(solution, itemIndex, layout, random)
      : null;
  }

  const coolingFactor =
    (END_TEMPERATURE_MM / startTemperatureMm) ** (1 / evaluationCount);
  let temperatureMm = startTemperatureMm;
  let current = start;
  let best = start;
  for (let count = 1; count <= evaluationCount; count += 1) {
    temperatureMm *= coolingFactor;
    const maxCostMm =
      current.costMm - temperatureMm * Math.log(random.nextRatio());
    const draft = proposeDraft(current, maxCostMm);
    if (draft) {
      current = evaluateDraft(draft, current, maxCostMm, rules) ?? current;
      best = current.costMm < best.costMm ? current : best;
    }
    if (count % EVALUATIONS_PER_YIELD === 0) {
      yield;
    }
  }
  return best;
}
