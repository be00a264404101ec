import Compass from 'lucide-react-native/icons/compass';
import Scissors from 'lucide-react-native/icons/scissors';
import Banner from '../../components/Banner';
import { memoIgnoringHandlers } from '../../components/memoIgnoringHandlers';
import { formatNames } from '../../domain/estimate/listEstimateDoubts';
import { listTurnedRooms } from '../../domain/rollPlan/pileDirections';
import { MIN_PIECE_WIDTH_MM } from '../../domain/rollPlan/rollRules';
import { formatDetailLength } from '../../domain/units/formatLength';
import { useUnits } from '../../hooks/useUnits';

/** Points out differing pile directions and fills that are hard to lay. */
function LayoutNotices({ sheet, onOpenOptions, onOpenRoom }) {
  const { plan, rollPlan } = sheet;
  const units = useUnits();
  const turnedLayouts = listTurnedRooms(rollPlan.rooms);
  const narrowLayouts = rollPlan.rooms.filter(room => room.hasNarrowFill);
  const formatRoomNames = layouts => {
    const roomIds = new Set(layouts.map(layout => layout.roomId));
    return formatNames(plan.rooms.filter(room => roomIds.has(room.id)));
  };

  return (
    <>
      {turnedLayouts.length > 0 && (
        <Banner
          icon={Compass}
          title="Pile directions differ"
          message={`The shade can look different in ${formatRoomNames(turnedLayouts)}.`}
          actionLabel="Change"
          onAction={onOpenOptions}
        />
      )}
      {narrowLayouts.length > 0 && (
        <Banner
          tone="amber"
          icon={Scissors}
          title={`Fill under ${formatDetailLength(MIN_PIECE_WIDTH_MM, units)} wide`}
          message={`Hard to seam and stretch in ${formatRoomNames(narrowLayouts)}.`}
          actionLabel="Widen"
          onAction={() => onOpenRoom(narrowLayouts[0].roomId)}
        />
      )}
    </>
  );
}

export default memoIgnoringHandlers(LayoutNotices);
