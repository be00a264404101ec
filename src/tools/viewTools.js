import Box from 'lucide-react-native/icons/box';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Layers from 'lucide-react-native/icons/layers';
import List from 'lucide-react-native/icons/list';
import Scan from 'lucide-react-native/icons/scan';
import SquareSplitHorizontal from 'lucide-react-native/icons/square-split-horizontal';
import { ROUTES } from '../constants/routes';
import { requireRoom, requireRoomOrStairs } from './availability';

export const VIEW_TOOLS = [
  {
    id: 'grid',
    label: 'Grid',
    description: 'Show or hide the grid that drawing snaps to',
    icon: Grid3x3,
    getIsActive: editor => editor.gridMm !== null,
    run: editor =>
      editor.updateSettings({ isGridVisible: editor.gridMm === null }),
  },
  {
    id: 'seams',
    label: 'Seams',
    description: 'Show or hide seams and cut numbers',
    icon: SquareSplitHorizontal,
    getIsActive: editor => editor.areSeamsVisible,
    run: editor =>
      editor.updateSettings({ areSeamsVisible: !editor.areSeamsVisible }),
  },
  {
    id: 'fit',
    label: 'Fit',
    description: 'Zoom to show the whole level',
    icon: Scan,
    getUnavailableReason: editor =>
      editor.levelBounds || editor.outline ? null : 'Draw a room first',
    run: editor => editor.fitLevel(),
  },
  {
    id: 'rooms',
    label: 'Rooms',
    description: 'List every room and jump to one',
    icon: List,
    getUnavailableReason: requireRoomOrStairs,
    run: editor => editor.openSheet('rooms'),
  },
  {
    id: 'levels',
    label: 'Levels',
    description: 'Switch floors, or add an upstairs or basement',
    icon: Layers,
    run: editor => editor.openSheet('levels'),
  },
  {
    id: 'view3d',
    label: '3D',
    description: 'Walk around the walls and floors',
    icon: Box,
    getUnavailableReason: requireRoom,
    run: editor =>
      editor.openScreen(ROUTES.view3d, { levelId: editor.levelId }),
  },
];
