import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasIdled } from '../../../hooks/useHasIdled';

/**
 * Mounts `children` ahead of time, so that the tap that shows them only updates
 * them. While hidden they keep their last props, and their effects keep running.
 */
export default function Prerendered({ isVisible, style, children }) {
  const hasIdled = useHasIdled();
  const renderedRef = useRef(null);
  const rendered =
    isVisible || (hasIdled && !renderedRef.current)
      ? children
      : renderedRef.current;

  useLayoutEffect(() => {
    renderedRef.current = rendered;
  });

  return <View style={isVisible ? style : styles.hidden}>{rendered}</View>;
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
