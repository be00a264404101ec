import { convertToDegrees } from '../../../domain/geometry/vector';
import { getDoorGeometry } from '../../../domain/plan/doorGeometry';
import { computeRoomArea } from '../../../domain/plan/roomGeometry';
import {
  computeCornerAngle,
  listWallSegments,
} from '../../../domain/plan/walls';
import { computeStairsArea } from '../../../domain/stairs/computeStairsArea';
import { formatArea } from '../../../domain/units/formatArea';
import { formatLength } from '../../../domain/units/formatLength';
import { formatCount } from '../../../utils/formatCount';

const DESCRIBERS = {
  room: (plan, { room }, units) => ({
    title: room.name,
    subtitle: `${formatArea(computeRoomArea(plan, room), units)} · Drag to move`,
  }),
  corner(plan, { room, vertexIndex }) {
    const angleRad = computeCornerAngle(listWallSegments(room)[vertexIndex]);
    return {
      title: `Corner ${vertexIndex + 1}`,
      subtitle: `${Number(convertToDegrees(angleRad).toFixed(1))}°`,
    };
  },
  door(plan, { door }, units) {
    const { room, adjoiningRoom } = getDoorGeometry(plan, door);
    const rooms = adjoiningRoom
      ? `${room.name} to ${adjoiningRoom.name}`
      : room.name;
    return {
      title: door.kind === 'door' ? 'Door' : 'Opening',
      subtitle: `${formatLength(door.widthMm, units)} wide · ${rooms}`,
    };
  },
  cutout(plan, { cutout }, units) {
    const width = formatLength(cutout.widthMm, units);
    return {
      title: 'Cut-out',
      subtitle:
        cutout.kind === 'circle'
          ? `${width} across`
          : `${width} × ${formatLength(cutout.depthMm, units)}`,
    };
  },
  stairs: (plan, { stairs }, units) => ({
    title: stairs.name,
    subtitle: `${formatCount(stairs.steps, 'step')} · ${formatArea(computeStairsArea(stairs), units)}`,
  }),
};

/** Returns `{ title, subtitle }` for a resolved selection other than a wall. */
export function describeSelection(plan, selection, units) {
  return DESCRIBERS[selection.kind](plan, selection, units);
}
