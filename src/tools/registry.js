// The one list of editor tools. The toolbar, More, the selection panels and the
// toolbar settings all read it.
//
// A tool is `{ id, label, shortLabel?, description, icon, getIsActive?(editor),
// getUnavailableReason?(editor), run(editor) }`, where `editor` is the result of
// `useEditor`. Ids are stored in the settings, so they never change.
import { showNotice } from '../components/messages';
import { DRAW_TOOLS } from './drawTools';
import { EDIT_TOOLS } from './editTools';
import { JOB_TOOLS } from './jobTools';
import { VIEW_TOOLS } from './viewTools';

const defineGroup = (title, tone, tools) => ({
  title,
  tools: tools.map(tool => ({ ...tool, group: title, tone })),
});

export const TOOL_GROUPS = [
  defineGroup('Draw and measure', 'blue', DRAW_TOOLS),
  defineGroup('Flooring and quote', 'green', JOB_TOOLS),
  defineGroup('Edit', 'purple', EDIT_TOOLS),
  defineGroup('View', 'teal', VIEW_TOOLS),
];

export const TOOLS = TOOL_GROUPS.flatMap(group => group.tools);

export function getTool(toolId) {
  return TOOLS.find(tool => tool.id === toolId);
}

/** Returns `tool` with `isActive`, `isAvailable` and `unavailableReason` now. */
export function getToolState(tool, editor) {
  const unavailableReason = tool.getUnavailableReason?.(editor) ?? null;
  return {
    ...tool,
    isActive: tool.getIsActive?.(editor) ?? false,
    isAvailable: unavailableReason === null,
    unavailableReason,
  };
}

/** Runs the tool, or says why it cannot act yet. */
export function runTool(tool, editor) {
  const { unavailableReason } = getToolState(tool, editor);
  if (unavailableReason) {
    showNotice(unavailableReason);
  } else {
    tool.run(editor);
  }
}
