import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MeterOverlay from '../../components/meter/MeterOverlay';
import { planColors } from '../../constants/theme';
import Backdrop from './canvas/Backdrop';
import PlanCanvas from './canvas/PlanCanvas';
import { useAutoFraming } from './canvas/useAutoFraming';
import { useViewport } from './canvas/useViewport';
import EmptyLevel from './EmptyLevel';
import { useResizeObserver } from './useResizeObserver';

/**
 * The canvas and what floats over it. `controls` and `dock` arrive as elements,
 * so that a change of layout or viewport does not render them again.
 */
export default function EditorBody({ editor, controls, dock }) {
  const [size, setSize] = useState(null);
  const bodyProps = useResizeObserver(setSize);
  const viewportState = useViewport();
  const { isFramed, dockProps } = useAutoFraming({
    editor,
    viewportState,
    size,
  });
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
      <View style={styles.clearArea}>
        {editor.isLevelEmpty && <EmptyLevel editor={editor} />}
        {isCanvasMounted && controls}
        <MeterOverlay selectedSegment={editor.selection?.segment} />
      </View>
      <View testID="editor-dock" {...dockProps} style={styles.dock}>
        {dock}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: planColors.canvas,
  },
  // On a short screen the meter's card extends over the dock.
  clearArea: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
  dock: { pointerEvents: 'box-none' },
});
