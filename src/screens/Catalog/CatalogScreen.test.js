import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderApp';
import { enterText, pressButton, pressText } from '../../../test/userActions';
import { ROUTES } from '../../constants/routes';

const openCatalog = () =>
  renderScreen(ROUTES.catalog, {
    settings: { units: 'metric', currency: 'USD' },
  });

test('a new tile is listed with its size and price', async () => {
  await openCatalog();
  await pressButton('New product');
  await enterText('Name', 'Terrazzo');
  await pressText('Tile');
  await enterText('Tile length', '60 cm');
  await enterText('Tile width', '600');
  await enterText('Tiles per box', '4');
  await enterText('Material price', '39,90');
  await pressButton('Save product');
  expect(
    screen.getByText(/^600 × 600 mm · 1.44 m² a box · .*39[.,]90/),
  ).toBeOnTheScreen();
});

test('a product without a name is refused at the field', async () => {
  const { catalog } = await openCatalog();
  await pressButton('New product');
  await pressButton('Save product');
  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  expect(catalog.getState().isCustomized).toBe(false);
});

test('a product is deleted after confirmation', async () => {
  await openCatalog();
  await pressText('Oak plank');
  await pressButton('Delete product');
  await pressButton('Delete');
  expect(screen.getByText('7 products')).toBeOnTheScreen();
});
