import { useIsFocused } from '@react-navigation/native';
import Screen from '../../components/Screen';
import { useBackButton } from '../../hooks/useBackButton';
import CanvasControls from './canvas/CanvasControls';
import EditorBody from './EditorBody';
import EditorHeader from './EditorHeader';
import EditorSheets from './EditorSheets';
import BottomDock from './panels/BottomDock';
import { useEditor } from './useEditor';

/** A component of its own, so that a change of focus does not render the editor. */
function BackButtonHandler({ editor }) {
  useBackButton(useIsFocused() && editor.canStepBack, editor.stepBack);
  return null;
}

export default function EditorScreen({ route }) {
  const editor = useEditor(route.params);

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
      <BackButtonHandler editor={editor} />
    </Screen>
  );
}
