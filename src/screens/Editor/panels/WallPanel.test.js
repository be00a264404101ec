import { screen } from '@testing-library/react-native';
import {
  createPlan,
  createRectanglePlan,
  getWallId,
  createPoints,
  listDrawnLengths,
} from '../../../../test/planFixtures';
import { pressButtons, renderEditor } from '../../../../test/renderEditor';

const openWall = (plan, wallIndex = 0) =>
  renderEditor(plan, {
    selection: { kind: 'wall', wallId: getWallId(plan, wallIndex) },
  });

test('Next saves the length and selects the following wall', async () => {
  const { getPlan } = await openWall(createRectanglePlan());

  await pressButtons('5', '1', '0', 'cm', 'Next');

  expect(getPlan().rooms[0].walls[0]).toMatchObject({
    lengthMm: 5100,
    source: 'typed',
  });
  expect(screen.getByText(/^Wall 2 of 4/)).toBeOnTheScreen();
});

test('the field shows how a bare number will be read', async () => {
  await openWall(createRectanglePlan());

  await pressButtons('3', 'Decimal point', '2');

  expect(screen.getByText('= 3200 mm')).toBeOnTheScreen();
});

test('Next without typing keeps the wall unmeasured', async () => {
  const plan = createRectanglePlan();
  const { getPlan } = await openWall(plan);

  await pressButtons('Next');

  expect(getPlan()).toEqual(plan);
});

test.each([
  ['blank', ['4', 'Backspace'], /Enter a length/],
  [
    'unreadable',
    ['1', 'Decimal point', 'Decimal point', '2'],
    /length|number/i,
  ],
  ['zero', ['0'], /more than zero/],
  ['over 100 m', ['1', '0', '1', 'm'], /at most/],
])(
  'a length that is %s gets a message at the field and changes nothing',
  async (_, keys, expectedMessage) => {
    const plan = createRectanglePlan();
    const { getPlan } = await openWall(plan);

    await pressButtons(...keys, 'Next');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getPlan()).toEqual(plan);
  },
);

test('a length that would cross walls is refused at the field', async () => {
  const uShape = createPoints(
    [0, 0],
    [2000, 0],
    [2000, 2000],
    [4000, 2000],
    [4000, 0],
    [6000, 0],
    [6000, 4000],
    [0, 4000],
  );
  const plan = createPlan([uShape], { source: 'typed' });
  plan.rooms[0].walls[3].source = null;
  const { getPlan } = await openWall(plan, 1);

  await pressButtons('9', 'Next');

  expect(screen.getByRole('alert')).toHaveTextContent(/Walls cross/);
  expect(getPlan()).toEqual(plan);
});

test('going back saves a length that was typed', async () => {
  const { getPlan } = await openWall(createRectanglePlan());

  await pressButtons('6', 'Back');

  expect(listDrawnLengths(getPlan())[0]).toBe(6000);
});

test('another wall opens with the digits after the fractions were shown', async () => {
  const plan = createRectanglePlan();
  await renderEditor(plan, {
    selection: { kind: 'wall', wallId: getWallId(plan, 0) },
    settings: { units: 'imperial' },
  });

  await pressButtons('Fractions', 'Done', 'Walls', /^Wall 2/);

  expect(screen.getByRole('button', { name: '7' })).toBeOnTheScreen();
});

test('a length that disagrees with the others asks before it changes anything', async () => {
  const plan = createRectanglePlan({ source: 'typed' });
  const { getPlan } = await openWall(plan);

  await pressButtons('6', 'Next');

  expect(screen.getByText(/opposite wall to match/)).toBeOnTheScreen();
  expect(getPlan()).toEqual(plan);
});

test('Undo selects the wall whose length it took back', async () => {
  await openWall(createRectanglePlan());

  await pressButtons('6', 'Next', 'Undo');

  expect(screen.getByText(/^Wall 1 of 4/)).toBeOnTheScreen();
});
