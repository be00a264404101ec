import Calculator from 'lucide-react-native/icons/calculator';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import Scissors from 'lucide-react-native/icons/scissors';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { ROUTES } from '../constants/routes';
import { requireRoomOrStairs } from './availability';

function getAssignmentParams({ selection, targetRoom }) {
  if (selection?.stairs) {
    return { stairsIds: [selection.stairsId] };
  }
  return targetRoom ? { roomIds: [targetRoom.id] } : {};
}

export const JOB_TOOLS = [
  {
    id: 'product',
    label: 'Product',
    description: 'Choose the flooring for rooms and stairs',
    icon: SwatchBook,
    getUnavailableReason: requireRoomOrStairs,
    run: editor =>
      editor.openScreen(ROUTES.assignProduct, getAssignmentParams(editor)),
  },
  {
    id: 'estimate',
    label: 'Estimate',
    description: 'See what to order and what it costs',
    icon: Calculator,
    getUnavailableReason: requireRoomOrStairs,
    run: editor => editor.openScreen(ROUTES.estimate),
  },
  {
    id: 'cutSheet',
    label: 'Cut sheet',
    description: 'See each cut of carpet or sheet vinyl',
    icon: Scissors,
    getUnavailableReason: requireRoomOrStairs,
    run: editor => editor.openScreen(ROUTES.cutSheet),
  },
  {
    id: 'photos',
    label: 'Photos',
    description: 'Take and look through site photos',
    icon: Image,
    run: editor => editor.openScreen(ROUTES.photos),
  },
  {
    id: 'report',
    label: 'Report',
    description: 'Make the PDF for the customer or installer',
    icon: FileText,
    getUnavailableReason: requireRoomOrStairs,
    run: editor =>
      editor.runWithAccess('report', () => editor.openScreen(ROUTES.report)),
  },
  {
    id: 'projectMenu',
    label: 'Project',
    description: 'Rename, tag, duplicate or share this project',
    icon: Info,
    run: editor => editor.openSheet('project'),
  },
];
