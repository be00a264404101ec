import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EstimateSummaryCard from '../../../components/EstimateSummaryCard';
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

function FloatingCard({ editor, hasKeypad }) {
  const { project, mode, selection } = editor;
  const isSelectionShown = selection !== null && !hasKeypad;
  const isSummaryShown = mode === 'select' && selection === null;
  const panelEditor = isSelectionShown ? editor : selectFirstRoom(editor);
  return (
    <View style={hasKeypad ? styles.hidden : styles.card}>
      {mode === 'draw' && <SketchPanel editor={editor} />}
      <Prerendered isVisible={isSelectionShown}>
        {panelEditor && <SelectionPanel editor={panelEditor} />}
      </Prerendered>
      {isSummaryShown && project.outlineDraft && (
        <UnfinishedRoomBanner editor={editor} />
      )}
      <EstimateSummaryCard
        project={project}
        style={!isSummaryShown && styles.hidden}
      />
    </View>
  );
}

/** The bottom of the editor: a keypad panel, or a card above the toolbar. */
export default function BottomDock({ editor }) {
  const insets = useSafeAreaInsets();
  const isWallByWall = editor.mode === 'wallByWall';
  const hasKeypad = isWallByWall || editor.selection?.kind === 'wall';
  const keypadPanelStyle = [
    styles.surface,
    styles.keypadPanel,
    { paddingBottom: Math.max(insets.bottom, spacing.md) },
  ];
  return (
    <>
      <FloatingCard editor={editor} hasKeypad={hasKeypad} />
      <Prerendered
        isVisible={!hasKeypad}
        style={[
          styles.surface,
          styles.toolbar,
          { paddingBottom: Math.max(insets.bottom, spacing.xs) },
        ]}
      >
        <EditorToolbar editor={editor} />
      </Prerendered>
      <View style={hasKeypad ? keypadPanelStyle : styles.hidden}>
        {isWallByWall ? (
          <WallByWallPanel editor={editor} />
        ) : (
          <WallPanel editor={editor} />
        )}
      </View>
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
  hidden: { display: 'none' },
  toolbar: { paddingTop: spacing.xs },
});
