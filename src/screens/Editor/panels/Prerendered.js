import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Inert from '../../../components/Inert';
import { useHasIdled } from '../../../hooks/useHasIdled';

/**
 * Mounts `children` ahead of time, so that the tap that shows them only updates
 * them. While hidden they keep their last props and ignore presses, and their
 * effects keep running.
 */
export default function Prerendered({ isVisible, style, children }) {
  const hasIdled = useHasIdled();
  const lastChildrenRef = useRef(null);
  const shouldPrerender = hasIdled && !lastChildrenRef.current;
  const renderedChildren =
    isVisible || shouldPrerender ? children : lastChildrenRef.current;

  useLayoutEffect(() => {
    lastChildrenRef.current = renderedChildren;
  });

  return (
    <View style={isVisible ? style : styles.hidden}>
      <Inert isInert={!isVisible}>{renderedChildren}</Inert>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
