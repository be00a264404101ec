import { renderHook } from '@testing-library/react-native';
import { useResizeObserver } from './useResizeObserver';

/** Renders the hook with its ref on `view`, a stand-in for a native element. */
function renderObserver(view) {
  const sizes = [];
  const { result, rerender } = renderHook(() => {
    const viewProps = useResizeObserver(size => sizes.push(size));
    viewProps.ref.current = view;
    return viewProps;
  });
  return {
    sizes,
    rerender,
    fireLayout: layout => result.current.onLayout({ nativeEvent: { layout } }),
  };
}

test('the first render is measured without a layout event', () => {
  const { sizes } = renderObserver({ offsetWidth: 390, offsetHeight: 160 });

  expect(sizes).toEqual([{ width: 390, height: 160 }]);
});

test('a later render is measured without a layout event', () => {
  const view = { offsetWidth: 390, offsetHeight: 160 };
  const { sizes, rerender } = renderObserver(view);

  view.offsetHeight = 320;
  rerender();

  expect(sizes.at(-1)).toEqual({ width: 390, height: 320 });
});

test('a layout event that rounds to the same size is not reported', () => {
  const { sizes, fireLayout } = renderObserver({
    offsetWidth: 390,
    offsetHeight: 160,
  });

  fireLayout({ width: 390.3, height: 159.7 });

  expect(sizes).toHaveLength(1);
});

test('an empty layout is not reported', () => {
  const { sizes, fireLayout } = renderObserver({
    offsetWidth: 390,
    offsetHeight: 160,
  });

  fireLayout({ width: 0, height: 0 });

  expect(sizes).toHaveLength(1);
});
