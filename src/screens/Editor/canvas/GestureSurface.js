import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { memoIgnoringHandlers } from '../../../components/memoIgnoringHandlers';
import { useCanvasGesture } from './useCanvasGesture';

/** Covers the plan. It renders once, since each render reconfigures the gestures. */
function GestureSurface({ liveViewport, ...handlers }) {
  return (
    <GestureDetector gesture={useCanvasGesture(liveViewport, handlers)}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

export default memoIgnoringHandlers(GestureSurface);
