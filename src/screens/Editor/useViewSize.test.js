import { act, renderHook } from '@testing-library/react-native';
import { useViewSize } from './useViewSize';

/** Renders the hook with its ref on `view`, a stand-in for a native element. */
function renderViewSize(view) {
  const { result, rerender } = renderHook(() => {
    const [size, { ref, onLayout }] = useViewSize();
    ref.current = view;
    return { size, onLayout };
  });
  return {
    getSize: () => result.current.size,
    rerender,
    fireLayout: layout =>
      act(() => result.current.onLayout({ nativeEvent: { layout } })),
  };
}

test('the first render is measured without a layout event', () => {
  const { getSize } = renderViewSize({ offsetWidth: 390, offsetHeight: 160 });

  expect(getSize()).toEqual({ width: 390, height: 160 });
});

test('a later render is measured without a layout event', () => {
  const view = { offsetWidth: 390, offsetHeight: 160 };
  const { getSize, rerender } = renderViewSize(view);

  view.offsetHeight = 320;
  rerender();

  expect(getSize()).toEqual({ width: 390, height: 320 });
});

test('a layout event that rounds to the same size changes nothing', () => {
  const { getSize, fireLayout } = renderViewSize({
    offsetWidth: 390,
    offsetHeight: 160,
  });
  const measuredSize = getSize();

  fireLayout({ width: 390.3, height: 159.7 });

  expect(getSize()).toBe(measuredSize);
});

test('an empty layout keeps the last size', () => {
  const view = { offsetWidth: 390, offsetHeight: 160 };
  const { getSize, fireLayout } = renderViewSize(view);

  Object.assign(view, { offsetWidth: 0, offsetHeight: 0 });
  fireLayout({ width: 0, height: 0 });

  expect(getSize()).toEqual({ width: 390, height: 160 });
});
