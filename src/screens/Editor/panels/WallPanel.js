import DoorOpen from 'lucide-react-native/icons/door-open';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Spline from 'lucide-react-native/icons/spline';
import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import LengthKeypad from '../../../components/LengthKeypad';
import { showError } from '../../../components/messages';
import MeasureButton from '../../../components/meter/MeasureButton';
import { ROUTES } from '../../../constants/routes';
import { spacing, tones } from '../../../constants/theme';
import { formatLength } from '../../../domain/units/formatLength';
import { AlcoveIcon } from '../../../tools/icons';
import { findFollowingWallId } from '../useWallEntry';
import ActionRow from './ActionRow';
import LengthDisplay from './LengthDisplay';
import Prerendered from './Prerendered';
import { getWallFlag } from './roomFlags';

const SHEET_ACTIONS = [
  { label: 'Door', icon: DoorOpen, sheetName: 'door' },
  { label: 'Alcove', icon: AlcoveIcon, sheetName: 'alcove' },
  { label: 'Curve', icon: Spline, sheetName: 'curve' },
  { label: 'Split', icon: GitCommitHorizontal, sheetName: 'split' },
];

/** A shot must not change or deselect the wall that an open sheet is editing. */
function refuseReading() {
  const message = 'Close this sheet to measure the wall';
  showError(message);
  return { errorCode: 'sheetOpen', message };
}

function WallLength({ editor }) {
  const { selection, wallEntry, units } = editor;
  const { segment, wallId } = selection;
  return (
    <>
      <View style={styles.lengthRow}>
        <LengthDisplay
          label={`Wall ${segment.index + 1} length`}
          text={wallEntry.text}
          idleText={formatLength(segment.wall.lengthMm, units)}
          isTentative={wallEntry.text === '' || segment.wall.source === null}
          flag={getWallFlag(segment)}
          hasError={wallEntry.error !== null}
        />
        <MeasureButton
          targetId={wallId}
          onReading={
            editor.sheetName === null ? wallEntry.applyReading : refuseReading
          }
        />
      </View>
      {wallEntry.error !== null && (
        <AppText role="alert" variant="caption" color={tones.red.foreground}>
          {wallEntry.error}
        </AppText>
      )}
    </>
  );
}

/** The selected wall's length, actions and keypad. It shows nothing without one. */
export default function WallPanel({ editor }) {
  const { selection, wallEntry } = editor;
  const { segment, wallId } = selection ?? {};
  const actions = [
    ...SHEET_ACTIONS.map(({ sheetName, ...action }) => ({
      ...action,
      onPress: () => editor.openSheet(sheetName),
    })),
    {
      label: 'Wall tile',
      icon: Grid2x2,
      onPress: () => editor.openScreen(ROUTES.wallStack, { wallId }),
    },
  ];
  const isLastWall = segment && !findFollowingWallId(segment);
  return (
    <View style={styles.panel}>
      {segment && <WallLength editor={editor} />}
      <Prerendered isVisible={Boolean(segment)} style={styles.panel}>
        <ActionRow actions={actions} />
        <LengthKeypad
          fieldId={wallId}
          value={wallEntry.text ?? ''}
          onChangeText={wallEntry.changeText}
          submitLabel={isLastWall ? 'Finish' : 'Next'}
          onSubmit={wallEntry.submit}
        />
      </Prerendered>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs + 2 },
  lengthRow: { flexDirection: 'row', gap: spacing.sm },
});
