import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import { describeCut, formatCutSize } from '../../domain/rollPlan/cutTexts';
import { useUnits } from '../../hooks/useUnits';
import { getFirstCutActionLabel } from './useFirstCut';

export default function FirstCutSheet({
  sheet: { plan, rollPlan },
  cut,
  onToggleFirstCut,
  onClose,
}) {
  const units = useUnits();
  return (
    <Sheet
      isVisible
      title={`Cut ${cut.number} · ${formatCutSize(cut, units)}`}
      subtitle={describeCut(cut, plan, rollPlan)}
      onClose={onClose}
    >
      <ListRow
        title={getFirstCutActionLabel(cut)}
        aria-label={getFirstCutActionLabel(cut)}
        subtitle={
          cut.isFirstCut
            ? 'Cuts go back to largest first'
            : 'It comes off the roll before the others'
        }
        icon={cut.isFirstCut ? StarOff : Star}
        tone="amber"
        onPress={() => onToggleFirstCut(cut)}
      />
    </Sheet>
  );
}
