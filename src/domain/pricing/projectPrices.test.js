import {
  createJob,
  createPrices,
  createTile,
} from '../../../test/estimateFixtures';
import { saveFreeLine, updateAccessory } from './pricingEdits';
import { restorePrices, stripPrices } from './projectPrices';

const AMOUNT_MINOR = 7654321;
const price = { amountMinor: AMOUNT_MINOR, unit: 'm2' };
const pricedProject = updateAccessory(
  createJob({
    products: [
      createTile({
        pricing: createPrices({
          material: price,
          labor: price,
          stepLaborMinor: AMOUNT_MINOR,
        }),
      }),
    ],
    pricing: {
      lines: [
        {
          id: 'removal',
          label: 'Removal',
          quantity: 2,
          unitPriceMinor: AMOUNT_MINOR,
        },
      ],
      discount: { kind: 'amount', amountMinor: AMOUNT_MINOR },
    },
  }),
  'underlay',
  { isEnabled: true, price },
);

test('stripping leaves no amount anywhere in the project', () => {
  expect(JSON.stringify(stripPrices(pricedProject))).not.toContain(
    String(AMOUNT_MINOR),
  );
});

test('stripping keeps the work to be done', () => {
  expect(stripPrices(pricedProject).pricing).toMatchObject({
    accessories: { underlay: { isEnabled: true } },
    lines: [{ label: 'Removal', quantity: 2 }],
  });
});

test('restoring reverses stripping', () => {
  expect(restorePrices(stripPrices(pricedProject), pricedProject)).toEqual(
    pricedProject,
  );
});

test('restoring leaves a line that the priced copy lacks without a price', () => {
  const line = {
    id: 'delivery',
    label: 'Delivery',
    quantity: 1,
    unitPriceMinor: null,
  };
  const received = saveFreeLine(stripPrices(pricedProject), line);
  expect(restorePrices(received, pricedProject).pricing.lines).toContainEqual(
    line,
  );
});

test('restoring keeps a priced line that the stripped copy lacks', () => {
  expect(restorePrices(createJob(), pricedProject).pricing.lines).toEqual(
    pricedProject.pricing.lines,
  );
});
