import { act, renderHook } from '@testing-library/react-native';
import { createRectanglePlan } from '../../../../test/planFixtures';
import { getLevelBounds } from '../../../domain/drawing/levelBounds';
import { resolveSelection } from '../../../domain/editing/resolveSelection';
import { useAutoFraming } from './useAutoFraming';
import { useViewport } from './useViewport';

const SIZE = { width: 390, height: 730 };
const plan = createRectanglePlan();
const levelId = plan.levels[0].id;
const editor = {
  plan,
  levelId,
  levelBounds: getLevelBounds(plan, levelId),
  selection: null,
  mode: 'select',
  outline: null,
  fitRequestCount: 0,
};

/** `selectRoom()` also makes the dock taller, as the room's card does. */
function renderFraming() {
  const dock = { offsetWidth: SIZE.width, offsetHeight: 160 };
  const { result, rerender } = renderHook(
    selection => {
      const viewportState = useViewport();
      const { dockProps } = useAutoFraming({
        editor: { ...editor, selection },
        viewportState,
        size: SIZE,
      });
      dockProps.ref.current = dock;
      return viewportState;
    },
    { initialProps: null },
  );
  function selectRoom() {
    dock.offsetHeight = 300;
    rerender(
      resolveSelection(plan, { kind: 'room', roomId: plan.rooms[0].id }),
    );
  }
  return { result, selectRoom };
}

test("revealing a room that its card covers keeps the user's zoom", () => {
  const { result, selectRoom } = renderFraming();
  act(() => result.current.commitGesture({ x: 100, y: 500, scale: 0.02 }));

  selectRoom();

  expect(result.current.viewport.y).toBeLessThan(500);
  expect(result.current.viewport.scale).toBe(0.02);
});
