// A solution picks one layout for each item (a room or a stairs piece) and an
// order in which the skyline takes their pieces.
import { addPiece, createEmptyNest } from './skyline';

const EVALUATIONS_PER_YIELD = 50;
const LAYOUT_MOVE_PROBABILITY = 0.45;
const END_TEMPERATURE_MM = 15;

/** Returns a Lehmer generator of numbers in [0, 1). */
export function createRandom(seed) {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

/**
 * Nests `order`, reusing the nests of `base` before `firstChangedIndex`.
 * Returns null as soon as the cost is certain to exceed `maxCostMm`.
 */
function nestPieces(order, base, firstChangedIndex, limits, rules) {
  const { maxLengthMm, maxLostAreaMm2 } = limits;
  let nest = base[firstChangedIndex];
  const nests = base.slice(0, firstChangedIndex + 1);
  for (let index = firstChangedIndex; index < order.length; index += 1) {
    nest = addPiece(nest, order[index], rules);
    if (nest.lengthMm > maxLengthMm || nest.lostAreaMm2 > maxLostAreaMm2) {
      return null;
    }
    nests.push(nest);
  }
  return nest.lengthMm > maxLengthMm ? null : nests;
}

function evaluate(current, move, maxCostMm, rules) {
  const { layouts, order, fixedCostMm, nestedAreaMm2 } = move;
  const maxLengthMm = maxCostMm - fixedCostMm;
  const maxLostAreaMm2 = maxLengthMm * rules.rollWidthMm - nestedAreaMm2;
  let index = 0;
  while (index < order.length && order[index] === current.order[index]) {
    index += 1;
  }
  const nests = nestPieces(
    order,
    current.nests,
    index,
    { maxLengthMm, maxLostAreaMm2 },
    rules,
  );
  if (nests === null) {
    return null;
  }
  const costMm = fixedCostMm + nests[order.length].lengthMm;
  return { layouts, order, fixedCostMm, nestedAreaMm2, nests, costMm };
}

/** Returns the solution that nests the layouts' pieces widest first. */
export function createSolution(layouts, rules) {
  const sum = key => layouts.reduce((total, layout) => total + layout[key], 0);
  const move = {
    layouts,
    order: layouts
      .flatMap(layout => layout.nestedSizes)
      .sort((a, b) => b.widthMm - a.widthMm),
    fixedCostMm: sum('fixedCostMm'),
    nestedAreaMm2: sum('nestedAreaMm2'),
  };
  const empty = { order: [], nests: [createEmptyNest(rules)] };
  return evaluate(empty, move, Infinity, rules);
}

function changeOrder(current, random) {
  const order = current.order.slice();
  const fromIndex = (random() * order.length) | 0;
  const toIndex =
    ((fromIndex + 1 + random() * (order.length - 1)) % order.length) | 0;
  const size = order[fromIndex];
  if (random() < 0.5) {
    order[fromIndex] = order[toIndex];
  } else {
    const step = toIndex > fromIndex ? 1 : -1;
    for (let index = fromIndex; index !== toIndex; index += step) {
      order[index] = order[index + step];
    }
  }
  order[toIndex] = size;
  const { layouts, fixedCostMm, nestedAreaMm2 } = current;
  return { layouts, order, fixedCostMm, nestedAreaMm2 };
}

function changeLayout(current, itemIndex, layout, maxCostMm, random, rules) {
  const previous = current.layouts[itemIndex];
  const fixedCostMm =
    current.fixedCostMm + layout.fixedCostMm - previous.fixedCostMm;
  const nestedAreaMm2 =
    current.nestedAreaMm2 + layout.nestedAreaMm2 - previous.nestedAreaMm2;
  if (fixedCostMm + nestedAreaMm2 / rules.rollWidthMm > maxCostMm) {
    return null;
  }
  const order = current.order.slice();
  const oldSizes = previous.nestedSizes;
  const newSizes = layout.nestedSizes;
  // Sizes pair up from the widest or, at random, from the narrowest.
  const shift = random() < 0.5 ? newSizes.length - oldSizes.length : 0;
  for (let index = 0; index < oldSizes.length; index += 1) {
    const position = order.indexOf(oldSizes[index]);
    if (index + shift >= 0 && index + shift < newSizes.length) {
      order[position] = newSizes[index + shift];
    } else {
      order.splice(position, 1);
    }
  }
  for (let index = 0; index < newSizes.length; index += 1) {
    if (index < shift || index - shift >= oldSizes.length) {
      order.splice((random() * (order.length + 1)) | 0, 0, newSizes[index]);
    }
  }
  const layouts = current.layouts.slice();
  layouts[itemIndex] = layout;
  return { layouts, order, fixedCostMm, nestedAreaMm2 };
}

/** Returns the cheapest solution found from `start`. Yields regularly. */
export function* anneal(start, layoutsByItem, schedule, random, rules) {
  const { evaluationCount, startTemperatureMm } = schedule;
  const variableIndexes = layoutsByItem
    .map((_, index) => index)
    .filter(index => layoutsByItem[index].length > 1);
  const cooling =
    (END_TEMPERATURE_MM / startTemperatureMm) ** (1 / evaluationCount);
  let temperatureMm = startTemperatureMm;
  let current = start;
  let best = start;
  for (let count = 1; count <= evaluationCount; count += 1) {
    temperatureMm *= cooling;
    const maxCostMm = current.costMm - temperatureMm * Math.log(random());
    const canReorder = current.order.length > 1;
    let move = null;
    if (
      variableIndexes.length > 0 &&
      (!canReorder || random() < LAYOUT_MOVE_PROBABILITY)
    ) {
      const itemIndex =
        variableIndexes[(random() * variableIndexes.length) | 0];
      const layouts = layoutsByItem[itemIndex];
      const layout = layouts[(random() * layouts.length) | 0];
      move = changeLayout(current, itemIndex, layout, maxCostMm, random, rules);
    } else if (canReorder) {
      move = changeOrder(current, random);
    } else {
      break;
    }
    current = (move && evaluate(current, move, maxCostMm, rules)) ?? current;
    best = current.costMm < best.costMm ? current : best;
    if (count % EVALUATIONS_PER_YIELD === 0) {
      yield;
    }
  }
  return best;
}
