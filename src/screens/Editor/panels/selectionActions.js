import DoorOpen from 'lucide-react-native/icons/door-open';
import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Ruler from 'lucide-react-native/icons/ruler';
import Spline from 'lucide-react-native/icons/spline';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import { ROUTES } from '../../../constants/routes';
import { rotateStairs } from '../../../domain/stairs/stairsEdits';
import { AlcoveIcon } from '../../../tools/icons';
import { getTool, runTool } from '../../../tools/registry';

function createToolAction(toolId) {
  const tool = getTool(toolId);
  return {
    label: tool.shortLabel ?? tool.label,
    icon: tool.icon,
    isDestructive: toolId === 'delete',
    run: editor => runTool(tool, editor),
  };
}

const createSheetAction = (label, icon, sheetName) => ({
  label,
  icon,
  run: editor => editor.openSheet(sheetName),
});

const DELETE = createToolAction('delete');

/** The actions of each selection's panel, as `ActionRow` takes them, with `run(editor)`. */
export const ACTIONS_BY_SELECTION_KIND = {
  room: [
    createSheetAction('Walls', Ruler, 'walls'),
    ...['rotateRoom', 'mirrorRoom', 'duplicateRoom', 'cutout'].map(
      createToolAction,
    ),
    DELETE,
  ],
  wall: [
    createSheetAction('Door', DoorOpen, 'door'),
    createSheetAction('Alcove', AlcoveIcon, 'alcove'),
    createSheetAction('Curve', Spline, 'curve'),
    createSheetAction('Split', GitCommitHorizontal, 'split'),
    {
      label: 'Wall tile',
      icon: Grid2x2,
      run: ({ selection: { wallId }, openScreen }) =>
        openScreen(ROUTES.wallStack, { wallId }),
    },
  ],
  corner: [createSheetAction('Set angle', TriangleRight, 'corner'), DELETE],
  door: [createSheetAction('Edit', Pencil, 'door'), DELETE],
  cutout: [createSheetAction('Edit', Pencil, 'cutout'), DELETE],
  stairs: [
    {
      label: 'Edit',
      icon: Pencil,
      run: ({ selection: { stairsId }, openScreen }) =>
        openScreen(ROUTES.stairs, { stairsId }),
    },
    {
      label: 'Rotate',
      icon: RotateCw,
      run: ({ selection: { stairsId }, applyEdit }) =>
        applyEdit(plan => rotateStairs(plan, { stairsId })),
    },
    DELETE,
  ],
};
