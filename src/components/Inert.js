import { createContext, useLayoutEffect, useRef } from 'react';

// Holds a ref, so that a change of `isInert` renders no Touchable.
export const InertContext = createContext({ current: false });

/**
 * While `isInert`, the Touchables in `children` ignore presses. Hiding them is not
 * enough: a tap that was queued while JavaScript was busy is still delivered.
 */
export default function Inert({ isInert, children }) {
  const isInertRef = useRef(isInert);
  useLayoutEffect(() => {
    isInertRef.current = isInert;
  }, [isInert]);
  return <InertContext value={isInertRef}>{children}</InertContext>;
}
