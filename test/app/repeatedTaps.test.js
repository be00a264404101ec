import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import ConfirmSheet from '../../src/components/ConfirmSheet';
import { addLevel } from '../../src/domain/plan/levelEdits';
import { deleteRoom } from '../../src/domain/plan/roomEdits';
import LevelsSheet from '../../src/screens/Editor/shape/LevelsSheet';
import SplitSheet from '../../src/screens/Editor/shape/SplitSheet';
import { createRectanglePlan, getWallId } from '../planFixtures';
import { renderComponent, renderScreen } from '../renderApp';
import { renderShapeComponent } from '../renderShape';
import { createCarpetProject } from '../rollPlanFixtures';
import { doubleTap, enterText, pressButton, pressText } from '../userActions';

const getProject = (stores, { id }) =>
  stores.projects.getState().projectsById[id];

test('the buttons of a closing sheet are disabled', async () => {
  function Confirmation() {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <ConfirmSheet
        isVisible={isVisible}
        title="Delete it?"
        confirmLabel="Delete"
        onConfirm={() => setIsVisible(false)}
      />
    );
  }
  await renderComponent(<Confirmation />);
  const button = screen.getByRole('button', { name: 'Delete' });

  fireEvent.press(button);

  expect(button).toBeDisabled();
});

describe('a double tap', () => {
  test('splits a wall once, without an error', async () => {
    const plan = createRectanglePlan();
    const wallId = getWallId(plan, 0);
    const { getPlan } = await renderShapeComponent(SplitSheet, plan, {
      selection: { kind: 'wall', roomId: plan.rooms[0].id, wallId },
    });
    await doubleTap('Split wall');
    expect(getPlan().rooms[0].walls).toHaveLength(5);
    expect(screen.queryByText("That doesn't fit on this wall")).toBeNull();
  });

  test('adds one catalog product', async () => {
    const { catalog } = await renderScreen('productForm');
    const initialCount = catalog.getState().products.length;
    await enterText('Name', 'Twist pile');
    await doubleTap('Save product');
    expect(catalog.getState().products).toHaveLength(initialCount + 1);
  });

  test('adds one line to the estimate', async () => {
    const project = createCarpetProject({ Study: [4000, 3000] });
    const stores = await renderScreen('estimate', {
      params: { projectId: project.id },
      projects: [project],
    });
    await pressText('Add a line');
    await enterText('Description', 'Delivery');
    await doubleTap('Save');
    expect(getProject(stores, project).pricing.lines).toHaveLength(1);
  });

  test('adds one tag', async () => {
    const { tags } = await renderScreen('manageTags');
    await enterText('New tag', 'Retail');
    await doubleTap('Add tag');
    expect(tags.getState().tags).toHaveLength(1);
  });
});

describe('Undo on the notice of a deleted level', () => {
  let sheet;

  beforeEach(async () => {
    const { plan } = addLevel(createRectanglePlan(), { name: 'Attic' });
    sheet = await renderShapeComponent(LevelsSheet, plan);
    await pressButton('Delete Attic');
  });

  test('restores the level', async () => {
    await pressText('Undo');
    expect(sheet.getPlan().levels).toHaveLength(2);
  });

  test('does not undo a later edit', async () => {
    act(() => {
      sheet.applyEdit(plan => deleteRoom(plan, { roomId: plan.rooms[0].id }));
    });
    await pressText('Undo');
    expect(sheet.getPlan().rooms).toEqual([]);
  });
});
