import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useLayoutEffect, useRef } from 'react';
import { useStores } from '../../hooks/useStores';
import { showError } from '../messages';
import { SheetsContext } from '../sheet/SheetHost';

const SHEET_OPEN_MESSAGE =
  'The reading was not used. Finish here, then measure the wall.';

/**
 * While it is mounted on the focused screen, each accepted shot calls
 * `onReading(lengthMm, { isContinuous })`, which returns its edit's result. A new
 * `targetId` cancels a pending Measure.
 */
export default function MeterTarget({ targetId, onReading }) {
  const { measuring } = useStores();
  const sheetsStore = useContext(SheetsContext);
  const onReadingRef = useRef(onReading);

  useLayoutEffect(() => {
    onReadingRef.current = onReading;
  });

  useFocusEffect(
    useCallback(() => {
      function handleReading(lengthMm, options) {
        // A shot meant for a door's width must not change the wall behind its sheet.
        if (sheetsStore.getState().sheets.some(sheet => sheet.isOpen)) {
          showError(SHEET_OPEN_MESSAGE);
          return { errorCode: 'sheetOpen' };
        }
        return onReadingRef.current(lengthMm, options);
      }
      return measuring
        .getState()
        .registerTarget({ id: targetId, onReading: handleReading });
    }, [measuring, sheetsStore, targetId]),
  );

  return null;
}
