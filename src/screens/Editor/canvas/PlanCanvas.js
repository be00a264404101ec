import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import Chip from '../../../components/Chip';
import { useShallowStableValue } from '../../../hooks/useShallowStableValue';
import { pickFields } from '../../../utils/pickFields';
import GestureSurface from './GestureSurface';
import PlanPicture from './PlanPicture';
import { useCanvasTouches } from './useCanvasTouches';

const SCENE_FIELDS = [
  'project',
  'levelId',
  'levelBounds',
  'selection',
  'outline',
  'units',
  'gridMm',
  'areSeamsVisible',
];
const ACCESSIBILITY_ACTIONS = [{ name: 'activate', label: 'List the rooms' }];

export default function PlanCanvas({ editor, viewportState, size }) {
  const { viewport, liveViewport, commitGesture } = viewportState;
  const { handlers, preview } = useCanvasTouches(editor);
  const currentScene = useShallowStableValue({
    ...pickFields(editor, SCENE_FIELDS),
    viewport,
    size,
  });
  // The panels render first. The last picture follows `liveViewport` meanwhile.
  const scene = useDeferredValue(currentScene);
  const openRooms = () => editor.openSheet('rooms');

  return (
    <View
      accessible
      role="img"
      aria-label="Floor plan"
      accessibilityHint="Opens the list of rooms"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={openRooms}
      // VoiceOver's double tap does not send the 'activate' action.
      onAccessibilityTap={openRooms}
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
