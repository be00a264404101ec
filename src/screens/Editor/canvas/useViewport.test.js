import { act, renderHook } from '@testing-library/react-native';
import { advanceTime } from '../../../../test/renderApp';
import { useViewport } from './useViewport';

const TARGET = { x: 10, y: 20, scale: 0.02 };
const OTHER_TARGET = { x: 300, y: 400, scale: 0.08 };

test('an animated move ends at its viewport', async () => {
  const { result } = renderHook(useViewport);

  act(() => result.current.moveViewport(TARGET));
  await advanceTime(1000);

  expect(result.current.liveViewport.get()).toMatchObject(TARGET);
});

test('the target is known before an animated move has rendered', () => {
  const { result } = renderHook(useViewport);

  act(() => {
    result.current.moveViewport(TARGET);
    expect(result.current.getTargetViewport()).toBe(TARGET);
  });
});

test('a move without animation applies at once', () => {
  const { result } = renderHook(useViewport);

  act(() => result.current.moveViewport(TARGET, { isAnimated: false }));

  expect(result.current.liveViewport.get()).toEqual(TARGET);
});

test('a gesture replaces a move that has not started', async () => {
  const { result } = renderHook(useViewport);
  const { moveViewport, commitGesture, liveViewport } = result.current;

  act(() => {
    moveViewport(TARGET);
    liveViewport.set(OTHER_TARGET);
    commitGesture(OTHER_TARGET);
  });
  await advanceTime(1000);

  expect(liveViewport.get()).toEqual(OTHER_TARGET);
});
