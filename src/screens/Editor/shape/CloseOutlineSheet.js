import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import { spacing } from '../../../constants/theme';
import {
  closeOutline,
  listOutlineClosings,
} from '../../../domain/plan/closeOutline';
import { getOutlineDraftGap } from '../../../domain/plan/outlineDraft';
import { findRoom, listWallSegments } from '../../../domain/plan/walls';
import { formatLength } from '../../../domain/units/formatLength';
import { useUnits } from '../../../hooks/useUnits';
import ChoiceCard from './ChoiceCard';
import RoomPreview from './RoomPreview';

const TITLES = {
  spread: 'Spread the gap',
  oneWall: 'Add the last wall',
  twoWalls: 'Add two walls',
};

function listAddedWallMarks({ plan, roomId }) {
  return listWallSegments(findRoom(plan, roomId))
    .filter(({ wall }) => wall.source === null)
    .map(segment => ({ ...segment, text: '' }));
}

/** Offers each way to close the outline, with a picture of the room. */
export default function CloseOutlineSheet({
  plan,
  draft,
  onChoose,
  onCorrect,
  onClose,
}) {
  const units = useUnits();
  const gapText = formatLength(getOutlineDraftGap(draft).gapMm, units);
  const attempts = listOutlineClosings(draft).map(closing => ({
    closing,
    result: closeOutline(plan, { draft, closing, units }),
  }));
  const choices = attempts.filter(({ result }) => result.plan);
  const describeClosing = ({ addedLengthsMm }) =>
    addedLengthsMm
      .map(lengthMm => formatLength(lengthMm, units))
      .join(' and ') || 'Over all the walls';
  return (
    <Sheet
      isVisible
      title="Close the room"
      subtitle={`The outline ends ${gapText} from its start`}
      onClose={onClose}
      footer={
        <Button label="Correct a wall" variant="neutral" onPress={onCorrect} />
      }
    >
      {choices.length === 0 && (
        <Banner
          tone="amber"
          icon={TriangleAlert}
          title={closeOutline(plan, { draft, units }).message}
          message="The room can't close from here. Add more walls, or correct one."
        />
      )}
      <View style={styles.grid}>
        {choices.map(({ closing, result }, index) => (
          <View key={index} style={styles.cell}>
            <ChoiceCard
              title={TITLES[closing.kind]}
              description={describeClosing(closing)}
              onPress={() => onChoose(closing)}
            >
              <RoomPreview
                plan={result.plan}
                roomId={result.roomId}
                marks={listAddedWallMarks(result)}
              />
            </ChoiceCard>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexBasis: '45%', flexGrow: 1 },
});
