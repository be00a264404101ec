import { formatCount } from '../../utils/formatCount';
import { joinWithAnd } from '../../utils/joinWithAnd';

/** Returns "6 rooms, 1 stairway and 7 photos", or null for an empty project. */
export function describeProjectContents({ plan, photos, snapshots }) {
  const parts = [
    [plan.rooms.length, 'room'],
    [plan.stairs.length, 'stairway'],
    [photos.length, 'photo'],
    [snapshots.length, '3D snapshot'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, label]) => formatCount(count, label));
  return parts.length === 0 ? null : joinWithAnd(parts);
}
