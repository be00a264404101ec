import { memoizeByIdentity, memoizeLatest } from '../../utils/memoize';
import { doBoundsOverlap } from '../geometry/bounds';
import { computeOverlapArea } from '../geometry/computeOverlapArea';
import { getRoomBounds, getRoomOutline } from './roomGeometry';

// Areas are displayed to 0.01 m², so a smaller overlap changes no figure.
const MAX_IGNORED_OVERLAP_MM2 = 10000;

const getOverlapCache = memoizeByIdentity(() => new WeakMap());

export function doRoomsOverlap(first, second) {
  if (
    first.levelId !== second.levelId ||
    !doBoundsOverlap(getRoomBounds(first), getRoomBounds(second))
  ) {
    return false;
  }
  const cache = getOverlapCache(first);
  if (!cache.has(second)) {
    const areaMm2 = computeOverlapArea(
      getRoomOutline(first),
      getRoomOutline(second),
    );
    cache.set(second, areaMm2 > MAX_IGNORED_OVERLAP_MM2);
  }
  return cache.get(second);
}

const listOverlappingRoomIds = memoizeLatest(rooms => {
  const entries = rooms
    .map(room => ({ room, bounds: getRoomBounds(room) }))
    .sort((a, b) => a.bounds.minX - b.bounds.minX);
  const roomIds = new Set();
  entries.forEach(({ room, bounds }, index) => {
    for (let next = index + 1; next < entries.length; next += 1) {
      const other = entries[next];
      if (other.bounds.minX >= bounds.maxX) {
        break;
      }
      if (
        doBoundsOverlap(bounds, other.bounds) &&
        doRoomsOverlap(room, other.room)
      ) {
        roomIds.add(room.id).add(other.room.id);
      }
    }
  });
  return rooms.map(room => room.id).filter(id => roomIds.has(id));
});

/** Returns the ids of rooms that share floor with another on their level. */
export function findOverlappingRoomIds(plan) {
  return listOverlappingRoomIds(plan.rooms);
}
