import Copy from 'lucide-react-native/icons/copy';
import FlipHorizontal2 from 'lucide-react-native/icons/flip-horizontal-2';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SquareSquare from 'lucide-react-native/icons/square-square';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {
  duplicateRoom,
  mirrorRoom,
  rotateRoom,
} from '../domain/plan/roomEdits';
import { deleteSelection } from '../domain/editing/deleteSelection';
import { requireBoxedProduct, requireTargetRoom } from './availability';

const editTargetRoom = (editor, edit) =>
  editor.applyEdit(plan => edit(plan, { roomId: editor.targetRoom.id }));

function duplicateTargetRoom(editor) {
  const { roomId } = editTargetRoom(editor, duplicateRoom);
  if (roomId) {
    editor.select({ kind: 'room', roomId });
  }
}

function openRoomSheet(editor, sheetName) {
  editor.select({ kind: 'room', roomId: editor.targetRoom.id });
  editor.openSheet(sheetName);
}

export const EDIT_TOOLS = [
  {
    id: 'undo',
    label: 'Undo',
    description: 'Take back the last change',
    icon: Undo2,
    getUnavailableReason: editor => (editor.canUndo ? null : 'Nothing to undo'),
    run: editor => editor.undo(),
  },
  {
    id: 'redo',
    label: 'Redo',
    description: 'Bring back the change you undid',
    icon: Redo2,
    getUnavailableReason: editor => (editor.canRedo ? null : 'Nothing to redo'),
    run: editor => editor.redo(),
  },
  {
    id: 'rotateRoom',
    label: 'Rotate room',
    shortLabel: 'Rotate',
    description: 'Turn the selected room a quarter turn',
    icon: RotateCw,
    getUnavailableReason: requireTargetRoom,
    run: editor => editTargetRoom(editor, rotateRoom),
  },
  {
    id: 'mirrorRoom',
    label: 'Mirror room',
    shortLabel: 'Mirror',
    description: 'Flip the selected room left to right',
    icon: FlipHorizontal2,
    getUnavailableReason: requireTargetRoom,
    run: editor => editTargetRoom(editor, mirrorRoom),
  },
  {
    id: 'duplicateRoom',
    label: 'Duplicate room',
    shortLabel: 'Duplicate',
    description: 'Copy the selected room with its flooring',
    icon: Copy,
    getUnavailableReason: requireTargetRoom,
    run: editor => editor.runOnce(() => duplicateTargetRoom(editor)),
  },
  {
    id: 'cutout',
    label: 'Cut-out',
    description: 'Leave out an island, a column or a hearth',
    icon: SquareSquare,
    getUnavailableReason: requireTargetRoom,
    run: editor => openRoomSheet(editor, 'cutout'),
  },
  {
    id: 'layout',
    label: 'Layout',
    description: 'Choose how tiles or planks are laid',
    icon: BrickWall,
    getUnavailableReason: requireBoxedProduct,
    run: editor => openRoomSheet(editor, 'layout'),
  },
  {
    id: 'delete',
    label: 'Delete',
    description: 'Remove the selected room, door or stairs',
    icon: Trash2,
    getUnavailableReason: ({ selection }) =>
      selection && selection.kind !== 'wall'
        ? null
        : 'Tap a room, a door or stairs first',
    run(editor) {
      const { errorCode } = editor.applyEdit(plan =>
        deleteSelection(plan, editor.selection),
      );
      if (!errorCode) {
        editor.select(null);
      }
    },
  },
];
