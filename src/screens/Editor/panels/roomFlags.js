import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Check from 'lucide-react-native/icons/check';
import Equal from 'lucide-react-native/icons/equal';
import Ruler from 'lucide-react-native/icons/ruler';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { findOverlappingRoomIds } from '../../../domain/plan/findOverlappingRoomIds';
import {
  countMissingMeasurements,
  getWallStatus,
  needsMeasurementCheck,
} from '../../../domain/plan/measurementStatus';
import { formatCount } from '../../../utils/formatCount';

const WALL_FLAGS = {
  meter: { label: 'Meter', tone: 'green', icon: Bluetooth },
  typed: { label: 'Typed', tone: 'blue', icon: Check },
  derived: { label: 'Derived', tone: 'grey', icon: Equal },
  guessed: { label: 'Guess', tone: 'amber' },
};

/** Returns the chip that says where a wall's length came from. */
export function getWallFlag({ room, wall }) {
  return WALL_FLAGS[wall.source ?? getWallStatus(room, wall)];
}

/** Returns `{ kind, label, tone, icon }` for each thing to fix in the room. */
export function listRoomFlags(plan, room) {
  const missingCount = countMissingMeasurements(room);
  return [
    findOverlappingRoomIds(plan).includes(room.id) && {
      kind: 'overlap',
      label: 'Overlaps',
      tone: 'red',
      icon: TriangleAlert,
    },
    needsMeasurementCheck(room) && {
      kind: 'closingGap',
      label: 'Check measurements',
      tone: 'amber',
      icon: TriangleAlert,
    },
    missingCount > 0 && {
      kind: 'unmeasured',
      label: `${formatCount(missingCount, 'wall')} left`,
      tone: 'amber',
      icon: Ruler,
    },
  ].filter(Boolean);
}
