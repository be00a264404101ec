import { MAX_TOOLBAR_TOOL_COUNT } from '../../constants/limits';

/** Drops the ids of `storedIds` that are unknown, repeated or past the limit. */
export function listValidToolIds(storedIds, knownIds) {
  return [...new Set(storedIds)]
    .filter(id => knownIds.includes(id))
    .slice(0, MAX_TOOLBAR_TOOL_COUNT);
}

export function isToolbarFull(toolIds) {
  return toolIds.length >= MAX_TOOLBAR_TOOL_COUNT;
}

/** Returns `toolIds` unchanged when it is full or already holds `toolId`. */
export function insertToolId(toolIds, toolId, index = toolIds.length) {
  if (isToolbarFull(toolIds) || toolIds.includes(toolId)) {
    return toolIds;
  }
  return [...toolIds.slice(0, index), toolId, ...toolIds.slice(index)];
}

export function removeToolId(toolIds, toolId) {
  return toolIds.filter(id => id !== toolId);
}

export function moveToolId(toolIds, toolId, index) {
  return insertToolId(removeToolId(toolIds, toolId), toolId, index);
}
