import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import EmptyState from '../../components/EmptyState';
import { sceneColors } from '../../constants/theme';
import { rotateOrbit, zoomOrbit } from '../../domain/scene/orbit';
import SceneCanvas from './SceneCanvas';
import { useOrbitGesture } from './useOrbitGesture';

const TURN_STEP_POINTS = 100;
const ZOOM_STEP = 1.5;
const ORBIT_ACTIONS = {
  turnLeft: {
    label: 'Turn left',
    apply: orbit => rotateOrbit(orbit, { x: -TURN_STEP_POINTS, y: 0 }),
  },
  turnRight: {
    label: 'Turn right',
    apply: orbit => rotateOrbit(orbit, { x: TURN_STEP_POINTS, y: 0 }),
  },
  zoomIn: {
    label: 'Zoom in',
    apply: (orbit, stage) => zoomOrbit(orbit, ZOOM_STEP, stage),
  },
  zoomOut: {
    label: 'Zoom out',
    apply: (orbit, stage) => zoomOrbit(orbit, 1 / ZOOM_STEP, stage),
  },
};
const ACCESSIBILITY_ACTIONS = Object.entries(ORBIT_ACTIONS).map(
  ([name, { label }]) => ({ name, label }),
);

/** The model with its gestures. `canvas` is the result of `useCanvasStatus`. */
export default function SceneViewport({
  canvas,
  size,
  initialOrbit,
  orbitStore,
  ...contentProps
}) {
  const [viewport, setViewport] = useState(null);
  const stage = useMemo(
    () => ({ size, viewport, initialOrbit }),
    [size, viewport, initialOrbit],
  );
  const gesture = useOrbitGesture(orbitStore, stage);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that another one covers can report an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      setViewport({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View style={styles.container} onLayout={handleLayout}>
      {viewport && canvas.status !== 'waiting' && (
        <SceneCanvas
          {...contentProps}
          stage={stage}
          orbitStore={orbitStore}
          onReady={canvas.markReady}
          onError={canvas.markUnavailable}
          onContextLost={canvas.markLost}
        />
      )}
      {canvas.status === 'ready' ? (
        <GestureDetector gesture={gesture}>
          <View
            accessible
            collapsable={false}
            role="img"
            aria-label="3D model"
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              orbitStore.setState(orbit =>
                ORBIT_ACTIONS[actionName].apply(orbit, stage),
              )
            }
            style={StyleSheet.absoluteFill}
          />
        </GestureDetector>
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.container]}>
          <EmptyState isBusy title="Building the model" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: sceneColors.backdropCenter },
});
