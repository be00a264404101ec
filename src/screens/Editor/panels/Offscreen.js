import { StyleSheet, View } from 'react-native';
import Inert from '../../../components/Inert';

// Measured from the top of the dock, and larger than any dock's height.
const OFFSCREEN_TOP_PX = 2000;

/**
 * A view of the dock. Unless `isVisible`, it lies below the screen and ignores
 * presses. Unlike `display: 'none'`, that keeps its native views and their layout.
 */
export default function Offscreen({ isVisible, style, children }) {
  return (
    <View
      aria-hidden={!isVisible}
      collapsable={false}
      style={[style, !isVisible && styles.offscreen]}
    >
      <Inert isInert={!isVisible}>{children}</Inert>
    </View>
  );
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', top: OFFSCREEN_TOP_PX },
});
