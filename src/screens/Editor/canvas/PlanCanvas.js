import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Chip from '../../../components/Chip';
import GestureSurface from './GestureSurface';
import PlanPicture from './PlanPicture';
import { useCanvasTouches } from './useCanvasTouches';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate', label: 'List the rooms' }];

export default function PlanCanvas({ editor, viewportState, size }) {
  const { project, levelId, levelBounds, selection, outline } = editor;
  const { units, gridMm, areSeamsVisible } = editor;
  const { viewport, liveViewport, commitGesture } = viewportState;
  const { handlers, preview } = useCanvasTouches(editor);
  const currentScene = useMemo(
    () => ({
      project,
      levelId,
      levelBounds,
      selection,
      outline,
      units,
      gridMm,
      areSeamsVisible,
      viewport,
      size,
    }),
    [
      project,
      levelId,
      levelBounds,
      selection,
      outline,
      units,
      gridMm,
      areSeamsVisible,
      viewport,
      size,
    ],
  );
  // The panels answer first. The last picture follows `liveViewport` meanwhile.
  const scene = useDeferredValue(currentScene);

  return (
    <View
      accessible
      role="img"
      aria-label="Floor plan"
      accessibilityHint="Opens the list of rooms"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => editor.openSheet('rooms')}
      style={StyleSheet.absoluteFill}
    >
      <PlanPicture
        scene={scene}
        preview={preview}
        liveViewport={liveViewport}
      />
      {preview?.errorCode && (
        <Chip label={preview.message} tone="red" style={styles.refusal} />
      )}
      <GestureSurface
        liveViewport={liveViewport}
        {...handlers}
        onViewportChange={commitGesture}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  refusal: { alignSelf: 'center', marginTop: 64, flexShrink: 0 },
});
