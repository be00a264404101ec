import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import LengthKeypad from '../../../components/LengthKeypad';
import MeasureButton from '../../../components/meter/MeasureButton';
import { spacing, tones } from '../../../constants/theme';
import { formatLength } from '../../../domain/units/formatLength';
import { findFollowingWallId } from '../useWallEntry';
import ActionRow from './ActionRow';
import LengthDisplay from './LengthDisplay';
import { getWallFlag } from './roomFlags';
import { ACTIONS_BY_SELECTION_KIND } from './selectionActions';

// What the panel is prerendered with, before a wall is selected.
const PLACEHOLDER_SEGMENT = {
  index: 0,
  wall: { lengthMm: 0, source: 'typed' },
};

function WallLength({ editor: { selection, wallEntry, units } }) {
  const segment = selection?.segment ?? PLACEHOLDER_SEGMENT;
  return (
    <View style={styles.lengthRow}>
      <LengthDisplay
        label={`Wall ${segment.index + 1} length`}
        text={wallEntry.text}
        idleText={formatLength(segment.wall.lengthMm, units)}
        isTentative={wallEntry.text === '' || segment.wall.source === null}
        flag={getWallFlag(segment)}
        hasError={wallEntry.error !== null}
      />
      <MeasureButton />
    </View>
  );
}

/** The selected wall's length, actions and keypad. */
export default function WallPanel({ editor }) {
  const { selection, wallEntry } = editor;
  const { segment, wallId } = selection ?? {};
  const isLastWall = segment && !findFollowingWallId(segment);
  return (
    <>
      <WallLength editor={editor} />
      {wallEntry.error !== null && (
        <AppText role="alert" variant="caption" color={tones.red.foreground}>
          {wallEntry.error}
        </AppText>
      )}
      <ActionRow
        actions={ACTIONS_BY_SELECTION_KIND.wall}
        onPress={action => action.run(editor)}
      />
      <LengthKeypad
        fieldId={wallId}
        value={wallEntry.text ?? ''}
        onChangeText={wallEntry.changeText}
        submitLabel={isLastWall ? 'Finish' : 'Next'}
        onSubmit={wallEntry.submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  lengthRow: { flexDirection: 'row', gap: spacing.sm },
});
