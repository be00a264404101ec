import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import LengthKeypad from '../../../components/LengthKeypad';
import MeasureButton from '../../../components/meter/MeasureButton';
import MeterTarget from '../../../components/meter/MeterTarget';
import { spacing, tones } from '../../../constants/theme';
import { findSpreadableGap } from '../../../domain/plan/closeOutline';
import { formatLength } from '../../../domain/units/formatLength';
import LengthDisplay from '../panels/LengthDisplay';
import CloseOutlineSheet from './CloseOutlineSheet';
import DirectionPicker from './DirectionPicker';
import DraftWallsSheet from './DraftWallsSheet';
import OutlineHeader from './OutlineHeader';
import TurnAngleSheet from './TurnAngleSheet';

/** Draws a room from one length and direction after another. */
export default function WallByWallPanel({ editor }) {
  const { plan, units, wallByWall: outline } = editor;
  const { draft, entry, correctedWall } = outline;
  const wallIndex = entry.correctedIndex ?? draft.walls.length;
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  function requestClosing() {
    // A typed length is the last wall, so it is added first.
    const latestDraft = entry.text === '' ? draft : outline.submitText().draft;
    if (!latestDraft) {
      return;
    }
    if (findSpreadableGap(latestDraft) === null) {
      setSheetName('closing');
    } else {
      outline.closeRoom(latestDraft);
    }
  }

  return (
    <>
      <OutlineHeader
        draft={draft}
        correctedIndex={entry.correctedIndex}
        onStepBack={outline.stepBack}
        onListWalls={() => setSheetName('walls')}
        onCloseRoom={requestClosing}
        onLeave={() => editor.setMode('select')}
      />
      <View style={styles.lengthRow}>
        <LengthDisplay
          label={`Wall ${wallIndex + 1} length`}
          text={entry.text}
          idleText={
            correctedWall
              ? formatLength(correctedWall.lengthMm, units)
              : 'Length'
          }
          isTentative
          hasError={entry.error !== null}
        />
        <MeasureButton />
        <MeterTarget
          targetId={`outline:${wallIndex}`}
          onReading={outline.saveReading}
        />
      </View>
      {entry.error !== null && (
        <AppText role="alert" variant="caption" color={tones.red.foreground}>
          {entry.error}
        </AppText>
      )}
      <DirectionPicker
        angleRad={entry.angleRad}
        onSelect={outline.selectAngle}
        onOtherAngle={() => setSheetName('angle')}
      />
      <LengthKeypad
        value={entry.text}
        onChangeText={outline.changeText}
        submitLabel={correctedWall ? 'Save' : 'Add'}
        onSubmit={outline.submitText}
      />
      {sheetName === 'angle' && (
        <TurnAngleSheet
          previousWall={draft.walls[wallIndex - 1] ?? null}
          lengthMm={outline.lengthMm}
          angleRad={entry.angleRad}
          onSelect={outline.selectAngle}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'walls' && (
        <DraftWallsSheet
          draft={draft}
          onCorrect={index => {
            closeSheet();
            outline.correctWall(index);
          }}
          onDiscard={() => {
            closeSheet();
            outline.discardDraft();
          }}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'closing' && draft.walls.length >= 2 && (
        <CloseOutlineSheet
          plan={plan}
          draft={draft}
          onChoose={closing => {
            closeSheet();
            outline.closeRoom(draft, closing);
          }}
          onCorrect={() => setSheetName('walls')}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lengthRow: { flexDirection: 'row', gap: spacing.sm },
});
