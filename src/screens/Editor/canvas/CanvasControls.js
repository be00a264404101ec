import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Deferred from '../../../components/Deferred';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';
import {
  colors,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../../constants/theme';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { getTool, getToolState, runTool } from '../../../tools/registry';

const HISTORY_TOOL_IDS_BY_MODE = {
  select: ['undo', 'redo'],
  wallByWall: ['undo'],
  draw: [],
};

function ToolGroup({ toolIds, editor, onRunTool }) {
  return (
    <View style={styles.pill}>
      {toolIds.map(getTool).map(tool => (
        <IconButton
          key={tool.id}
          icon={tool.icon}
          label={tool.label}
          color={colors.text}
          isDisabled={!getToolState(tool, editor).isAvailable}
          onPress={() => onRunTool(tool)}
        />
      ))}
    </View>
  );
}

function LevelButton({ editor, onPress }) {
  const { name } = editor.plan.levels.find(({ id }) => id === editor.levelId);
  return (
    <Touchable
      aria-label={`Level: ${name}`}
      onPress={onPress}
      style={[styles.pill, styles.level]}
    >
      <AppText variant="control" numberOfLines={1} style={styles.levelName}>
        {name}
      </AppText>
      <ChevronDown size={sizes.iconSmall} color={colors.textSecondary} />
    </Touchable>
  );
}

function ControlRow({ editor, onRunTool, onDone }) {
  const { plan, mode, selection } = editor;
  const isWallSelected = selection?.kind === 'wall';
  const isBrowsing = mode === 'select' && !isWallSelected;
  const hasHistory = editor.canUndo || editor.canRedo;
  if (editor.isLevelEmpty && plan.levels.length === 1 && !hasHistory) {
    return null;
  }
  return (
    <View style={styles.controls}>
      <ToolGroup
        toolIds={HISTORY_TOOL_IDS_BY_MODE[mode]}
        editor={editor}
        onRunTool={onRunTool}
      />
      {isBrowsing && plan.levels.length > 1 && (
        <LevelButton
          editor={editor}
          onPress={() => onRunTool(getTool('levels'))}
        />
      )}
      {isWallSelected ? (
        <Button
          isCompact
          label="Done"
          icon={Check}
          onPress={onDone}
          style={styles.done}
        />
      ) : (
        <ToolGroup
          toolIds={isBrowsing ? ['rooms', 'fit'] : ['fit']}
          editor={editor}
          onRunTool={onRunTool}
        />
      )}
    </View>
  );
}

/**
 * The buttons that float over the top of the plan. They are drawn after the
 * panels, and always act on the current editor.
 */
export default function CanvasControls({ editor }) {
  const runCurrentTool = useStableCallback(tool => runTool(tool, editor));
  const finishWall = useStableCallback(
    () => editor.selection?.kind === 'wall' && editor.wallEntry.finish(),
  );
  return (
    <Deferred>
      <ControlRow
        editor={editor}
        onRunTool={runCurrentTool}
        onDone={finishWall}
      />
    </Deferred>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  level: { flexShrink: 1, gap: spacing.xs, paddingHorizontal: spacing.md },
  levelName: { flexShrink: 1 },
  done: { borderRadius: radii.round, ...shadows.floating },
});
