import VectorSquare from 'lucide-react-native/icons/vector-square';
import { computeRoomArea } from '../../../domain/plan/roomGeometry';
import { findProduct } from '../../../domain/products/productEdits';
import { computeStairsArea } from '../../../domain/stairs/computeStairsArea';
import { formatArea } from '../../../domain/units/formatArea';
import { StairsIcon } from '../../../tools/icons';
import { listRoomFlags } from '../panels/roomFlags';
import SelectionListSheet from './SelectionListSheet';

function listLevelItems(plan, level, units) {
  const isOnLevel = item => item.levelId === level.id;
  const createItem = ({ id, name, productId }, areaMm2) => ({
    key: id,
    title: name,
    subtitle: [
      formatArea(areaMm2, units),
      findProduct(plan, productId)?.name ?? 'No flooring yet',
      ...(plan.levels.length > 1 ? [level.name] : []),
    ].join(' · '),
  });
  return [
    ...plan.rooms.filter(isOnLevel).map(room => ({
      ...createItem(room, computeRoomArea(plan, room)),
      icon: VectorSquare,
      flag: listRoomFlags(plan, room)[0],
      selection: { kind: 'room', roomId: room.id },
    })),
    ...plan.stairs.filter(isOnLevel).map(stairs => ({
      ...createItem(stairs, computeStairsArea(stairs)),
      icon: StairsIcon,
      selection: { kind: 'stairs', stairsId: stairs.id },
    })),
  ];
}

export default function RoomsSheet({ editor }) {
  const { plan, units } = editor;
  return (
    <SelectionListSheet
      title="Rooms"
      editor={editor}
      items={plan.levels.flatMap(level => listLevelItems(plan, level, units))}
    />
  );
}
