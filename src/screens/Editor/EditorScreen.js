import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MeterOverlay from '../../components/meter/MeterOverlay';
import Screen from '../../components/Screen';
import { planColors } from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import CanvasControls from './canvas/CanvasControls';
import PlanCanvas from './canvas/PlanCanvas';
import { useAutoFraming } from './canvas/useAutoFraming';
import { useViewport } from './canvas/useViewport';
import EditorHeader from './EditorHeader';
import EditorSheets from './EditorSheets';
import EmptyLevel from './EmptyLevel';
import BottomDock from './panels/BottomDock';
import { useEditor } from './useEditor';

export default function EditorScreen({ route }) {
  const isFocused = useIsFocused();
  const [size, setSize] = useState(null);
  const [bottomInset, setBottomInset] = useState(null);
  const viewportState = useViewport();
  const editorWithoutFraming = useEditor(route.params);
  const fitLevel = useAutoFraming({
    editor: editorWithoutFraming,
    viewportState,
    size,
    bottomInset,
  });
  const editor = { ...editorWithoutFraming, fitLevel };
  const isEmpty = editor.levelBounds === null && editor.mode === 'select';
  const isUntouched =
    isEmpty &&
    editor.plan.levels.length === 1 &&
    !editor.canUndo &&
    !editor.canRedo;
  const isMeasured = size !== null && bottomInset !== null;
  useBackButton(isFocused && editor.canStepBack, editor.stepBack);

  return (
    <Screen isScrollable={false} header={<EditorHeader editor={editor} />}>
      <View
        testID="editor-body"
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
        style={styles.body}
      >
        {isMeasured && (
          <PlanCanvas
            editor={editor}
            viewportState={viewportState}
            size={size}
          />
        )}
        {isEmpty && (
          <EmptyLevel editor={editor} bottomInset={bottomInset ?? 0} />
        )}
        {!isUntouched && <CanvasControls editor={editor} />}
        <BottomDock editor={editor} onHeightChange={setBottomInset} />
        <MeterOverlay bottomInset={bottomInset ?? 0} />
      </View>
      <EditorSheets editor={editor} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, overflow: 'hidden', backgroundColor: planColors.canvas },
});
