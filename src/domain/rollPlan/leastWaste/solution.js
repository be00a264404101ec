// A solution picks one layout for each item (a room or a stairs piece) and the
// order in which the skyline takes their pieces. `nests[i]` holds the first i
// pieces. A draft is a solution that has no `nests` or `costMm` yet.
import { sumBy } from '../../../utils/sumBy';
import { addPiece, createEmptyNest } from './skyline';

/**
 * Nests a draft, reusing the part of the order that it shares with `base`.
 * Returns null as soon as its cost is certain to exceed `maxCostMm`.
 */
export function evaluateDraft(draft, base, maxCostMm, rules) {
  const { layouts, order, fixedCostMm, minCostMm } = draft;
  const maxLengthMm = maxCostMm - fixedCostMm;
  const maxLostAreaMm2 = (maxCostMm - minCostMm) * rules.rollWidthMm;
  let index = 0;
  while (index < order.length && order[index] === base.order[index]) {
    index += 1;
  }
  const nests = base.nests.slice(0, index + 1);
  let nest = nests[index];
  while (nest.lengthMm <= maxLengthMm && nest.lostAreaMm2 <= maxLostAreaMm2) {
    if (index === order.length) {
      const costMm = fixedCostMm + nest.lengthMm;
      return { layouts, order, fixedCostMm, minCostMm, nests, costMm };
    }
    nest = addPiece(nest, order[index], rules);
    nests.push(nest);
    index += 1;
  }
  return null;
}

/** Returns the solution that nests the layouts' pieces widest first. */
export function createSolution(layouts, rules) {
  const sumField = name => sumBy(layouts, layout => layout[name]);
  const draft = {
    layouts,
    order: layouts
      .flatMap(layout => layout.nestedSizes)
      .sort((a, b) => b.widthMm - a.widthMm),
    fixedCostMm: sumField('fixedCostMm'),
    minCostMm: sumField('minCostMm'),
  };
  const empty = { order: [], nests: [createEmptyNest(rules)] };
  return evaluateDraft(draft, empty, Infinity, rules);
}

/** Returns a draft in which one piece swaps with another or moves past it. */
export function changeOrder(solution, random) {
  const order = solution.order.slice();
  const fromIndex = random.nextIndex(order.length);
  const toIndex =
    (fromIndex + 1 + random.nextIndex(order.length - 1)) % order.length;
  const size = order[fromIndex];
  if (random.nextRatio() < 0.5) {
    order[fromIndex] = order[toIndex];
  } else {
    const step = toIndex > fromIndex ? 1 : -1;
    for (let index = fromIndex; index !== toIndex; index += step) {
      order[index] = order[index + step];
    }
  }
  order[toIndex] = size;
  const { layouts, fixedCostMm, minCostMm } = solution;
  return { layouts, order, fixedCostMm, minCostMm };
}

/**
 * Returns a draft in which an item has another layout. Its new pieces take the
 * old ones' positions in the order, paired from the widest or the narrowest.
 */
export function changeLayout(solution, itemIndex, layout, random) {
  const previous = solution.layouts[itemIndex];
  const oldSizes = previous.nestedSizes;
  const newSizes = layout.nestedSizes;
  const shift =
    random.nextRatio() < 0.5 ? newSizes.length - oldSizes.length : 0;
  const order = solution.order.slice();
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
      order.splice(random.nextIndex(order.length + 1), 0, newSizes[index]);
    }
  }
  const layouts = solution.layouts.slice();
  layouts[itemIndex] = layout;
  return {
    layouts,
    order,
    fixedCostMm:
      solution.fixedCostMm + layout.fixedCostMm - previous.fixedCostMm,
    minCostMm: solution.minCostMm + layout.minCostMm - previous.minCostMm,
  };
}
