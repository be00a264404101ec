import { useShallow } from 'zustand/react/shallow';

/** Returns the previous object or array while `value` is shallowly equal to it. */
export function useShallowStableValue(value) {
  const selectValue = useShallow(() => value);
  return selectValue();
}
