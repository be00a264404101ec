import { useMemo } from 'react';
import { DEFAULT_TOOLBAR } from '../constants/toolbar';
import {
  insertToolId,
  isToolbarFull,
  listValidToolIds,
  moveToolId,
  removeToolId,
} from '../domain/toolbar/toolbarIds';
import { TOOLS } from '../tools/registry';
import { useSettingsStore, useStores } from './useStores';

const KNOWN_IDS = TOOLS.map(tool => tool.id);

/** The account's toolbar as registry entries, and the actions that change it. */
export function useFavoriteTools() {
  const { settings } = useStores();
  const storedIds = useSettingsStore(state => state.toolbar);

  return useMemo(() => {
    // Reads the store, because an Undo message calls an action from an earlier render.
    function changeToolIds(change) {
      const toolIds = listValidToolIds(settings.getState().toolbar, KNOWN_IDS);
      const toolbar = change(toolIds);
      settings.getState().updateSettings({ toolbar });
      return toolbar;
    }

    const toolIds = listValidToolIds(storedIds, KNOWN_IDS);
    return {
      favoriteTools: toolIds.map(id => TOOLS.find(tool => tool.id === id)),
      isFull: isToolbarFull(toolIds),
      /** Returns false when the toolbar has no room for the tool. */
      addTool: (toolId, index) =>
        changeToolIds(ids => insertToolId(ids, toolId, index)).includes(toolId),
      removeTool: toolId => changeToolIds(ids => removeToolId(ids, toolId)),
      moveTool: (toolId, index) =>
        changeToolIds(ids => moveToolId(ids, toolId, index)),
      resetTools: (resetIds = DEFAULT_TOOLBAR) => changeToolIds(() => resetIds),
    };
  }, [settings, storedIds]);
}
