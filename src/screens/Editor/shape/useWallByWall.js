import { useState } from 'react';
import { findSpreadableGap } from '../../../domain/plan/closeOutline';
import { MAX_UNCHECKED_GAP_MM } from '../../../domain/plan/measurementStatus';
import {
  removeLastDraftWall,
  setDraftWall,
  suggestNextAngle,
} from '../../../domain/plan/outlineDraft';
import { validateLengthText } from '../../../domain/units/lengthSchema';
import { parseLength } from '../../../domain/units/parseLength';
import { useUnits } from '../../../hooks/useUnits';
import { useOutlineDraft } from './useOutlineDraft';

/** `correctedIndex` is the wall being corrected, or null while adding one. */
function createEntry(draft, correctedIndex = null) {
  return {
    text: '',
    error: null,
    correctedIndex,
    angleRad: draft.walls[correctedIndex]?.angleRad ?? suggestNextAngle(draft),
  };
}

/** The state and actions of the wall-by-wall panel. */
export function useWallByWall({ projectId, levelId, onRoomAdded }) {
  const units = useUnits();
  const { plan, draft, saveDraft, closeDraft } = useOutlineDraft(
    projectId,
    levelId,
  );
  const [entry, setEntry] = useState(() => createEntry(draft));
  const correctedWall = draft.walls[entry.correctedIndex] ?? null;
  const lengthOptions = { units, lengthKind: 'room' };
  const typedLengthMm = parseLength(entry.text, lengthOptions).lengthMm;
  const updateEntry = changes =>
    setEntry(current => ({ ...current, error: null, ...changes }));

  function replaceDraft(nextDraft) {
    saveDraft(nextDraft);
    setEntry(createEntry(nextDraft));
  }

  function closeRoom(closedDraft, closing) {
    const result = closeDraft(closedDraft, closing);
    if (result.plan) {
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
      return {};
    }
    return saveWall({ lengthMm: typedLengthMm, angleRad, source: 'typed' });
  }

  return {
    plan,
    draft,
    entry,
    correctedWall,
    /** The length of the wall being entered, or null until it is known. */
    lengthMm: typedLengthMm ?? correctedWall?.lengthMm ?? null,
    submitText,
    closeRoom,
    changeText: text => updateEntry({ text }),
    saveReading: lengthMm =>
      saveWall({ lengthMm, angleRad: entry.angleRad, source: 'meter' }),
    /** A direction after a length adds the wall, which saves a tap. */
    selectAngle: angleRad =>
      entry.text === '' ? updateEntry({ angleRad }) : submitText(angleRad),
    correctWall: index => setEntry(createEntry(draft, index)),
    discardDraft: () => replaceDraft({ ...draft, walls: [] }),
    /** Leaves a correction, or removes the last wall and keeps its direction. */
    stepBack() {
      if (correctedWall) {
        setEntry(createEntry(draft));
        return;
      }
      replaceDraft(removeLastDraftWall(draft));
      updateEntry({ angleRad: draft.walls[draft.walls.length - 1].angleRad });
    },
  };
}
