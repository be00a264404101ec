import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import MeterOverlay from '../../components/meter/MeterOverlay';
import { planColors } from '../../constants/theme';
import Backdrop from './canvas/Backdrop';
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
  // The screen opens with the plan's outline, and the details follow.
  const isCanvasMounted = useDeferredValue(isFramed);

  return (
    <View testID="editor-body" {...bodyProps} style={styles.body}>
      {isCanvasMounted && (
        <PlanCanvas editor={editor} viewportState={viewportState} size={size} />
      )}
      {isFramed && !isCanvasMounted && editor.levelBounds && (
        <Backdrop
          plan={editor.plan}
          levelId={editor.levelId}
          levelBounds={editor.levelBounds}
          liveViewport={viewportState.liveViewport}
          size={size}
        />
      )}
      {editor.isLevelEmpty && (
        <EmptyLevel editor={editor} bottomInset={bottomInset ?? 0} />
      )}
      {isCanvasMounted && controls}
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
