import DoorOpen from 'lucide-react-native/icons/door-open';
import Ruler from 'lucide-react-native/icons/ruler';
import SquareSquare from 'lucide-react-native/icons/square-square';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import { listWallDoorways } from '../../../domain/plan/doorGeometry';
import { listWallSegments } from '../../../domain/plan/walls';
import { resolveSelection } from '../../../domain/editing/resolveSelection';
import { formatLength } from '../../../domain/units/formatLength';
import { describeSelection } from '../panels/describeSelection';
import { getWallFlag } from '../panels/roomFlags';
import SelectionListSheet from './SelectionListSheet';

function listItems(plan, room, units) {
  const segments = listWallSegments(room);
  const createItem = (icon, selection) => ({
    key: Object.values(selection).join(),
    icon,
    selection,
    tone: 'grey',
    ...describeSelection(plan, resolveSelection(plan, selection), units),
  });
  return [
    ...segments.flatMap(segment => [
      {
        key: segment.wall.id,
        icon: Ruler,
        title: `Wall ${segment.index + 1}`,
        subtitle: formatLength(segment.wall.lengthMm, units),
        flag: getWallFlag(segment),
        selection: { kind: 'wall', wallId: segment.wall.id },
      },
      ...listWallDoorways(plan, segment).map(({ door }) =>
        createItem(DoorOpen, { kind: 'door', doorId: door.id }),
      ),
    ]),
    ...room.cutouts.map(({ id }) =>
      createItem(SquareSquare, {
        kind: 'cutout',
        roomId: room.id,
        cutoutId: id,
      }),
    ),
    ...segments.map(({ index }) =>
      createItem(TriangleRight, {
        kind: 'corner',
        roomId: room.id,
        vertexIndex: index,
      }),
    ),
  ];
}

export default function WallsSheet({ editor }) {
  const { plan, selection, units } = editor;
  return (
    <SelectionListSheet
      title={selection.room.name}
      subtitle="Walls, doors and corners, clockwise"
      editor={editor}
      items={listItems(plan, selection.room, units)}
    />
  );
}
