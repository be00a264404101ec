import PanelBottom from 'lucide-react-native/icons/panel-bottom';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { LinearTransition } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import { showError, showNotice } from '../../components/messages';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import Toolbar from '../../components/Toolbar';
import { MAX_TOOLBAR_TOOL_COUNT } from '../../constants/limits';
import { colors, contentColumn, spacing } from '../../constants/theme';
import { useFavoriteTools } from '../../hooks/useFavoriteTools';
import { useServices } from '../../hooks/useServices';
import AddToolSheet from './AddToolSheet';
import ToolRow, { DRAG_HOLD_MS } from './ToolRow';

const DRAGGED_CELL_STYLE = { opacity: 1 };

export default function ToolbarSettingsScreen() {
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const { favoriteTools, isFull, addTool, removeTool, moveTool, resetTools } =
    useFavoriteTools();
  const [isAdding, setIsAdding] = useState(false);
  // Each row sets up gestures and animations, so the screen opens first.
  const isListMounted = useDeferredValue(true, false);
  // The list pans only after a row is picked up, which leaves swipe and scroll alone.
  const dragGesture = useMemo(
    () => Gesture.Pan().activateAfterLongPress(DRAG_HOLD_MS + 20),
    [],
  );

  function removeWithUndo(tool, index) {
    removeTool(tool.id);
    showNotice(`${tool.label} removed`, {
      label: 'Undo',
      onPress: () =>
        addTool(tool.id, index) || showError('The toolbar is full'),
    });
  }

  function resetWithUndo() {
    const previousIds = favoriteTools.map(tool => tool.id);
    resetTools();
    showNotice('Toolbar reset to default', {
      label: 'Undo',
      onPress: () => resetTools(previousIds),
    });
  }

  function dropTool({ from, to }) {
    haptics.playSelection();
    moveTool(favoriteTools[from].id, to);
  }

  return (
    <Screen
      title="Quick Access Toolbar"
      subtitle={`${favoriteTools.length} of ${MAX_TOOLBAR_TOOL_COUNT} tools`}
      actions={
        <IconButton
          icon={Plus}
          label="Add a tool"
          variant="headerActive"
          onPress={() => setIsAdding(true)}
        />
      }
      isScrollable={false}
    >
      <View style={[styles.column, styles.preview]}>
        <SectionTitle>Preview</SectionTitle>
        <Card isPadded={false} style={styles.previewCard}>
          <Toolbar tools={favoriteTools} />
        </Card>
        <SectionTitle style={styles.listTitle}>Your tools</SectionTitle>
      </View>
      {isListMounted && (
        <ReorderableList
          data={favoriteTools}
          keyExtractor={tool => tool.id}
          panGesture={dragGesture}
          cellAnimations={DRAGGED_CELL_STYLE}
          itemLayoutAnimation={LinearTransition}
          shouldUpdateActiveItem
          onReorder={dropTool}
          contentContainerStyle={[
            styles.column,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
          renderItem={({ item: tool, index }) => (
            <ToolRow
              tool={tool}
              index={index}
              toolCount={favoriteTools.length}
              onMove={newIndex => moveTool(tool.id, newIndex)}
              onRemove={() => removeWithUndo(tool, index)}
            />
          )}
          ListEmptyComponent={
            <Card isPadded={false} style={styles.emptyCard}>
              <EmptyState
                icon={PanelBottom}
                title="No favorite tools"
                message="Add the ones you use all day."
                actionLabel="Choose tools"
                onAction={() => setIsAdding(true)}
              />
            </Card>
          }
          ListFooterComponent={
            <View style={styles.footer}>
              <AppText
                variant="caption"
                color={colors.textSecondary}
                style={styles.footnote}
              >
                {favoriteTools.length > 0
                  ? 'Swipe left to remove a tool. Hold and drag to reorder. Every other tool stays under More.'
                  : 'Every tool stays under More.'}
              </AppText>
              <Button
                label="Reset to default"
                variant="raised"
                onPress={resetWithUndo}
              />
            </View>
          }
        />
      )}
      <AddToolSheet
        isVisible={isAdding}
        favoriteTools={favoriteTools}
        isFull={isFull}
        onAdd={tool => {
          addTool(tool.id);
          setIsAdding(false);
        }}
        onClose={() => setIsAdding(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: contentColumn,
  preview: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm },
  previewCard: { paddingVertical: spacing.xs, overflow: 'hidden' },
  listTitle: { marginTop: spacing.sm },
  emptyCard: { marginHorizontal: spacing.lg },
  footer: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  footnote: { paddingHorizontal: spacing.xs },
});
