import { useLayoutEffect, useRef } from 'react';

/**
 * Returns the props for a view, and calls `onResize({ width, height })` with each
 * new size in whole points. A render of the caller is measured before it is
 * drawn; `onLayout` reports the other changes.
 */
export function useResizeObserver(onResize) {
  const ref = useRef(null);
  const sizeRef = useRef(null);

  function updateSize(layout) {
    const size = sizeRef.current;
    const width = Math.round(layout.width);
    const height = Math.round(layout.height);
    // A screen that another one covers can have an empty layout.
    if (height > 0 && (width !== size?.width || height !== size.height)) {
      sizeRef.current = { width, height };
      onResize(sizeRef.current);
    }
  }

  useLayoutEffect(() => {
    const { offsetWidth, offsetHeight } = ref.current;
    updateSize({ width: offsetWidth, height: offsetHeight });
  });

  return { ref, onLayout: event => updateSize(event.nativeEvent.layout) };
}
