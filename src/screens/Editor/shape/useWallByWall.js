import { useState } from 'react';
import { showError } from '../../../components/messages';
import { findSpreadableGap } from '../../../domain/plan/closeOutline';
import { MAX_UNCHECKED_GAP_MM } from '../../../domain/plan/measurementStatus';
import {
  getOutlineDraftGap,
  removeLastDraftWall,
  setDraftWall,
  suggestNextAngle,
} from '../../../domain/plan/outlineDraft';
import { validateLengthText } from '../../../domain/units/lengthSchema';
import { parseLength } from '../../../domain/units/parseLength';
import { useUnits } from '../../../hooks/useUnits';
import { useOutlineDraft } from './useOutlineDraft';

// `correctedIndex` is null while adding a wall, and `angleRad` until one is chosen.
const EMPTY_ENTRY = {
  text: '',
  error: null,
  correctedIndex: null,
  angleRad: null,
};

/** The state and actions of wall-by-wall drawing, or null unless `isActive`. */
export function useWallByWall({ onRoomAdded, ...draftOptions }) {
  const units = useUnits();
  const { draft, saveDraft, closeDraft } = useOutlineDraft(draftOptions);
  const [storedEntry, setEntry] = useState(EMPTY_ENTRY);
  if (draft === null) {
    return null;
  }
  const correctedWall = draft.walls[storedEntry.correctedIndex] ?? null;
  const entry = {
    ...storedEntry,
    angleRad:
      storedEntry.angleRad ??
      correctedWall?.angleRad ??
      suggestNextAngle(draft),
  };
  const lengthOptions = { units, lengthKind: 'room' };
  const typedLengthMm = parseLength(entry.text, lengthOptions).lengthMm;
  const updateEntry = changes =>
    setEntry(current => ({ ...current, error: null, ...changes }));

  function replaceDraft(nextDraft) {
    saveDraft(nextDraft);
    setEntry(EMPTY_ENTRY);
  }

  function closeRoom(closedDraft, closing) {
    const result = closeDraft(closedDraft, closing);
    if (result.plan) {
      setEntry(EMPTY_ENTRY);
      onRoomAdded(result.roomId);
    }
    return result;
  }

  /** Saves a wall. The result has `roomId` if that wall closed the room. */
  function saveWall(wall) {
    const result = setDraftWall(draft, {
      wall,
      index: entry.correctedIndex ?? draft.walls.length,
    });
    if (result.errorCode) {
      updateEntry({ error: result.message });
      return result;
    }
    replaceDraft(result.draft);
    // A larger gap waits for Close, since short walls may still be to come.
    const gapMm = findSpreadableGap(result.draft) ?? Infinity;
    return gapMm <= MAX_UNCHECKED_GAP_MM ? closeRoom(result.draft) : result;
  }

  /** Saves the typed length; a corrected wall keeps its own if none is typed. */
  function submitText(angleRad = entry.angleRad) {
    if (correctedWall && entry.text === '') {
      return saveWall({ ...correctedWall, angleRad });
    }
    const error = validateLengthText(entry.text, lengthOptions);
    if (error) {
      updateEntry({ angleRad, error });
      return { errorCode: 'invalidText', message: error };
    }
    return saveWall({ lengthMm: typedLengthMm, angleRad, source: 'typed' });
  }

  /** Saves what was typed before the panel closes. */
  function leave() {
    const result = entry.text === '' ? {} : submitText();
    if (result.errorCode) {
      showError(`The typed length was not saved. ${result.message}`);
    }
    setEntry(EMPTY_ENTRY);
  }

  return {
    draft,
    entry,
    correctedWall,
    /** The length of the wall being entered, or null until it is known. */
    lengthMm: typedLengthMm ?? correctedWall?.lengthMm ?? null,
    /** The direction of the next wall, or null while correcting or ready to close. */
    nextAngleRad:
      correctedWall || getOutlineDraftGap(draft)?.canSpread
        ? null
        : entry.angleRad,
    submitText,
    closeRoom,
    leave,
    changeText: text => updateEntry({ text }),
    saveReading: lengthMm =>
      saveWall({ lengthMm, angleRad: entry.angleRad, source: 'meter' }),
    /** A direction after a length adds the wall, which saves a tap. */
    selectAngle: angleRad =>
      entry.text === '' ? updateEntry({ angleRad }) : submitText(angleRad),
    correctWall: index => setEntry({ ...EMPTY_ENTRY, correctedIndex: index }),
    discardDraft: () => replaceDraft({ ...draft, walls: [] }),
    /** Leaves a correction, or removes the last wall and keeps its direction. */
    stepBack() {
      if (correctedWall) {
        setEntry(EMPTY_ENTRY);
        return;
      }
      replaceDraft(removeLastDraftWall(draft));
      updateEntry({ angleRad: draft.walls[draft.walls.length - 1].angleRad });
    },
  };
}
