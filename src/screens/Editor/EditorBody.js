import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import MeterOverlay from '../../components/meter/MeterOverlay';
import { planColors } from '../../constants/theme';
import PlanCanvas from './canvas/PlanCanvas';
import { useAutoFraming } from './canvas/useAutoFraming';
import { useViewport } from './canvas/useViewport';
import EmptyLevel from './EmptyLevel';
import { useViewSize } from './useViewSize';

/**
 * The canvas and what floats over it. `controls` and `dock` arrive as elements,
 * so that a change of layout or viewport does not render them again.
 */
export default function EditorBody({ editor, controls, dock }) {
  const [size, bodyProps] = useViewSize();
  const [dockSize, dockProps] = useViewSize();
  const bottomInset = dockSize?.height ?? null;
  const viewportState = useViewport();
  const isFramed = useAutoFraming({ editor, viewportState, size, bottomInset });
  // The screen opens first, and its plan follows.
  const isCanvasMounted = useDeferredValue(isFramed);

  return (
    <View testID="editor-body" {...bodyProps} style={styles.body}>
      {isCanvasMounted && (
        <PlanCanvas editor={editor} viewportState={viewportState} size={size} />
      )}
      {editor.isLevelEmpty && (
        <EmptyLevel editor={editor} bottomInset={bottomInset ?? 0} />
      )}
      {controls}
      <View testID="editor-dock" {...dockProps} style={styles.dock}>
        {dock}
      </View>
      <MeterOverlay
        selectedSegment={editor.selection?.segment}
        bottomInset={bottomInset ?? 0}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, overflow: 'hidden', backgroundColor: planColors.canvas },
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
});
