import { useLayoutEffect, useRef, useState } from 'react';

/**
 * Returns a view's size in whole points, null until known, and the props for
 * that view. A render of the caller is measured before it is drawn; `onLayout`
 * reports the other changes.
 */
export function useViewSize() {
  const ref = useRef(null);
  const [size, setSize] = useState(null);

  function updateSize(layout) {
    const width = Math.round(layout.width);
    const height = Math.round(layout.height);
    // A screen that another one covers can have an empty layout.
    if (height > 0 && (width !== size?.width || height !== size.height)) {
      setSize({ width, height });
    }
  }

  useLayoutEffect(() => {
    const { offsetWidth, offsetHeight } = ref.current;
    updateSize({ width: offsetWidth, height: offsetHeight });
  });

  return [
    size,
    { ref, onLayout: event => updateSize(event.nativeEvent.layout) },
  ];
}
