import Footprints from 'lucide-react-native/icons/footprints';
import Crosshair from 'lucide-react-native/icons/crosshair';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Square from 'lucide-react-native/icons/square';
import { ROUTES } from '../constants/routes';
import { findNextGuessedWallId } from '../domain/plan/measurementStatus';
import { requireTargetRoom } from './availability';
import { LShapeIcon, StairsIcon } from './icons';

export const DRAW_TOOLS = [
  {
    id: 'draw',
    label: 'Draw',
    description: 'Tap the corners of a room of any shape',
    icon: PencilRuler,
    getIsActive: editor => editor.mode === 'draw',
    run: editor => editor.setMode(editor.mode === 'draw' ? 'select' : 'draw'),
  },
  {
    id: 'rectangle',
    label: 'Rectangle',
    description: 'Add a four-wall room and enter two lengths',
    icon: Square,
    run: editor => editor.addTemplate('rectangle'),
  },
  {
    id: 'lShape',
    label: 'L-shape',
    description: 'Add a six-wall room and enter four lengths',
    icon: LShapeIcon,
    run: editor => editor.addTemplate('lShape'),
  },
  {
    id: 'wallByWall',
    label: 'Wall by wall',
    shortLabel: 'By wall',
    description: 'Enter each length and direction as you walk',
    icon: Footprints,
    getIsActive: editor => editor.mode === 'wallByWall',
    run: editor => editor.setMode('wallByWall'),
  },
  {
    id: 'stairs',
    label: 'Stairs',
    description: 'Add a flight by its steps, tread and riser',
    icon: StairsIcon,
    run: editor =>
      editor.openScreen(ROUTES.stairs, { levelId: editor.levelId }),
  },
  {
    id: 'measure',
    label: 'Measure',
    description: "Fill a room's walls with one laser shot each",
    icon: Crosshair,
    getUnavailableReason: requireTargetRoom,
    run(editor) {
      const room = editor.targetRoom;
      const wallId = findNextGuessedWallId(room) ?? room.walls[0].id;
      editor.select({ kind: 'wall', wallId });
      editor.startContinuousMeasuring();
    },
  },
];
