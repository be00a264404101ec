import { formatCount } from '../../utils/formatCount';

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
  if (parts.length <= 1) {
    return parts[0] ?? null;
  }
  return `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}
