import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';
import Chip from '../../components/Chip';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { memoIgnoringHandlers } from '../../components/memoIgnoringHandlers';
import { getNamesById } from '../../domain/rollPlan/cutTexts';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { formatCount } from '../../utils/formatCount';
import { getDirectionName } from './pileOptions';

function describeLayout({ pieces, pileAngleRad }) {
  const seams =
    pieces.length === 1 ? 'No seams' : formatCount(pieces.length - 1, 'seam');
  const labels = pieces.map(piece => piece.label).join(', ');
  return `${seams} · pile ${getDirectionName(pileAngleRad)} · cut ${labels}`;
}

function RoomLayoutRow({ plan, layout, onPress }) {
  const isNarrow = useIsNarrowLayout();
  const rotation = { transform: [{ rotate: `${layout.pileAngleRad}rad` }] };
  const warning = layout.isTightFit
    ? 'Tight fit'
    : layout.hasNarrowFill && 'Narrow fill';
  return (
    <ListRow
      title={getNamesById(plan).get(layout.roomId)}
      subtitle={[isNarrow && warning, describeLayout(layout)]
        .filter(Boolean)
        .join(' · ')}
      leading={
        <View style={rotation}>
          <IconTile icon={ArrowRight} />
        </View>
      }
      trailing={!isNarrow && warning && <Chip label={warning} tone="amber" />}
      hasChevron
      onPress={onPress}
    />
  );
}

export default memoIgnoringHandlers(RoomLayoutRow);
