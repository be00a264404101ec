import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Ruler from 'lucide-react-native/icons/ruler';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import { ROUTES } from '../../../constants/routes';
import { rotateStairs } from '../../../domain/stairs/stairsEdits';
import { getTool, runTool } from '../../../tools/registry';

function createToolAction(toolId, editor) {
  const tool = getTool(toolId);
  return {
    label: tool.shortLabel ?? tool.label,
    icon: tool.icon,
    isDestructive: toolId === 'delete',
    onPress: () => runTool(tool, editor),
  };
}

const createSheetAction = (label, icon, sheetName, editor) => ({
  label,
  icon,
  onPress: () => editor.openSheet(sheetName),
});

const ACTION_LISTERS = {
  room: editor => [
    createSheetAction('Walls', Ruler, 'walls', editor),
    ...['rotateRoom', 'mirrorRoom', 'duplicateRoom', 'cutout'].map(toolId =>
      createToolAction(toolId, editor),
    ),
  ],
  corner: editor => [
    createSheetAction('Set angle', TriangleRight, 'corner', editor),
  ],
  door: editor => [createSheetAction('Edit', Pencil, 'door', editor)],
  cutout: editor => [createSheetAction('Edit', Pencil, 'cutout', editor)],
  stairs(editor) {
    const { stairsId } = editor.selection;
    return [
      {
        label: 'Edit',
        icon: Pencil,
        onPress: () => editor.openScreen(ROUTES.stairs, { stairsId }),
      },
      {
        label: 'Rotate',
        icon: RotateCw,
        onPress: () =>
          editor.applyEdit(plan => rotateStairs(plan, { stairsId })),
      },
    ];
  },
};

/** Returns the actions of the panel for a selection other than a wall. */
export function listSelectionActions(editor) {
  return [
    ...ACTION_LISTERS[editor.selection.kind](editor),
    createToolAction('delete', editor),
  ];
}
