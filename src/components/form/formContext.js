import { createContext } from 'react';
import { createStore } from 'zustand/vanilla';

export const FormContext = createContext(null);

/** Tracks the fields of one Screen or Sheet, and which one is being edited. */
export function createFormStore() {
  return createStore((set, get) => ({
    /** The ref of the view to keep visible above the keyboard or keypad. */
    activeFrameRef: null,
    /** `{ value, onChangeText }` while a LengthField is being edited. */
    keypadField: null,
    /** The LengthFields' input refs in mount order, which Next follows. */
    lengthInputRefs: [],

    addLengthInput(inputRef) {
      set({ lengthInputRefs: [...get().lengthInputRefs, inputRef] });
      return () =>
        set({
          lengthInputRefs: get().lengthInputRefs.filter(
            ref => ref !== inputRef,
          ),
        });
    },
  }));
}
