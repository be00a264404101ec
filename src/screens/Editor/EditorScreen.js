import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import UnsavedBanner from '../../components/UnsavedBanner';
import { colors } from '../../constants/theme';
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

/** Not a `Screen`: the canvas keeps its size while a sheet shows the keyboard. */
export default function EditorScreen({ route }) {
  const editor = useEditor(route.params);

  return (
    <View style={styles.screen}>
      <EditorHeader editor={editor} />
      <UnsavedBanner />
      <EditorBody
        editor={editor}
        controls={<CanvasControls editor={editor} />}
        dock={<BottomDock editor={editor} />}
      />
      <EditorSheets editor={editor} />
      <BackButtonHandler editor={editor} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
