import { useState } from 'react';
import { showError } from '../../components/messages';
import { findNextGuessedWallId } from '../../domain/plan/measurementStatus';
import { setWallLength } from '../../domain/plan/setWallLength';
import { findWall } from '../../domain/plan/walls';
import { validateLengthText } from '../../domain/units/lengthSchema';
import { parseLength } from '../../domain/units/parseLength';

const EMPTY_ENTRY = { wallId: null, text: null, error: null };

/** Returns the wall that Next selects, or null after the room's last wall. */
export function findFollowingWallId({ room, wall, index }) {
  return room.walls[index + 1]?.id ?? findNextGuessedWallId(room, wall.id);
}

/**
 * The length being entered for the selected wall, `segment`. `text` is null
 * until a key is pressed.
 */
export function useWallEntry({ segment, units, applyEdit, setSelection }) {
  const [storedEntry, setEntry] = useState(EMPTY_ENTRY);
  const [disagreement, setDisagreement] = useState(null);
  const wallId = segment?.wall.id;
  const entry = storedEntry.wallId === wallId ? storedEntry : EMPTY_ENTRY;
  const clear = () => setEntry(EMPTY_ENTRY);

  const selectWallOrRoom = nextWallId =>
    setSelection(
      nextWallId
        ? { kind: 'wall', wallId: nextWallId }
        : { kind: 'room', roomId: segment.room.id },
    );

  /** Shows a refusal at the field, or asks which measurement is right. */
  function showResult(result, text) {
    setDisagreement(result.disagreement ?? null);
    const hasError = result.errorCode && !result.disagreement;
    setEntry(hasError ? { wallId, text, error: result.message } : EMPTY_ENTRY);
    return result;
  }

  const applyLength = (lengthMm, source) =>
    applyEdit(
      plan => setWallLength(plan, { wallId, lengthMm, source, units }),
      {
        isSilent: true,
      },
    );

  /** Returns the edit's result, a refusal, or `{}` if nothing was typed. */
  function applyText() {
    if (entry.text === null) {
      return {};
    }
    const options = { units, lengthKind: 'room' };
    const message = validateLengthText(entry.text, options);
    const result = message
      ? { errorCode: 'invalidText', message }
      : applyLength(parseLength(entry.text, options).lengthMm, 'typed');
    return showResult(result, entry.text || null);
  }

  return {
    text: entry.text,
    error: entry.error,
    disagreement,
    clear,
    changeText: text => setEntry({ wallId, text, error: null }),
    closeDisagreement: () => setDisagreement(null),

    submit() {
      const { errorCode, plan } = applyText();
      if (!errorCode) {
        clear();
        selectWallOrRoom(
          findFollowingWallId(plan ? findWall(plan, wallId) : segment),
        );
      }
    },

    finish() {
      if (!applyText().errorCode) {
        clear();
        selectWallOrRoom(null);
      }
    },

    /**
     * Saves what was typed before the user turns to something else. Returns
     * false if the user must first settle a disagreement.
     */
    leave() {
      const result = entry.text ? applyText() : {};
      if (result.errorCode && !result.disagreement) {
        showError(`The wall kept its length. ${result.message}`);
      }
      clear();
      return !result.disagreement;
    },

    applyReading(lengthMm, { isContinuous }) {
      const result = showResult(applyLength(lengthMm, 'meter'), null);
      if (result.plan && isContinuous) {
        const { room } = findWall(result.plan, wallId);
        selectWallOrRoom(findNextGuessedWallId(room, wallId));
      }
      return result;
    },
  };
}
