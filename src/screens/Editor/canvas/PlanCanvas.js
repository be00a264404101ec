import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Chip from '../../../components/Chip';
import {
  convertToPlanBounds,
  doBoundsContain,
} from '../../../domain/drawing/viewport';
import { useRollPlans } from '../../../hooks/useRollPlans';
import Backdrop from './Backdrop';
import Loupe from './Loupe';
import PlanLayer from './PlanLayer';
import { useCanvasDrawing } from './useCanvasDrawing';
import { useCanvasGesture } from './useCanvasGesture';
import { useCanvasTouches } from './useCanvasTouches';

// Android keeps a bitmap of the whole SVG, which limits this margin.
const OVERSCAN_PX = 140;
const MAGNIFIED_KINDS = ['corner', 'wall'];
const ACCESSIBILITY_ACTIONS = [{ name: 'activate', label: 'List the rooms' }];

export default function PlanCanvas({ editor, viewportState, size }) {
  const { plan, levelId, levelBounds } = editor;
  const { liveViewport, commitGesture } = viewportState;
  // The last drawing follows `liveViewport`, so the next one can render in the background.
  const viewport = useDeferredValue(viewportState.viewport);
  const rollPlansByProductId = useRollPlans(editor.projectId);
  const { handlers, preview } = useCanvasTouches(editor);
  const gesture = useCanvasGesture(liveViewport, {
    ...handlers,
    onViewportChange: commitGesture,
  });
  const bounds = useMemo(
    () =>
      convertToPlanBounds(
        {
          minX: -OVERSCAN_PX,
          minY: -OVERSCAN_PX,
          maxX: size.width + OVERSCAN_PX,
          maxY: size.height + OVERSCAN_PX,
        },
        viewport,
      ),
    [size, viewport],
  );
  const drawing = useCanvasDrawing({
    editor,
    preview,
    rollPlansByProductId,
    bounds,
    scale: viewport.scale,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label="Floor plan"
        accessibilityHint="Opens the list of rooms"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => editor.openSheet('rooms')}
        style={StyleSheet.absoluteFill}
      >
        {levelBounds && !doBoundsContain(bounds, levelBounds) && (
          <Backdrop
            plan={plan}
            levelId={levelId}
            levelBounds={levelBounds}
            liveViewport={liveViewport}
            size={size}
          />
        )}
        <PlanLayer
          drawing={drawing}
          viewport={viewport}
          liveViewport={liveViewport}
          size={size}
          margin={OVERSCAN_PX}
        />
        {preview?.errorCode && (
          <Chip label={preview.message} tone="red" style={styles.refusal} />
        )}
        {preview?.plan && MAGNIFIED_KINDS.includes(preview.target.kind) && (
          <Loupe
            drawing={drawing}
            point={preview.point}
            viewport={viewport}
            canvasWidth={size.width}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  refusal: { alignSelf: 'center', marginTop: 64, flexShrink: 0 },
});
