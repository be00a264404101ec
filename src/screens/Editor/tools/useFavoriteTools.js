import { useMemo } from 'react';
import { DEFAULT_TOOLBAR } from '../../../constants/toolbar';
import {
  insertToolId,
  isToolbarFull,
  listValidToolIds,
  moveToolId,
  removeToolId,
} from '../../../domain/toolbar/toolbarIds';
import { useSettingsStore, useStores } from '../../../hooks/useStores';
import { getTool, TOOLS } from './registry';

const KNOWN_TOOL_IDS = TOOLS.map(tool => tool.id);

/** The account's toolbar tools in order, and the actions that change them. */
export function useFavoriteTools() {
  const { settings } = useStores();
  const storedIds = useSettingsStore(state => state.toolbar);
  const favoriteTools = useMemo(
    () => listValidToolIds(storedIds, KNOWN_TOOL_IDS).map(getTool),
    [storedIds],
  );

  /** Reads the latest ids, since an Undo message outlives its render. */
  function updateToolIds(update) {
    const { toolbar, updateSettings } = settings.getState();
    const toolIds = update(listValidToolIds(toolbar, KNOWN_TOOL_IDS));
    updateSettings({ toolbar: toolIds });
    return toolIds;
  }

  return {
    favoriteTools,
    isFull: isToolbarFull(favoriteTools),
    /** Returns false if the toolbar has no room for the tool. */
    addTool: (toolId, index) =>
      updateToolIds(ids => insertToolId(ids, toolId, index)).includes(toolId),
    removeTool: toolId => updateToolIds(ids => removeToolId(ids, toolId)),
    moveTool: (toolId, index) =>
      updateToolIds(ids => moveToolId(ids, toolId, index)),
    resetTools: () => updateToolIds(() => DEFAULT_TOOLBAR),
  };
}
