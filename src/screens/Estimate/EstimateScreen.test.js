import { screen } from '@testing-library/react-native';
import {
  createCarpet,
  createJob,
  createPrices,
  createRectangle,
  createTile,
} from '../../../test/estimateFixtures';
import { advanceTime, renderScreen } from '../../../test/renderApp';
import { enterText, pressButton, pressText } from '../../../test/userActions';
import { ROUTES } from '../../constants/routes';
import { formatMoney } from '../../domain/pricing/money';

// 12 m² takes 5.28 boxes, so 6 are ordered for $300.
const tile = createTile({
  pricing: createPrices({ material: { amountMinor: 5000, unit: 'box' } }),
});

function openEstimate(
  fields = { products: [tile], rooms: [createRectangle(tile)] },
) {
  const project = createJob(fields);
  return renderScreen(ROUTES.estimate, {
    params: { projectId: project.id },
    projects: [project],
    settings: { units: 'metric' },
  });
}

function expectTotal(amountMinor) {
  expect(screen.getAllByText(formatMoney(amountMinor, 'USD'))).not.toEqual([]);
}

test('a plan without products offers to assign one', async () => {
  await openEstimate({ rooms: [createRectangle(null)] });
  expect(
    screen.getByRole('button', { name: 'Assign product' }),
  ).toBeOnTheScreen();
});

test('shows quantities only without prices', async () => {
  const product = createTile();
  await openEstimate({
    products: [product],
    rooms: [createRectangle(product)],
  });
  expect(screen.queryByText('Total')).toBeNull();
  expect(screen.getAllByText('6 boxes')).not.toEqual([]);
});

test("a product's arithmetic is one tap away", async () => {
  await openEstimate();
  await pressText('Slate tile');
  expect(screen.getByText('÷ 2.50 m² a box')).toBeOnTheScreen();
});

test('a rounding line takes the rooms to the order', async () => {
  await openEstimate();
  await pressText('By room');
  expect(screen.getByText('5.28 boxes')).toBeOnTheScreen();
  expect(screen.getByText('Rounding: 0.72 boxes')).toBeOnTheScreen();
});

test('an accessory without a price makes the total incomplete', async () => {
  await openEstimate();
  await pressText('Baseboard');
  await pressButton('Add to estimate');
  expect(screen.getByText('Incomplete total')).toBeOnTheScreen();
});

describe('a missing price', () => {
  // Two 12 m² rooms take 12 boxes for $600, and 3 units of backer board.
  function openWithBackerBoard() {
    const underlayer = { name: 'Backer board', coverageMm2: 10e6 };
    const products = ['first', 'second'].map(id => ({
      ...tile,
      id,
      underlayer,
    }));
    return openEstimate({
      products,
      rooms: products.map((product, index) =>
        createRectangle(product, { leftMm: index * 5000 }),
      ),
    });
  }

  test('of a shared underlayer is entered once for both products', async () => {
    await openWithBackerBoard();
    await pressButton('Add 1 missing price');
    await enterText('Price', '10');
    await pressButton('Save');
    expectTotal(60000 + 3 * 1000);
  });

  test('no longer counts once the underlayer is left out', async () => {
    await openWithBackerBoard();
    await pressButton('Add 1 missing price');
    await pressButton('Leave out');
    expect(screen.queryByText('Incomplete total')).toBeNull();
  });

  test("of a material is entered in the product's prices", async () => {
    const unpriced = createTile({ id: 'unpriced', name: 'Quarry tile' });
    await openEstimate({
      products: [tile, unpriced],
      rooms: [
        createRectangle(tile),
        createRectangle(unpriced, { leftMm: 5000 }),
      ],
    });
    await pressButton('Add 1 missing price');
    await enterText('Material price', '10');
    await pressButton('Save prices');
    // The 6 boxes hold 15 m².
    expectTotal(30000 + 15 * 1000);
  });
});

test('a priced accessory joins the total', async () => {
  await openEstimate();
  await pressText('Baseboard');
  await enterText('Price (optional)', '3');
  await pressButton('Add to estimate');
  expectTotal(30000 + 14 * 300);
});

test('a free line joins the total', async () => {
  await openEstimate();
  await pressText('Add a line');
  await enterText('Description', 'Removal');
  await enterText('Quantity', '2');
  await enterText('Price each', '40');
  await pressButton('Save');
  expectTotal(38000);
});

test('a discount comes off before tax', async () => {
  await openEstimate({
    products: [tile],
    rooms: [createRectangle(tile)],
    pricing: { taxPct: 20 },
  });
  await pressText('Discount');
  await enterText('Percent off', '10');
  await pressButton('Save');
  expectTotal(32400);
});

test('a room without a product leads to Assign product', async () => {
  await openEstimate({
    products: [tile],
    rooms: [
      createRectangle(tile),
      createRectangle(null, { name: 'Hall', leftMm: 5000 }),
    ],
  });
  await pressText('No product yet');
  expect(
    screen.getByRole('checkbox', { name: 'Hall, no product' }),
  ).toBeChecked();
});

test('points out what Least waste would save', async () => {
  const carpet = createCarpet();
  await openEstimate({
    products: [carpet],
    rooms: [createRectangle(carpet, { widthMm: 6000, depthMm: 4600 })],
  });
  await advanceTime(5000);
  expect(screen.getByText(/^Least waste saves/)).toBeOnTheScreen();
});

test('a free user who creates a report gets the Paywall', async () => {
  await openEstimate();
  await pressButton('Create report');
  expect(screen.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
});
