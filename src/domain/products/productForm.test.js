import {
  createCarpet,
  createPrices,
  createTile,
} from '../../../test/estimateFixtures';
import { createStarterProducts } from './createStarterProducts';
import {
  applyProductFormValues,
  changePackaging,
  changeProductType,
  createProductFormSchema,
  toProductFormValues,
} from './productForm';

const METRIC = { units: 'metric', currency: 'USD' };
const IMPERIAL = { units: 'imperial', currency: 'USD' };

function listInvalidFields(product, changes, context = METRIC) {
  const values = { ...toProductFormValues(product, context), ...changes };
  try {
    createProductFormSchema(values, context).validateSync(values, {
      abortEarly: false,
    });
    return [];
  } catch (error) {
    return error.inner.map(({ path }) => path);
  }
}

test.each([
  ['imperial', METRIC],
  ['metric', IMPERIAL],
])(
  'an untouched form keeps every %s starter product exactly',
  (units, context) => {
    for (const product of createStarterProducts({
      units,
      defaultWastePct: 10,
    })) {
      expect(listInvalidFields(product, {}, context)).toEqual([]);
      expect(
        applyProductFormValues(
          product,
          toProductFormValues(product, context),
          context,
        ),
      ).toEqual(product);
    }
  },
);

test.each([
  ['name', createTile(), { name: '  ' }],
  ['name', createTile(), { name: 'x'.repeat(81) }],
  ['unitLenMm', createTile(), { unitLenMm: '0' }],
  ['unitsPerBox', createTile(), { unitsPerBox: '' }],
  ['unitsPerBox', createTile(), { unitsPerBox: '2.5' }],
  ['wastePct', createTile(), { wastePct: '101' }],
  ['materialPrice', createTile(), { materialPrice: '3.495' }],
  ['rollWidthMm', createCarpet(), { rollWidthMm: '12' }],
  ['repeatMm', createCarpet(), { repeatWidthMm: '500' }],
  ['repeatWidthMm', createCarpet(), { repeatMm: '500', repeatWidthMm: '4500' }],
  [
    'underlayerCoverage',
    createCarpet(),
    { hasUnderlayer: true, underlayerName: 'Pad' },
  ],
])('refuses an invalid %s (case %#)', (field, product, changes) => {
  expect(listInvalidFields(product, changes)).toEqual([field]);
});

test('box coverage makes the count per box optional', () => {
  expect(
    listInvalidFields(createTile(), { unitsPerBox: '', boxCoverage: '2,2' }),
  ).toEqual([]);
});

test('a carpet sold in boxes loses its roll width and repeat', () => {
  const carpet = createCarpet({ repeatMm: 500 });
  const values = {
    ...changePackaging(toProductFormValues(carpet, METRIC), false, 10),
    unitLenMm: '500',
    unitWidMm: '500',
    unitsPerBox: '20',
  };
  expect(applyProductFormValues(carpet, values, METRIC)).toMatchObject({
    rollWidthMm: null,
    repeatMm: null,
    unitsPerBox: 20,
    wastePct: 10,
  });
});

test('a price per box is cleared when the product becomes a roll', () => {
  const tile = createTile({
    pricing: createPrices({ material: { amountMinor: 4500, unit: 'box' } }),
  });
  expect(
    changeProductType(toProductFormValues(tile, METRIC), 'carpet', 10),
  ).toMatchObject({ materialPrice: '', materialUnit: 'm2' });
});

test('prices in another currency survive a save without prices', () => {
  const tile = createTile({
    pricing: createPrices({ currency: 'EUR', stepLaborMinor: 900 }),
  });
  expect(
    applyProductFormValues(tile, toProductFormValues(tile, METRIC), METRIC)
      .pricing,
  ).toEqual(tile.pricing);
});
