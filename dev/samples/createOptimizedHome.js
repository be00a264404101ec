import { MM_PER_FOOT } from '../../src/domain/units/conversions';
import { createSampleHome } from './createSampleHome';

/**
 * Returns the sample home as an estimator would quote it: a 12-inch repeat, cut
 * by Least waste. Tests use `createSampleHome`, whose cuts need no search.
 */
export function createOptimizedHome(details) {
  const project = createSampleHome(details);
  const products = project.plan.products.map(product =>
    product.type === 'carpet'
      ? {
          ...product,
          repeatMm: MM_PER_FOOT,
          rollOptions: { planningMethod: 'leastWaste' },
        }
      : product,
  );
  return { ...project, plan: { ...project.plan, products } };
}
