import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EstimateSummaryCard from '../../../components/EstimateSummaryCard';
import MeterTarget from '../../../components/meter/MeterTarget';
import {
  colors,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../../constants/theme';
import { resolveSelection } from '../../../domain/editing/resolveSelection';
import WallByWallPanel from '../shape/WallByWallPanel';
import EditorToolbar from './EditorToolbar';
import Offscreen from './Offscreen';
import Prerendered from './Prerendered';
import SelectionPanel from './SelectionPanel';
import SketchPanel from './SketchPanel';
import UnfinishedRoomBanner from './UnfinishedRoomBanner';
import WallPanel from './WallPanel';

/** Returns `editor` with its first room selected, or null for an empty plan. */
function selectFirstRoom(editor) {
  const roomId = editor.plan.rooms[0]?.id;
  const selection = resolveSelection(editor.plan, { kind: 'room', roomId });
  return selection && { ...editor, selection };
}

/** The bottom of the editor: a keypad panel, or a card above the toolbar. */
export default function BottomDock({ editor }) {
  const { project, mode, selection, wallEntry } = editor;
  const insets = useSafeAreaInsets();
  const isWallSelected = selection?.kind === 'wall';
  const isSelectionShown = selection !== null && !isWallSelected;
  const isSummaryShown = mode === 'select' && selection === null;
  const panelEditor = isSelectionShown ? editor : selectFirstRoom(editor);
  const toolbarStyle = [
    styles.surface,
    styles.toolbar,
    { paddingBottom: Math.max(insets.bottom, spacing.xs) },
  ];
  const keypadPanelStyle = [
    styles.surface,
    styles.keypadPanel,
    { paddingBottom: Math.max(insets.bottom, spacing.md) },
  ];
  return (
    <>
      {mode === 'draw' && (
        <View style={styles.card}>
          <SketchPanel editor={editor} />
        </View>
      )}
      <Prerendered isVisible={isSelectionShown} style={styles.card}>
        {panelEditor && <SelectionPanel editor={panelEditor} />}
      </Prerendered>
      <Offscreen isVisible={isSummaryShown} style={styles.card}>
        {isSummaryShown && project.outlineDraft && (
          <UnfinishedRoomBanner editor={editor} />
        )}
        <EstimateSummaryCard project={project} />
      </Offscreen>
      <Prerendered
        isVisible={mode !== 'wallByWall' && !isWallSelected}
        style={toolbarStyle}
      >
        <EditorToolbar editor={editor} />
      </Prerendered>
      <Prerendered isVisible={isWallSelected} style={keypadPanelStyle}>
        <WallPanel editor={editor} />
      </Prerendered>
      {isWallSelected && (
        <MeterTarget
          targetId={selection.wallId}
          onReading={wallEntry.applyReading}
        />
      )}
      {mode === 'wallByWall' && (
        <View style={keypadPanelStyle}>
          <WallByWallPanel editor={editor} />
        </View>
      )}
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
    gap: spacing.xs + 2,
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
  toolbar: { width: '100%', paddingTop: spacing.xs },
});
