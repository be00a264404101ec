import { StyleSheet, View } from 'react-native';
import Inert from '../../../components/Inert';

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
  // Without `opacity`, the shadow of a panel would reach into the screen.
  offscreen: { position: 'absolute', top: '100%', opacity: 0 },
});
