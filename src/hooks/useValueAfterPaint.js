import { useEffect, useState } from 'react';
import { waitForPaint } from '../utils/waitForPaint';

/** Returns `value` one drawn frame late. Its identity must change only with its content. */
export function useValueAfterPaint(value) {
  const [paintedValue, setPaintedValue] = useState(value);

  useEffect(() => {
    if (value === paintedValue) {
      return undefined;
    }
    let isCurrent = true;
    waitForPaint().then(() => isCurrent && setPaintedValue(value));
    return () => {
      isCurrent = false;
    };
  }, [paintedValue, value]);

  return paintedValue;
}
