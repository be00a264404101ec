import { memoizeLatest } from '../../utils/memoize';
import { isRollProduct } from '../products/isRollProduct';
import { buildRollPlan } from './buildRollPlan';
import { buildRollPlanInput } from './buildRollPlanInput';
import { getStar } from './firstCut';
import { hashSearchInput } from './hashSearchInput';
import { planStandardCuts } from './planStandardCuts';

const NO_SEARCH_RESULTS = {};

/** Returns `{ productId, input }` for each roll product in use. */
export const listRollPlanInputs = memoizeLatest(plan =>
  plan.products
    .filter(isRollProduct)
    .map(product => ({
      productId: product.id,
      input: buildRollPlanInput(plan, product),
    }))
    .filter(({ input }) => input.rooms.length + input.stairs.length > 0),
);

function buildEntry({ productId, input }, searchResult, star) {
  const standard = planStandardCuts(input);
  const leastWaste =
    searchResult && searchResult.inputHash === hashSearchInput(input)
      ? searchResult
      : null;
  const isLeastWaste = input.planningMethod === 'leastWaste';
  const isOptimized = isLeastWaste && leastWaste !== null;
  return {
    rollPlan: buildRollPlan({
      productId,
      input,
      result: isOptimized ? leastWaste : standard,
      planningMethod: isOptimized ? 'leastWaste' : 'standard',
      star,
    }),
    isOptimizing: isLeastWaste && !isOptimized,
    savingMm: leastWaste && standard.totalLengthMm - leastWaste.totalLengthMm,
  };
}

const getCacheEntry = memoizeLatest(() => ({}));

/**
 * Returns `{ rollPlan, isOptimizing, savingMm }` by product id.
 *
 * `searchResults` holds `{ inputHash, totalLengthMm, cuts }` by product id. A
 * result for other geometry is ignored: a Least waste product then has its
 * Standard plan and `isOptimizing`, and `savingMm` is null.
 */
export function getRollPlans(plan, searchResults = NO_SEARCH_RESULTS) {
  const cached = getCacheEntry(plan);
  if (cached.searchResults !== searchResults) {
    cached.rollPlans = Object.fromEntries(
      listRollPlanInputs(plan).map(item => [
        item.productId,
        buildEntry(item, searchResults[item.productId], getStar(plan)),
      ]),
    );
    cached.searchResults = searchResults;
  }
  return cached.rollPlans;
}
