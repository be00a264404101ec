import { isDuplicateDistance } from '../../domain/meter/classifyMeterFrame';
import { isLengthUnitCode } from '../../domain/meter/leicaFrames';

const UNIT_CODE_TIMEOUT_MS = 150;

/**
 * Turns the classified frames of one connection into events:
 * `{ kind: 'reading', lengthMm, isUnitUnexpected, isBatteryLow }`,
 * `{ kind: 'error' }` and `{ kind: 'wrongMode' }`.
 *
 * With `hasSeparateUnitCode`, the unit code can arrive before or after its
 * distance, so the distance is buffered for up to UNIT_CODE_TIMEOUT_MS.
 */
export function createReadingAssembler({ hasSeparateUnitCode, onEvent }) {
  let previousDistance = null;
  let bufferedDistance = null;
  let latestUnitCode = null;
  let flushTimer = null;

  function flushDistance() {
    clearTimeout(flushTimer);
    if (!bufferedDistance) {
      return;
    }
    const { lengthMm, isBatteryLow = false } = bufferedDistance;
    const unitCode = bufferedDistance.unitCode ?? latestUnitCode;
    const isUnitUnexpected = unitCode !== null && !isLengthUnitCode(unitCode);
    bufferedDistance = null;
    onEvent({ kind: 'reading', lengthMm, isUnitUnexpected, isBatteryLow });
  }

  function addDistance(frame) {
    if (isDuplicateDistance(previousDistance, frame)) {
      return;
    }
    flushDistance();
    previousDistance = frame;
    bufferedDistance = frame;
    if (hasSeparateUnitCode) {
      flushTimer = setTimeout(flushDistance, UNIT_CODE_TIMEOUT_MS);
    } else {
      flushDistance();
    }
  }

  return {
    addFrame(frame) {
      if (frame.kind === 'distance') {
        addDistance(frame);
      } else if (frame.kind === 'unit') {
        latestUnitCode = frame.unitCode;
        flushDistance();
      } else if (frame.kind === 'error' || frame.kind === 'wrongMode') {
        onEvent({ kind: frame.kind });
      }
    },
    dispose: () => clearTimeout(flushTimer),
  };
}
