import { createLargeProject } from '../../dev/samples/createLargeProject';
import { createOptimizedHome } from '../../dev/samples/createOptimizedHome';
import { stripPrices } from '../../src/domain/pricing/projectPrices';
import { assignProduct } from '../../src/domain/products/productEdits';
import { runTool } from '../support/editorActions';

const LONG_NAME =
  'Hand-scraped engineered European white oak, wide plank, natural matte oil finish';

function createUnfinishedHome() {
  const project = createOptimizedHome({ name: 'Unfinished' });
  const [living, kitchen, ...rooms] = project.plan.rooms;
  const [carpet, floorTile, wood, ...products] = project.plan.products;
  const plan = {
    ...project.plan,
    rooms: [{ ...living, closingGapMm: 40 }, kitchen, ...rooms],
    products: [
      { ...carpet, rollOptions: null },
      floorTile,
      { ...wood, name: LONG_NAME, pricing: null },
      ...products,
    ],
  };
  return {
    ...project,
    ...assignProduct(plan, { product: null, roomIds: [kitchen.id] }),
  };
}

function createBareHome() {
  const project = createOptimizedHome({ name: 'Bare' });
  const rooms = project.plan.rooms
    .slice(0, 1)
    .map(room => ({ ...room, productId: null }));
  return {
    ...project,
    plan: { ...project.plan, rooms, doors: [], stairs: [] },
  };
}

function createOptimizingProject() {
  const project = createLargeProject(150, { name: 'Optimizing' });
  const products = project.plan.products.map(product => ({
    ...product,
    rollOptions: { planningMethod: 'leastWaste' },
  }));
  return { ...project, plan: { ...project.plan, products } };
}

async function capturePricedHome(app, capture) {
  await app.getText('Still optimizing').waitFor({ state: 'hidden' });
  await capture(app, 'by-product');
  await app.page.getByRole('button', { name: /^Trellis loop carpet/ }).tap();
  await capture(app, 'roll-arithmetic');
  await app.tapButton('Close');
  await app.tapText('Porcelain tile');
  await capture(app, 'box-arithmetic');
  await app.tapButton('Close');
  await app.tapText('Carpet pad');
  await capture(app, 'underlayer');
  await app.tapButton('Close');
  await app.tapText('Tack strip');
  await app.page.getByLabel('Price (optional)').fill('0.45');
  await capture(app, 'accessory');
  await app.tapButton('Add to estimate');
  await capture(app, 'accessories');
  await app.tapText('Add a line');
  await app.page.getByLabel('Description').fill('Move furniture');
  await app.page.getByLabel('Quantity').fill('3');
  await app.page.getByLabel('Price each').fill('45');
  await capture(app, 'free-line');
  await app.tapButton('Save');
  await app.tapText('Discount');
  await app.page.getByLabel('Percent off').fill('5');
  await capture(app, 'discount');
  await app.tapButton('Save');
  await app.getText('Total').scrollIntoViewIfNeeded();
  await capture(app, 'totals');
  await app.tapText('By room');
  await capture(app, 'by-room');
  await app.getText('The rooms add up to').scrollIntoViewIfNeeded();
  await capture(app, 'rounding');
  await app.tapText('Bath');
  await capture(app, 'room-arithmetic');
}

export default async function captureEstimate({ openApp, capture }) {
  const app = await openApp({
    units: 'imperial',
    isPro: true,
    projects: [
      createOptimizedHome(),
      createUnfinishedHome(),
      stripPrices(createOptimizedHome({ name: 'Unpriced' })),
      createBareHome(),
      createOptimizingProject(),
    ],
  });
  async function openEstimate(projectName) {
    await app.restart();
    await app.openProject(projectName);
    await runTool(app, 'Estimate');
  }

  await openEstimate('Maple Street');
  await capturePricedHome(app, capture);
  await openEstimate('Unfinished');
  await capture(app, 'doubts');
  await app.page.getByText(/^Least waste saves/).scrollIntoViewIfNeeded();
  await capture(app, 'saving');
  await openEstimate('Unpriced');
  await capture(app, 'quantities-only');
  await app.getText('Add prices').scrollIntoViewIfNeeded();
  await capture(app, 'pricing-prompt');
  await openEstimate('Bare');
  await capture(app, 'empty');
  await app.restart();
  await app.openProject('Optimizing');
  await app.page.getByRole('button', { name: /Still optimizing/ }).tap();
  await capture(app, 'optimizing');
}
