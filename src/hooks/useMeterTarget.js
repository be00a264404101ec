import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { useStores } from './useStores';

/**
 * Sends the meter's readings to `onReading` while the screen is focused. A new
 * `targetId` cancels a pending Measure.
 */
export function useMeterTarget(targetId, onReading) {
  const { measuring } = useStores();
  const onReadingRef = useRef(onReading);

  useLayoutEffect(() => {
    onReadingRef.current = onReading;
  });

  useFocusEffect(
    useCallback(
      () =>
        measuring.getState().registerTarget({
          id: targetId,
          onReading: (lengthMm, options) =>
            onReadingRef.current(lengthMm, options),
        }),
      [measuring, targetId],
    ),
  );
}
