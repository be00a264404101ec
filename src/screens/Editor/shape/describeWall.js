import { formatLength } from '../../../domain/units/formatLength';

export function describeWall({ room, wall }, units) {
  return `${formatLength(wall.lengthMm, units)} wall · ${room.name}`;
}
