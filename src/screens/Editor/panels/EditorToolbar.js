import { useShallow } from 'zustand/react/shallow';
import Toolbar from '../../../components/Toolbar';
import { useFavoriteTools } from '../../../hooks/useFavoriteTools';
import { getToolState, runTool } from '../../../tools/registry';

const listIds = tools => tools.map(tool => tool.id);

/** The favorite tools in their current state. It renders when that state changes. */
export default function EditorToolbar({ editor }) {
  const { favoriteTools } = useFavoriteTools();
  const states = favoriteTools.map(tool => getToolState(tool, editor));
  const activeIds = useShallow(listIds)(states.filter(tool => tool.isActive));
  const unavailableIds = useShallow(listIds)(
    states.filter(tool => !tool.isAvailable),
  );
  return (
    <Toolbar
      tools={favoriteTools}
      activeIds={activeIds}
      unavailableIds={unavailableIds}
      onPressTool={tool => runTool(tool, editor)}
      onPressMore={() => editor.openSheet('more')}
    />
  );
}
