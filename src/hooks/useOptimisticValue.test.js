import { act, renderHook } from '@testing-library/react-native';
import { advanceTime } from '../../test/renderApp';
import { useOptimisticValue } from './useOptimisticValue';

/** Changes a control whose `value` stays 'saved' to each of `nextValues`, before any paint. */
function changeValues(...nextValues) {
  const onChange = jest.fn();
  const { result } = renderHook(() => useOptimisticValue('saved', onChange));
  for (const nextValue of nextValues) {
    const [, changeValue] = result.current;
    act(() => {
      changeValue(nextValue);
    });
  }
  return { onChange, getValue: () => result.current[0] };
}

test('a change shows before onChange is called', () => {
  const { onChange, getValue } = changeValues('first');

  expect(getValue()).toBe('first');
  expect(onChange).not.toHaveBeenCalled();
});

test('every change reaches onChange in order', async () => {
  const { onChange } = changeValues('first', 'second');

  await advanceTime();

  expect(onChange.mock.calls).toEqual([['first'], ['second']]);
});

test('a change that onChange does not apply is taken back', async () => {
  const { getValue } = changeValues('first');

  await advanceTime();

  expect(getValue()).toBe('saved');
});
