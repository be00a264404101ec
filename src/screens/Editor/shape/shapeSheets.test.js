import { fireEvent, screen } from '@testing-library/react-native';
import {
  createRectanglePlan,
  createTwoRoomPlan,
  getWallId,
  listDrawnLengths,
} from '../../../../test/planFixtures';
import { advanceTime } from '../../../../test/renderApp';
import { renderShapeComponent } from '../../../../test/renderShape';
import { createProduct } from '../../../domain/products/createProduct';
import { assignProduct } from '../../../domain/products/productEdits';
import { setWallLength } from '../../../domain/plan/setWallLength';
import AlcoveSheet from './AlcoveSheet';
import DisagreementSheet from './DisagreementSheet';
import DoorSheet from './DoorSheet';
import LayoutSheet from './LayoutSheet';
import LevelsSheet from './LevelsSheet';
import RoomDetailsSheet from './RoomDetailsSheet';

const selectWall = (plan, wallIndex) => ({
  selection: {
    kind: 'wall',
    roomId: plan.rooms[0].id,
    wallId: getWallId(plan, wallIndex),
  },
});
const selectRoom = plan => ({
  selection: { kind: 'room', roomId: plan.rooms[0].id },
});

async function press(...names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole(/^(button|radio)$/, { name }));
    await advanceTime();
  }
}

async function changeField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

test('a chimney breast goes into the room, measured from the right', async () => {
  const plan = createRectanglePlan();
  const { getProject } = await renderShapeComponent(
    AlcoveSheet,
    plan,
    selectWall(plan, 0),
  );
  await changeField('From left corner', '0.5');
  await press('Chimney breast', 'Measure from the other corner', 'Add to wall');
  expect(getProject().plan.rooms[0].vertices).toContainEqual({
    x: 3500,
    y: 600,
  });
});

test('an impossible edit shows its reason before it is saved', async () => {
  const plan = createRectanglePlan();
  await renderShapeComponent(AlcoveSheet, plan, selectWall(plan, 0));
  await changeField('Width', '5');
  expect(screen.getByText("That doesn't fit on this wall")).toBeOnTheScreen();
});

test('the door sheet names the two rooms that the door joins', async () => {
  const plan = createTwoRoomPlan();
  await renderShapeComponent(DoorSheet, plan, selectWall(plan, 1));
  expect(screen.getByText('Joins Room 1 and Room 2')).toBeOnTheScreen();
});

test('an 81-character room name is refused at its field', async () => {
  const plan = createRectanglePlan();
  await renderShapeComponent(RoomDetailsSheet, plan, selectRoom(plan));
  await changeField('Name', 'x'.repeat(81));
  await press('Save');
  expect(
    screen.getByText('A name can have at most 80 characters'),
  ).toBeOnTheScreen();
});

test('a quick-pick name that is taken gets a number', async () => {
  const { rooms, ...rest } = createTwoRoomPlan();
  const plan = { ...rest, rooms: [rooms[0], { ...rooms[1], name: 'Bedroom' }] };
  const { getProject } = await renderShapeComponent(
    RoomDetailsSheet,
    plan,
    selectRoom(plan),
  );
  await press('Bedroom', 'Save');
  expect(getProject().plan.rooms[0].name).toBe('Bedroom 2');
});

test('herringbone gives the room 20% waste', async () => {
  const bare = createRectanglePlan();
  const product = createProduct({
    name: 'Oak',
    type: 'wood',
    unitLenMm: 600,
    unitWidMm: 100,
    unitsPerBox: 20,
    wastePct: 10,
  });
  const { plan } = assignProduct(bare, {
    product,
    roomIds: [bare.rooms[0].id],
    stairsIds: [],
  });
  const { getProject } = await renderShapeComponent(
    LayoutSheet,
    plan,
    selectRoom(plan),
  );
  await press('Herringbone', 'Save');
  expect(getProject().plan.rooms[0].wastePct).toBe(20);
});

test('a new level is shown at once', async () => {
  const onLevelChange = jest.fn();
  const { getProject } = await renderShapeComponent(
    LevelsSheet,
    createRectanglePlan(),
    {
      onLevelChange,
    },
  );
  await press('Add level', 'Save');
  expect(onLevelChange).toHaveBeenCalledWith(getProject().plan.levels[1].id);
});

test.each([
  ['Close', [5000, 3000, 5000, 3000]],
  ['Measure it again', [4000, 3000, 4000, 3000]],
])('"%s" on a disagreement leaves the lengths %j', async (name, expected) => {
  const plan = createRectanglePlan({ source: 'typed' });
  const { disagreement } = setWallLength(plan, {
    wallId: getWallId(plan, 0),
    lengthMm: 5000,
  });
  const { getProject } = await renderShapeComponent(DisagreementSheet, plan, {
    disagreement,
  });
  await press(name);
  expect(listDrawnLengths(getProject().plan)).toEqual(expected);
});

test('a door width in meters without its unit is refused', async () => {
  const plan = createRectanglePlan();
  await renderShapeComponent(DoorSheet, plan, selectWall(plan, 0));
  await changeField('Width', '1.2');
  await press('Add door');
  expect(screen.getByText('Must be at least 300 mm')).toBeOnTheScreen();
});
