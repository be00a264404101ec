import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  createPlan,
  createRectanglePlan,
  createTwoRoomPlan,
  enterLengths,
} from '../../../test/planFixtures';
import { advanceTime, renderComponent } from '../../../test/renderApp';
import {
  createProjectWithPlan,
  layOutEditor,
  pressButtons,
  renderEditor,
} from '../../../test/renderEditor';
import { doubleTap } from '../../../test/userActions';
import EditorScreen from './EditorScreen';

const openRoom = (plan, roomIndex = 0) =>
  renderEditor(plan, {
    selection: { kind: 'room', roomId: plan.rooms[roomIndex].id },
  });

describe('an empty project', () => {
  test('offers the ways to add a room', async () => {
    await renderEditor(createPlan([]));

    expect(screen.getByText('Add your first room')).toBeOnTheScreen();
  });

  test('Rectangle adds a room with its first wall selected', async () => {
    await renderEditor(createPlan([]));

    await pressButtons('Rectangle');

    expect(screen.getByText(/^Wall 1 of 4/)).toBeOnTheScreen();
  });

  test('a tool that cannot act yet says why', async () => {
    await renderEditor(createPlan([]));

    await pressButtons('Product');

    expect(screen.getByText('Draw a room first')).toBeOnTheScreen();
  });
});

describe('a selected room', () => {
  test('says how many walls are left to measure', async () => {
    await openRoom(enterLengths(createRectanglePlan(), [4000]).plan);

    expect(
      screen.getByRole('button', { name: '1 wall left' }),
    ).toBeOnTheScreen();
  });

  test('accepting a closing gap removes "Check measurements"', async () => {
    await openRoom(
      enterLengths(createRectanglePlan(), [4000, 3000, 3750]).plan,
    );

    await pressButtons('Check measurements', 'Accept the gap');

    expect(
      screen.queryByRole('button', { name: 'Check measurements' }),
    ).toBeNull();
  });

  test('Undo brings back a deleted room', async () => {
    const plan = createTwoRoomPlan();
    const { getPlan } = await openRoom(plan);

    await pressButtons('Delete');
    expect(getPlan().rooms).toHaveLength(1);
    await pressButtons('Undo');

    expect(getPlan()).toEqual(plan);
  });

  test('a double tap on Duplicate makes one copy', async () => {
    const { getPlan } = await openRoom(createRectanglePlan());
    const button = screen.getByRole('button', { name: 'Duplicate' });

    fireEvent.press(button);
    fireEvent.press(button);

    expect(getPlan().rooms).toHaveLength(2);
  });

  test('an 81-character name gets a message and changes nothing', async () => {
    const plan = createRectanglePlan();
    const { getPlan } = await openRoom(plan);
    await pressButtons(/Edit name and details/);

    fireEvent.changeText(screen.getByLabelText('Name'), 'x'.repeat(81));
    await pressButtons('Save');

    expect(screen.getByText(/at most 80 characters/)).toBeOnTheScreen();
    expect(getPlan()).toEqual(plan);
  });

  test('on another level opens that level', async () => {
    const plan = createTwoRoomPlan();
    plan.levels.push({ id: 'upstairs', name: 'Upstairs' });
    plan.rooms[1].levelId = 'upstairs';

    await openRoom(plan, 1);
    await pressButtons('Deselect');

    expect(
      screen.getByRole('button', { name: 'Level: Upstairs' }),
    ).toBeOnTheScreen();
  });
});

test('a selection that is not on the plan is ignored', async () => {
  await renderEditor(createRectanglePlan(), {
    selection: { kind: 'wall', wallId: 'deleted' },
  });

  expect(screen.getByText('1 room · 12.00 m²')).toBeOnTheScreen();
});

test('a screen reader reaches a wall through the lists', async () => {
  await renderEditor(createTwoRoomPlan());

  fireEvent(screen.getByLabelText('Floor plan'), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await advanceTime();
  await pressButtons(/^Room 2/, 'Walls', /^Wall 3/);

  expect(screen.getByText(/^Wall 3 of 4/)).toBeOnTheScreen();
});

test('the VoiceOver double tap on the plan lists the rooms', async () => {
  await renderEditor(createTwoRoomPlan());

  fireEvent(screen.getByLabelText('Floor plan'), 'accessibilityTap');
  await advanceTime();

  expect(screen.getByRole('button', { name: /^Room 2/ })).toBeOnTheScreen();
});

describe('More', () => {
  test('reaches a tool when the toolbar is empty', async () => {
    const { getPlan } = await renderEditor(createPlan([]), {
      settings: { toolbar: [] },
    });

    await pressButtons('More', 'L-shape');

    expect(getPlan().rooms[0].walls).toHaveLength(6);
  });

  test('pins a tool to the end of the toolbar', async () => {
    const { settings } = await renderEditor(createPlan([]), {
      settings: { toolbar: ['draw'] },
    });

    await pressButtons('More', 'Pin Stairs');

    expect(settings.getState().toolbar).toEqual(['draw', 'stairs']);
  });

  test('a double tap on a pin leaves the tool unpinned', async () => {
    const { settings } = await renderEditor(createPlan([]), {
      settings: { toolbar: ['draw'] },
    });
    await pressButtons('More');

    await doubleTap('Pin Stairs');

    expect(settings.getState().toolbar).toEqual(['draw']);
  });

  test('says how to make room on a full toolbar', async () => {
    const toolbar = [
      'draw',
      'rectangle',
      'lShape',
      'undo',
      'redo',
      'grid',
      'fit',
      'photos',
    ];
    await renderEditor(createPlan([]), { settings: { toolbar } });

    await pressButtons('More', 'Pin Stairs');

    expect(screen.getByText(/Unpin one to make room/)).toBeOnTheScreen();
  });
});

test.each([
  ['canvas-pan', { changeX: 5, changeY: 3, numberOfPointers: 1 }],
  [
    'canvas-pinch',
    { focalX: 100, focalY: 100, scaleChange: 1.1, numberOfPointers: 2 },
  ],
])('%s causes no React render until it ends', async (testId, event) => {
  const project = createProjectWithPlan(createTwoRoomPlan());
  const onRender = jest.fn();
  await renderComponent(
    <Profiler id="editor" onRender={onRender}>
      <EditorScreen route={{ params: { projectId: project.id } }} />
    </Profiler>,
    { projects: [project] },
  );
  await layOutEditor();
  const { handlers } = getByGestureTestId(testId);
  onRender.mockClear();

  for (let frame = 0; frame < 10; frame += 1) {
    act(() => handlers.onChange(event));
    await advanceTime(16);
  }
  expect(onRender).not.toHaveBeenCalled();

  act(() => handlers.onEnd(event, true));
  await advanceTime();
  expect(onRender).toHaveBeenCalled();
});
