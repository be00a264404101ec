import fc from 'fast-check';

import {
  createCarpet,
  createRectangle,
  createTile,
  estimateJob,
} from '../../../test/estimateFixtures';
import { sumBy } from '../../utils/sumBy';
import { parseLength } from '../units/parseLength';
import {
  formatOrderQuantity,
  formatOrderSummary,
  formatTradeQuantity,
  formatUsageQuantity,
  listOrderAdjustments,
} from './formatEstimate';

function parseQuantity(text, units) {
  if (text.includes('box')) {
    return parseFloat(text);
  }
  const { lengthMm } = parseLength(text.replace('-', ''), {
    units,
    lengthKind: 'room',
  });
  return text.startsWith('-') ? -lengthMm : lengthMm;
}

test.each([
  ['boxes', 'metric', createTile()],
  ['a roll', 'metric', createCarpet({ wastePct: 3 })],
  ['a roll', 'imperial', createCarpet({ wastePct: 3 })],
])(
  'the displayed rooms add up to the order of %s in %s',
  (_, units, product) => {
    const sideMm = fc.integer({ min: 1000, max: 7000 });
    const sizes = fc.array(fc.record({ widthMm: sideMm, depthMm: sideMm }), {
      minLength: 1,
      maxLength: 6,
    });
    fc.assert(
      fc.property(sizes, roomSizes => {
        const rooms = roomSizes.map(size => createRectangle(product, size));
        const [order] = estimateJob({ products: [product], rooms }).orders;
        const texts = [
          ...order.usages.map(usage => formatUsageQuantity(usage, units)),
          ...listOrderAdjustments(order, units).map(({ text }) => text),
        ];
        expect(sumBy(texts, text => parseQuantity(text, units))).toBeCloseTo(
          parseQuantity(formatOrderQuantity(order, units), units),
          4,
        );
      }),
      { seed: 1, numRuns: 40 },
    );
  },
);

describe('a carpet and two tiles', () => {
  const products = [createCarpet(), createTile(), createTile({ wastePct: 0 })];
  const estimate = estimateJob({
    products,
    rooms: products.map(product => createRectangle(product)),
  });

  test('are summarized in one line', () => {
    expect(formatOrderSummary(estimate, 'metric')).toBe(
      '4.08 m carpet · 6 + 5 boxes',
    );
  });

  test.each([
    ['metric', '16.30 m²'],
    ['imperial', '19.50 yd²'],
  ])('the roll is stated in %s trade units as %s', (units, expected) => {
    expect(formatTradeQuantity(estimate.orders[0], units)).toBe(expected);
  });
});
