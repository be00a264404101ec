import { useMemo, useRef, useState } from 'react';
import { PixelRatio } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp } from '../../utils/clamp';

const MIN_ROLL_HEIGHT_PX = 32;
const MIN_FITTED_ROLL_HEIGHT_PX = 76;
const MAX_FITTED_ROLL_HEIGHT_PX = 150;
const MAX_ROLL_HEIGHT_PX = 320;
// Android paints each SVG into a bitmap, and some GPUs draw none that is wider.
const MAX_BITMAP_WIDTH_DEVICE_PX = 4096;
const MAX_CUT_WIDTH_PX = MAX_BITMAP_WIDTH_DEVICE_PX / PixelRatio.get();
const STEP_FACTOR = 1.2;
const STEPS_PER_PRESS = 2;

const countSteps = factor => Math.log(factor) / Math.log(STEP_FACTOR);

/**
 * Returns the roll diagram's scale in points per millimeter and its controls.
 * Step 0 fits the roll into `width`, unless that makes it too small to read.
 */
export function useRollZoom({ rollWidthMm, totalLengthMm, cuts }, width) {
  const [requestedStep, setRequestedStep] = useState(0);
  const maxScale = Math.min(
    MAX_ROLL_HEIGHT_PX / rollWidthMm,
    MAX_CUT_WIDTH_PX / Math.max(...cuts.map(cut => cut.lengthMm)),
  );
  const fitScale = minHeight =>
    clamp(
      width / totalLengthMm,
      minHeight / rollWidthMm,
      Math.min(maxScale, MAX_FITTED_ROLL_HEIGHT_PX / rollWidthMm),
    );
  const minScale = fitScale(MIN_ROLL_HEIGHT_PX);
  const baseScale = fitScale(MIN_FITTED_ROLL_HEIGHT_PX);
  const minStep = Math.floor(countSteps(minScale / baseScale));
  const maxStep = Math.floor(countSteps(maxScale / baseScale));
  const step = clamp(requestedStep, minStep, maxStep);

  const stepRef = useRef(step);
  stepRef.current = step;
  // The worklets plugin copies a callback's variables, so the two share a ref.
  const startStepRef = useRef(0);
  const pinch = useMemo(
    () =>
      Gesture.Pinch()
        .runOnJS(true)
        .onStart(() => {
          startStepRef.current = stepRef.current;
        })
        .onUpdate(event =>
          setRequestedStep(
            startStepRef.current + Math.round(countSteps(event.scale)),
          ),
        ),
    [],
  );

  return {
    scale: Math.max(minScale, baseScale * STEP_FACTOR ** step),
    pinch,
    canZoomIn: step < maxStep,
    canZoomOut: step > minStep,
    zoomIn: () => setRequestedStep(step + STEPS_PER_PRESS),
    zoomOut: () => setRequestedStep(step - STEPS_PER_PRESS),
  };
}
