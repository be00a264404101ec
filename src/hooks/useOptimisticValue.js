import { useState } from 'react';
import { waitForPaint } from '../utils/waitForPaint';

/**
 * Returns a control's `[optimisticValue, changeValue]`. `changeValue(nextValue)`
 * shows `nextValue` at once and calls `onChange(nextValue)` after that is drawn.
 *
 * Other taps can arrive in between. So no button may submit `value`, and
 * `onChange` must not derive the new state from the props or state of a render.
 */
export function useOptimisticValue(value, onChange) {
  const [pendingChange, setPendingChange] = useState(null);

  async function changeValue(nextValue) {
    const change = { value: nextValue };
    setPendingChange(change);
    await waitForPaint();
    onChange(nextValue);
    setPendingChange(current => (current === change ? null : current));
  }

  return [pendingChange ? pendingChange.value : value, changeValue];
}
