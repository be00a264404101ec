import { act, renderHook } from '@testing-library/react-native';
import { useRollZoom } from './useRollZoom';

const ROLL_PLAN = {
  rollWidthMm: 4000,
  totalLengthMm: 20000,
  cuts: [{ lengthMm: 5000 }],
};

test('a second pinch continues from the zoom of the first', () => {
  const { result } = renderHook(() => useRollZoom(ROLL_PLAN, 400));
  const initialScale = result.current.scale;
  function pinchBy(scale) {
    const { onStart, onUpdate } = result.current.pinch.handlers;
    act(() => onStart());
    act(() => onUpdate({ scale }));
  }

  pinchBy(1.2);
  pinchBy(1.2);

  expect(result.current.scale).toBeCloseTo(initialScale * 1.44, 6);
});
