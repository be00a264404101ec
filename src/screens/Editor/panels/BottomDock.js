import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EstimateSummaryCard from '../../../components/EstimateSummaryCard';
import Toolbar from '../../../components/Toolbar';
import {
  colors,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../../constants/theme';
import { useFavoriteTools } from '../../../hooks/useFavoriteTools';
import { getToolState, runTool } from '../../../tools/registry';
import WallByWallPanel from '../shape/WallByWallPanel';
import SelectionPanel from './SelectionPanel';
import SketchPanel from './SketchPanel';
import UnfinishedRoomBanner from './UnfinishedRoomBanner';
import WallPanel from './WallPanel';

function KeypadPanel({ editor }) {
  return editor.mode === 'wallByWall' ? (
    <WallByWallPanel editor={editor} />
  ) : (
    <WallPanel editor={editor} />
  );
}

function FloatingCard({ editor }) {
  if (editor.mode === 'draw') {
    return <SketchPanel editor={editor} />;
  }
  return editor.selection ? (
    <SelectionPanel editor={editor} />
  ) : (
    <>
      {editor.project.outlineDraft && <UnfinishedRoomBanner editor={editor} />}
      <EstimateSummaryCard projectId={editor.projectId} />
    </>
  );
}

/** The bottom of the editor: a keypad panel, or a card above the toolbar. */
export default function BottomDock({ editor }) {
  const insets = useSafeAreaInsets();
  const { favoriteTools } = useFavoriteTools();
  const hasKeypad =
    editor.mode === 'wallByWall' || editor.selection?.kind === 'wall';
  const paddingBottom = Math.max(
    insets.bottom,
    hasKeypad ? spacing.md : spacing.xs,
  );
  if (hasKeypad) {
    return (
      <View style={[styles.surface, styles.keypadPanel, { paddingBottom }]}>
        <KeypadPanel editor={editor} />
      </View>
    );
  }
  return (
    <>
      <View style={styles.card}>
        <FloatingCard editor={editor} />
      </View>
      <Toolbar
        tools={favoriteTools.map(tool => getToolState(tool, editor))}
        onPressTool={tool => runTool(tool, editor)}
        onPressMore={() => editor.openSheet('more')}
        style={[styles.surface, styles.toolbar, { paddingBottom }]}
      />
    </>
  );
}

const centeredColumn = {
  width: '100%',
  maxWidth: sizes.maxSheetWidth,
  alignSelf: 'center',
};

const styles = StyleSheet.create({
  surface: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    ...shadows.panel,
  },
  keypadPanel: {
    ...centeredColumn,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  card: {
    ...centeredColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  toolbar: { paddingTop: spacing.xs },
});
