import { renderHook } from '@testing-library/react-native';
import { useShallowStableValue } from './useShallowStableValue';

function getSecondResult(firstValue, secondValue) {
  const { result, rerender } = renderHook(useShallowStableValue, {
    initialProps: firstValue,
  });
  rerender(secondValue);
  return result.current;
}

test('an equal array gives the previous one', () => {
  const firstIds = ['draw', 'grid'];

  expect(getSecondResult(firstIds, [...firstIds])).toBe(firstIds);
});

test('an object with a changed field replaces the previous one', () => {
  const secondScene = { levelId: 'attic' };

  expect(getSecondResult({ levelId: 'ground' }, secondScene)).toBe(secondScene);
});
