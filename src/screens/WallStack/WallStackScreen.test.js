import { fireEvent, screen } from '@testing-library/react-native';
import { createSampleHome } from '../../../dev/samples/createSampleHome';
import { advanceTime, renderScreen } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { ROUTES } from '../../constants/routes';

// The sample bath is 96" high. Each wall has bands of 48", 8" and 16".
async function renderBathWall() {
  const project = createSampleHome();
  const findBath = ({ plan }) => plan.rooms.find(room => room.name === 'Bath');
  const stores = await renderScreen(ROUTES.wallStack, {
    projects: [project],
    settings: { units: 'imperial' },
    params: { projectId: project.id, wallId: findBath(project).walls[0].id },
  });
  return function listHeightsInches(wallIndex = 0) {
    const { walls } = findBath(
      stores.projects.getState().projectsById[project.id],
    );
    return walls[wallIndex].wallStack.map(band =>
      Math.round(band.heightMm / 25.4),
    );
  };
}

async function enterHeight(text) {
  fireEvent.changeText(screen.getByLabelText('Band height'), text);
  await advanceTime();
}

it('adds a band on top of the stack', async () => {
  const listHeightsInches = await renderBathWall();
  await pressButton('Add band');
  await enterHeight('12');
  await pressButton('Save band');
  expect(listHeightsInches()).toEqual([48, 8, 16, 12]);
});

it('adds one band when Save is tapped twice', async () => {
  const listHeightsInches = await renderBathWall();
  await pressButton('Add band');
  await enterHeight('12');
  fireEvent.press(screen.getByRole('button', { name: 'Save band' }));
  await pressButton('Save band');
  expect(listHeightsInches()).toHaveLength(4);
});

it('refuses a band above the ceiling at its field', async () => {
  const listHeightsInches = await renderBathWall();
  await pressButton('Add band');
  await enterHeight('25');
  await pressButton('Save band');
  expect(screen.getByText(/^Must be at most/)).toBeOnTheScreen();
  expect(listHeightsInches()).toEqual([48, 8, 16]);
});

it('says why a wall tiled to the ceiling takes no more bands', async () => {
  await renderBathWall();
  await pressButton('Add band');
  await pressButton('To ceiling');
  await pressButton('Save band');
  await pressButton('Add band');
  expect(screen.getByText(/tiled to the ceiling/)).toBeOnTheScreen();
});

it('changes only the shown wall', async () => {
  const listHeightsInches = await renderBathWall();
  await pressButton('Next wall');
  await pressButton('Move band 2 up');
  expect([listHeightsInches(0), listHeightsInches(1)]).toEqual([
    [48, 8, 16],
    [48, 16, 8],
  ]);
});

it('applies the stack to the whole room', async () => {
  const listHeightsInches = await renderBathWall();
  await pressButton('Move band 2 up');
  await pressButton('Apply to the whole room');
  expect(listHeightsInches(3)).toEqual([48, 16, 8]);
});

it('restores a removed band with Undo', async () => {
  const listHeightsInches = await renderBathWall();
  await pressButton(/^Band 2:/);
  await pressButton('Remove band');
  expect(listHeightsInches()).toEqual([48, 16]);
  await pressButton('Undo');
  expect(listHeightsInches()).toEqual([48, 8, 16]);
});

it('refuses a band that is thinner than any tile', async () => {
  await renderBathWall();
  await pressButton('Add band');
  await enterHeight('1.2 mm');
  await pressButton('Save band');
  expect(screen.getByText(/^Must be at least/)).toBeOnTheScreen();
});
