import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderScreen } from '../../../test/renderApp';
import { createCarpetProject } from '../../../test/rollPlanFixtures';
import { doubleTap, pressButton, pressText } from '../../../test/userActions';

const HOME = { Lounge: [6000, 5000], Study: [3900, 3000] };

async function renderSheet(project, params) {
  const stores = await renderScreen('cutSheet', {
    params: { projectId: project.id, ...params },
    projects: [project],
    settings: { units: 'metric' },
  });
  await advanceTime();
  return stores;
}

const getCutRow = number =>
  screen.getByRole('button', { name: new RegExp(`^Cut ${number},`) });
const listCutNumbers = () =>
  screen
    .getAllByRole('button', { name: /^Cut \d+,/ })
    .map(row => Number(row.props.accessibilityLabel.match(/\d+/)[0]));

async function saveOption(label, text) {
  fireEvent.press(screen.getByRole('button', { name: 'Cutting options' }));
  await advanceTime();
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressText('Save');
}

test('a project without rooms offers to draw one', async () => {
  await renderSheet(createCarpetProject({}));
  expect(screen.getByText('Draw a room')).toBeOnTheScreen();
});

test('a project without a roll product offers to assign one', async () => {
  const project = createCarpetProject(HOME);
  const rooms = project.plan.rooms.map(room => ({ ...room, productId: null }));
  await renderSheet({ ...project, plan: { ...project.plan, rooms } });
  expect(screen.getByText('Assign product')).toBeOnTheScreen();
});

test("a second tap on a row closes only that row's details", async () => {
  await renderSheet(createCarpetProject(HOME));
  fireEvent.press(getCutRow(1));
  fireEvent.press(getCutRow(2));

  fireEvent.press(getCutRow(1));

  expect(getCutRow(1)).toBeCollapsed();
  expect(getCutRow(2)).toBeExpanded();
});

test('a long press gives haptic feedback', async () => {
  const { services } = await renderSheet(createCarpetProject(HOME));
  fireEvent(getCutRow(2), 'longPress');
  await advanceTime();
  expect(services.haptics.controls.playedEffects).toEqual(['impact']);
});

test('the accessibility action moves a cut to the top', async () => {
  await renderSheet(createCarpetProject(HOME));
  fireEvent(getCutRow(3), 'accessibilityAction', {
    nativeEvent: { actionName: 'toggleFirstCut' },
  });
  await advanceTime();
  expect(listCutNumbers()).toEqual([3, 1, 2]);
});

test('a double tap on the menu stars a cut in one undo step', async () => {
  const { editor } = await renderSheet(createCarpetProject(HOME));
  fireEvent(getCutRow(3), 'longPress');
  await advanceTime();
  await doubleTap('Set as First Cut');
  expect(editor.getState().pastPlans).toHaveLength(1);
});

test("a second tap in a cut's details clears the star that the first set", async () => {
  await renderSheet(createCarpetProject(HOME));
  await pressButton(/^Cut 3,/);
  await doubleTap('Set as First Cut');
  expect(listCutNumbers()).toEqual([1, 2, 3]);
});

test('a star whose piece is gone clears with a message', async () => {
  const project = createCarpetProject(HOME);
  const stores = await renderSheet({
    ...project,
    plan: { ...project.plan, firstCutKey: 'carpet/Study/0' },
  });
  act(() => {
    stores.editor.getState().applyEdit(project.id, plan => ({
      plan: { ...plan, rooms: plan.rooms.slice(0, 1) },
    }));
  });
  await advanceTime();
  expect(screen.getByText(/its star was cleared/)).toBeOnTheScreen();
});

test('the saving shows before switching to Least waste', async () => {
  await renderSheet(createCarpetProject({ Study: [3900, 3000] }));
  expect(screen.getByText('Least waste saves 0.90 m')).toBeOnTheScreen();
});

test('switching to Least waste changes the total', async () => {
  await renderSheet(createCarpetProject({ Study: [3900, 3000] }));
  await pressText('Least waste');
  expect(screen.getByText('3.08 m')).toBeOnTheScreen();
});

test('the sheet says why Least waste saves nothing', async () => {
  await renderSheet(
    createCarpetProject({ Lounge: [6000, 3900], Study: [3900, 6000] }),
  );
  expect(
    screen.getByText(/Standard turns each room separately/),
  ).toBeOnTheScreen();
});

test('a new trim changes the cuts', async () => {
  await renderSheet(createCarpetProject({ Study: [4000, 3000] }));
  await saveOption('Trim', '100');
  expect(screen.getByText('4100 × 3100 mm')).toBeOnTheScreen();
});

test('a maximum roll length below the longest piece is refused', async () => {
  await renderSheet(createCarpetProject(HOME));
  await saveOption('Maximum roll length', '5 m');
  expect(screen.getByText('Must be at least 6075 mm')).toBeOnTheScreen();
});

test('one tap adds a fill to a tight fit', async () => {
  await renderSheet(createCarpetProject({ Study: [5000, 3980] }), {
    roomId: 'Study',
  });
  await pressText('Add fill');
  expect(screen.getByText('Total roll length 10.15 m')).toBeOnTheScreen();
});

test('a typed seam position changes the strip widths', async () => {
  await renderSheet(createCarpetProject(HOME), { roomId: 'Lounge' });
  fireEvent.changeText(screen.getByLabelText('Seam from the top edge'), '3 m');
  await advanceTime();
  await pressText('Move seam');
  await pressText('Done');
  expect(screen.getByText('6075 × 2075 mm')).toBeOnTheScreen();
});

test('the fill moves to the other side', async () => {
  await renderSheet(createCarpetProject(HOME), { roomId: 'Lounge' });
  await pressText('Put the fill on the other side');
  expect(screen.getByLabelText('Seam from the top edge')).toHaveDisplayValue(
    '1000 mm',
  );
});
