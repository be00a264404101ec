import { fireEvent, screen } from '@testing-library/react-native';
import {
  createCarpet,
  createFlight,
  createJob,
} from '../../../test/estimateFixtures';
import { advanceTime, renderScreen } from '../../../test/renderApp';
import { enterText, pressButton, pressText } from '../../../test/userActions';
import { ROUTES } from '../../constants/routes';

async function openStairs(planFields = {}) {
  const project = createJob(planFields);
  const stores = await renderScreen(ROUTES.stairs, {
    params: { projectId: project.id, stairsId: planFields.stairs?.[0].id },
    projects: [project],
    settings: { units: 'metric' },
  });
  return () => stores.projects.getState().projectsById[project.id].plan;
}

test('a landing adds to the area as it is typed', async () => {
  await openStairs({ stairs: [createFlight(null)] });
  await pressText('With landing');
  await enterText('Landing length', '1800');
  expect(screen.getByText('6.54 m²')).toBeOnTheScreen();
});

test('a carpeted flight lists its pieces and cuts', async () => {
  const carpet = createCarpet();
  await openStairs({ products: [carpet], stairs: [createFlight(carpet)] });
  expect(screen.getByText('530 × 975 mm')).toBeOnTheScreen();
  expect(screen.getByText('3 cuts from a 4 m roll')).toBeOnTheScreen();
});

test.each([
  ['Steps', '101', 'Enter a whole number from 1 to 100'],
  ['Riser', '1800', 'Must be at most 400 mm'],
  ['Winder steps', '14', 'Enter a whole number from 0 to 13'],
])('%s of %s is refused at the field', async (label, text, message) => {
  const getPlan = await openStairs();
  await enterText(label, text);
  await pressButton('Add to plan');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getPlan().stairs).toEqual([]);
});

test('a double tap adds one flight', async () => {
  const getPlan = await openStairs();
  const button = screen.getByRole('button', { name: 'Add to plan' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
  expect(getPlan().stairs).toHaveLength(1);
});

test('a chosen product is copied into the project with the flight', async () => {
  const getPlan = await openStairs();
  await pressText('Choose a product');
  await pressText('Plush carpet');
  await pressButton('Add to plan');
  expect(getPlan().stairs[0].productId).toBe(getPlan().products[0].id);
});

test('Undo brings a deleted flight back', async () => {
  const stairs = [createFlight(null)];
  const getPlan = await openStairs({ stairs });
  await pressButton('Delete stairs');
  expect(getPlan().stairs).toEqual([]);
  await pressText('Undo');
  expect(getPlan().stairs).toEqual(stairs);
});

test('leaving with typed changes asks first', async () => {
  await openStairs();
  await enterText('Steps', '9');
  await pressButton('Back');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a new flight is selected on the plan, ready to be moved', async () => {
  await openStairs();
  await pressButton('Add to plan');
  expect(screen.getByRole('button', { name: 'Deselect' })).toBeOnTheScreen();
});
