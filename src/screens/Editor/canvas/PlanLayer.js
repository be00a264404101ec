import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import PlanDrawing from '../../../components/PlanDrawing';
import { planColors } from '../../../constants/theme';

// Keeps both transforms near 1, within the precision of native 32-bit matrices.
const REFERENCE_SCALE = 0.05;

/**
 * Shows a drawing that was rendered for `viewport` at the position of
 * `liveViewport`, with `margin` points drawn beyond each edge of `size`.
 *
 * The outer view applies the live viewport on the UI thread and the inner one
 * reverses the rendered viewport. The inner transform and the drawing change in
 * the same commit, so the picture never jumps when it is rendered again.
 */
export default function PlanLayer({
  drawing,
  viewport,
  liveViewport,
  size,
  margin = 0,
}) {
  const liveStyle = useAnimatedStyle(() => {
    const { x, y, scale } = liveViewport.get();
    return {
      transform: [
        { translateX: x },
        { translateY: y },
        { scale: scale / REFERENCE_SCALE },
      ],
    };
  });
  const drawingViewport = useMemo(
    () => ({ ...viewport, x: viewport.x + margin, y: viewport.y + margin }),
    [margin, viewport],
  );
  const width = size.width + 2 * margin;
  const height = size.height + 2 * margin;
  const inverseTransform = [
    { scale: REFERENCE_SCALE / viewport.scale },
    { translateX: -drawingViewport.x },
    { translateY: -drawingViewport.y },
  ];

  return (
    <Animated.View style={[styles.layer, { width, height }, liveStyle]}>
      <View
        style={[styles.layer, styles.opaque, { transform: inverseTransform }]}
      >
        <PlanDrawing
          drawing={drawing}
          viewport={drawingViewport}
          width={width}
          height={height}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
  opaque: { backgroundColor: planColors.canvas },
});
