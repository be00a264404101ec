import { screen } from '@testing-library/react-native';
import { createPlan, listDrawnLengths } from '../../../../test/planFixtures';
import { pressButtons, renderEditor } from '../../../../test/renderEditor';
import { enterText, pressControl } from '../../../../test/userActions';

/** Opens wall-by-wall drawing and returns a getter for the stored project. */
async function openWallByWall() {
  const { projects } = await renderEditor(createPlan([]));
  await pressButtons(/^Wall by wall/);
  return () => Object.values(projects.getState().projectsById)[0];
}

async function enterTwoWalls() {
  const getProject = await openWallByWall();
  await pressButtons('4', 'Add', '3', 'Add');
  return getProject;
}

const listDraftLengths = ({ outlineDraft }) =>
  outlineDraft.walls.map(wall => wall.lengthMm);

test('the room closes by itself at its start', async () => {
  const getProject = await enterTwoWalls();
  await pressButtons('4', 'Add', '3', 'Add');
  expect(listDrawnLengths(getProject().plan)).toEqual([4000, 3000, 4000, 3000]);
});

test.each(['Step back a wall', 'Undo'])(
  '"%s" removes the last wall',
  async name => {
    const getProject = await enterTwoWalls();
    await pressButtons(name);
    expect(listDraftLengths(getProject())).toEqual([4000]);
  },
);

test('an earlier wall can be corrected', async () => {
  const getProject = await enterTwoWalls();
  await pressButtons(/Correct a wall/, 'Wall 1, 4000 mm', '5', 'Save');
  expect(listDraftLengths(getProject())).toEqual([5000, 3000]);
});

test('a diagonal gives the turn', async () => {
  const getProject = await enterTwoWalls();
  await pressButtons('3', 'Other angle');
  await pressControl('radio', 'By diagonal');
  await enterText('Diagonal', '3');
  await pressButtons('Use this direction');
  // An equilateral triangle turns 120° from pointing down.
  expect(getProject().outlineDraft.walls[2].angleRad).toBeCloseTo(
    (210 * Math.PI) / 180,
  );
});

test('a blank length is refused', async () => {
  await openWallByWall();
  await pressButtons('Add');
  expect(screen.getByRole('alert')).toBeOnTheScreen();
});

test('"Finish later" saves the typed length as a wall', async () => {
  const getProject = await enterTwoWalls();
  await pressButtons('2', 'Finish later');
  expect(listDraftLengths(getProject())).toEqual([4000, 3000, 2000]);
});

test('"Finish later" reports a typed length that is invalid', async () => {
  await enterTwoWalls();
  await pressButtons('0', 'Finish later');
  expect(screen.getByText(/^The typed length was not saved/)).toBeOnTheScreen();
});

test('the plan offers to continue an unfinished room', async () => {
  await enterTwoWalls();
  await pressButtons('Finish later', 'Continue');
  expect(screen.getByText('Wall 3')).toBeOnTheScreen();
});
