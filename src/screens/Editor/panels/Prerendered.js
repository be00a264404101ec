import { useLayoutEffect, useRef } from 'react';
import { useHasIdled } from '../../../hooks/useHasIdled';
import Offscreen from './Offscreen';

/**
 * Mounts `children` ahead of time, so that the tap that shows them only updates
 * them. While hidden they keep their last props, and their effects keep running.
 */
export default function Prerendered({ isVisible, style, children }) {
  const hasIdled = useHasIdled({ isEnabled: Boolean(children) });
  const lastChildrenRef = useRef(null);
  const shouldPrerender = hasIdled && !lastChildrenRef.current;
  const renderedChildren =
    isVisible || shouldPrerender ? children : lastChildrenRef.current;

  useLayoutEffect(() => {
    lastChildrenRef.current = renderedChildren;
  });

  return (
    <Offscreen isVisible={isVisible} style={style}>
      {renderedChildren}
    </Offscreen>
  );
}
