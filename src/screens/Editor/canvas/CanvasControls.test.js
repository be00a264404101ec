import {
  createRectanglePlan,
  getWallId,
  listDrawnLengths,
} from '../../../../test/planFixtures';
import { pressButtons, renderEditor } from '../../../../test/renderEditor';

// The controls keep their first render, as they do while a background render is late.
jest.mock(
  '../../../components/Deferred',
  () =>
    function FrozenDeferred({ children }) {
      return require('react').useState(children)[0];
    },
);

function openFirstWall() {
  const plan = createRectanglePlan();
  return renderEditor(plan, {
    selection: { kind: 'wall', wallId: getWallId(plan, 0) },
  });
}

test('an outdated Done saves the length that was typed since', async () => {
  const { getPlan } = await openFirstWall();

  await pressButtons('6', 'Done');

  expect(listDrawnLengths(getPlan())[0]).toBe(6000);
});

test('an outdated Done does nothing without a selected wall', async () => {
  const { editor } = await openFirstWall();
  await pressButtons('6', 'Done', 'Deselect');

  await pressButtons('Done');

  expect(editor.getState().pastPlans).toHaveLength(1);
});
