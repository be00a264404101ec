import { useIsFocused } from '@react-navigation/native';
import Screen from '../../components/Screen';
import { useBackButton } from '../../hooks/useBackButton';
import CanvasControls from './canvas/CanvasControls';
import EditorBody from './EditorBody';
import EditorHeader from './EditorHeader';
import EditorSheets from './EditorSheets';
import BottomDock from './panels/BottomDock';
import { useEditor } from './useEditor';

export default function EditorScreen({ route }) {
  const isFocused = useIsFocused();
  const editor = useEditor(route.params);
  useBackButton(isFocused && editor.canStepBack, editor.stepBack);

  return (
    <Screen
      isScrollable={false}
      shouldAvoidKeyboard={false}
      header={<EditorHeader editor={editor} />}
    >
      <EditorBody
        editor={editor}
        controls={<CanvasControls editor={editor} />}
        dock={<BottomDock editor={editor} />}
      />
      <EditorSheets editor={editor} />
    </Screen>
  );
}
