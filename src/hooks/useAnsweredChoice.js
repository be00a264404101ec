import { useState } from 'react';
import { waitForPaint } from '../utils/waitForPaint';

/**
 * Returns a control's `[shownValue, choose]`. `choose` shows its value at once and
 * calls `onChange` after that is drawn, since a change can render a whole screen.
 * A second tap can arrive in between, so no button may submit the chosen value.
 */
export function useAnsweredChoice(value, onChange) {
  const [pendingChoice, setPendingChoice] = useState(null);

  async function choose(chosenValue) {
    const choice = { value: chosenValue };
    setPendingChoice(choice);
    await waitForPaint();
    onChange(chosenValue);
    setPendingChoice(current => (current === choice ? null : current));
  }

  return [pendingChoice ? pendingChoice.value : value, choose];
}
