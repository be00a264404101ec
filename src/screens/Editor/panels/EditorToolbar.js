import Toolbar from '../../../components/Toolbar';
import { useFavoriteTools } from '../../../hooks/useFavoriteTools';
import { useShallowStableValue } from '../../../hooks/useShallowStableValue';
import { getToolState, runTool } from '../../../tools/registry';

const listIds = tools => tools.map(tool => tool.id);

/** The favorite tools in their current state. It renders when that state changes. */
export default function EditorToolbar({ editor }) {
  const { favoriteTools } = useFavoriteTools();
  const states = favoriteTools.map(tool => getToolState(tool, editor));
  const activeIds = useShallowStableValue(
    listIds(states.filter(tool => tool.isActive)),
  );
  const unavailableIds = useShallowStableValue(
    listIds(states.filter(tool => !tool.isAvailable)),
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
