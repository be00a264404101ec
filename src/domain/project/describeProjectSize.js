import { formatCount } from '../../utils/formatCount';
import { formatArea } from '../units/formatArea';

/** Returns "6 rooms · 85.20 m²" or "No rooms yet". */
export function describeProjectSize({ roomCount, areaMm2 }, units) {
  return roomCount === 0
    ? 'No rooms yet'
    : `${formatCount(roomCount, 'room')} · ${formatArea(areaMm2, units)}`;
}
