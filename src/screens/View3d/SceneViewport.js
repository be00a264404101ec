import { useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import EmptyState from '../../components/EmptyState';
import { colors, sceneColors } from '../../constants/theme';
import { rotateOrbit, zoomOrbit } from '../../domain/scene/orbit';
import { useValueAfterPaint } from '../../hooks/useValueAfterPaint';
import SceneCanvas from './SceneCanvas';
import { useOrbitGesture } from './useOrbitGesture';

// A smaller model is rebuilt so fast that an indicator would only flicker.
const MIN_SLOW_ROOM_COUNT = 30;
const TURN_STEP_PX = 100;
const ZOOM_STEP = 1.5;
const ORBIT_ACTIONS = {
  turnLeft: {
    label: 'Turn left',
    apply: orbit => rotateOrbit(orbit, { x: -TURN_STEP_PX, y: 0 }),
  },
  turnRight: {
    label: 'Turn right',
    apply: orbit => rotateOrbit(orbit, { x: TURN_STEP_PX, y: 0 }),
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
  plan,
  levels,
  rollPlans,
  switches,
  ...contentProps
}) {
  const [viewport, setViewport] = useState(null);
  const stage = useMemo(
    () => ({ size, viewport, initialOrbit }),
    [size, viewport, initialOrbit],
  );
  const model = useMemo(
    () => ({ plan, levels, rollPlans, switches, stage }),
    [plan, levels, rollPlans, switches, stage],
  );
  // Building blocks the thread, so the indicator shows a frame before and after.
  const buildingModel = useValueAfterPaint(model);
  const builtModel = useValueAfterPaint(buildingModel);
  const isRebuildingSlowly =
    model !== builtModel && plan.rooms.length >= MIN_SLOW_ROOM_COUNT;
  const gesture = useOrbitGesture(orbitStore, stage);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that another one covers can report an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      setViewport({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View style={styles.container} onLayout={handleLayout}>
      {buildingModel.stage.viewport && canvas.status !== 'waiting' && (
        <SceneCanvas
          {...contentProps}
          {...buildingModel}
          orbitStore={orbitStore}
          onReady={canvas.markReady}
          onError={canvas.markUnavailable}
          onContextLost={canvas.markLost}
        />
      )}
      {isRebuildingSlowly && (
        <ActivityIndicator
          aria-label="Updating the model"
          size="large"
          color={colors.action}
          style={StyleSheet.absoluteFill}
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
