import { createLargeProject } from '../../dev/samples/createLargeProject';
import { createSampleHome } from '../../dev/samples/createSampleHome';
import { createSampleProducts } from '../../dev/samples/createSampleProducts';
import { ROUTES } from '../../src/constants/routes';
import { createStarterProducts } from '../../src/domain/products/createStarterProducts';
import { runTool } from '../support/editorActions';
import { openRoute } from '../support/openRoute';

async function openCatalog(app) {
  await app.tapButton('Settings');
  await app.tapText('Product catalog');
}

async function captureCatalogSearch({ openApp, capture }) {
  const app = await openApp({
    catalogProducts: [
      ...createStarterProducts({ units: 'metric', defaultWastePct: 10 }),
      ...Object.values(createSampleProducts()),
    ],
  });
  await openCatalog(app);
  const searchField = app.page.getByLabel('Search products').last();
  await searchField.fill('oak');
  await capture(app, 'catalog-search');
  await searchField.fill('cork');
  await capture(app, 'catalog-no-matches');
}

async function captureEmptyStates({ openApp, capture }) {
  const project = createLargeProject(0);
  const app = await openApp({ projects: [project], catalogProducts: [] });
  await openCatalog(app);
  await capture(app, 'catalog-empty');
  await openRoute(app, ROUTES.assignProduct, { projectId: project.id });
  await capture(app, 'assign-empty-plan');
}

async function captureCatalog(app, capture) {
  await openCatalog(app);
  await capture(app, 'catalog');
  await app.tapText('Patterned carpet');
  await capture(app, 'form-roll');
  await app.getText('Color in 3D').scrollIntoViewIfNeeded();
  await capture(app, 'form-prices');
  await app.tapButton('Delete product');
  await capture(app, 'delete');
  await app.tapButton('Cancel');
  await app.tapButton('Back');
  await app.tapButton('New product');
  await app.page.getByRole('radio', { name: 'Tile' }).tap();
  await app.tapButton('Save product');
  await capture(app, 'form-errors');
}

async function captureAssignment(app, capture) {
  await app.openProject('Maple Street');
  await runTool(app, 'Product');
  await capture(app, 'assign-nothing-selected');
  await app.page.getByRole('checkbox', { name: /^Kitchen/ }).tap();
  await capture(app, 'assign');
  await app.tapButton('Waste 10%');
  await capture(app, 'room-waste');
  await app.tapButton('Close');
  await app.swipe(app.getText('Porcelain tile'), { dy: -200 });
  await app.tapText('Oak plank');
  await app.tapButton('Edit product');
  await app.page.getByLabel('Material price', { exact: true }).fill('6.49');
  await capture(app, 'form-project-copy');
  await app.tapButton('Save product');
  await app.getText('Update from catalog').scrollIntoViewIfNeeded();
  await capture(app, 'catalog-update');
}

export default async function captureProducts({ openApp, capture }) {
  const app = await openApp({
    units: 'imperial',
    projects: [createSampleHome()],
  });
  await captureCatalog(app, capture);
  await app.restart();
  await captureAssignment(app, capture);
  await captureCatalogSearch({ openApp, capture });
  await captureEmptyStates({ openApp, capture });
}
