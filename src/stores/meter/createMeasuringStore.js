import { createStore } from 'zustand/vanilla';
import { isReadingInRange } from '../../domain/meter/readingRange';

/**
 * Routes the meter's readings to the `target`: the selected wall's
 * `onReading(lengthMm, { isContinuous })`, which returns its edit's result.
 *
 * `feedback` is what to tell the user. Its `kind` is 'applied', 'confirmUnit',
 * 'confirmTarget', 'noTarget', 'outOfRange', 'wrongMode', 'error',
 * 'disconnected' or 'continuous'.
 */
export function createMeasuringStore({ services, settings, meter }) {
  const { haptics } = services;

  return createStore((set, get) => {
    let unsubscribeFromMeter = null;
    // Set when a pending Measure is abandoned: its shot may already be on the
    // way, and must not reach another wall unconfirmed.
    let isConfirmationRequired = false;

    function showWarning(feedback) {
      haptics.playError();
      set({ feedback });
    }

    function applyReading(lengthMm) {
      set({ isPending: false, feedback: null });
      const result = get().target.onReading(lengthMm, {
        isContinuous: settings.getState().isContinuousMeasuring,
      });
      // The editor shows the message of a refused edit.
      if (result?.errorCode) {
        haptics.playError();
        return;
      }
      haptics.playSuccess();
      set({ feedback: { kind: 'applied', lengthMm } });
    }

    function handleReading({ lengthMm, isUnitUnexpected }) {
      if (!get().target) {
        showWarning({ kind: 'noTarget', lengthMm });
      } else if (!isReadingInRange(lengthMm)) {
        showWarning({ kind: 'outOfRange', lengthMm });
      } else if (isUnitUnexpected) {
        showWarning({ kind: 'confirmUnit', lengthMm });
      } else if (isConfirmationRequired) {
        showWarning({ kind: 'confirmTarget', lengthMm });
      } else {
        applyReading(lengthMm);
      }
      isConfirmationRequired = false;
    }

    function handleMeterChange({ lastEvent, status }, previous) {
      if (lastEvent !== previous.lastEvent) {
        if (lastEvent.kind === 'reading') {
          handleReading(lastEvent);
        } else {
          showWarning({ kind: lastEvent.kind });
        }
      }
      const hasDropped = status !== previous.status && status !== 'connected';
      if (hasDropped && get().isPending) {
        set({ isPending: false });
        showWarning({ kind: 'disconnected' });
      }
    }

    const isConfirming = () =>
      ['confirmUnit', 'confirmTarget'].includes(get().feedback?.kind);

    function cancelMeasure() {
      isConfirmationRequired ||= get().isPending;
      set({
        isPending: false,
        feedback: isConfirming() ? null : get().feedback,
      });
    }

    function stopListening() {
      unsubscribeFromMeter?.();
      unsubscribeFromMeter = null;
    }

    return {
      target: null,
      isPending: false,
      feedback: null,

      startListening() {
        set({ feedback: null });
        unsubscribeFromMeter ??= meter.subscribe(handleMeterChange);
      },
      stopListening,

      /** Returns a function that removes `target` again. */
      registerTarget(target) {
        cancelMeasure();
        set({ target });
        return () => {
          if (get().target === target) {
            cancelMeasure();
            set({ target: null });
          }
        };
      },

      startMeasure() {
        isConfirmationRequired = false;
        set({ isPending: true, feedback: null });
      },
      cancelMeasure,

      confirmReading() {
        if (isConfirming()) {
          applyReading(get().feedback.lengthMm);
        }
      },
      dismissFeedback: () => set({ feedback: null }),

      setIsContinuous(isContinuousMeasuring) {
        settings.getState().updateSettings({ isContinuousMeasuring });
        if (!isConfirming()) {
          set({
            feedback: isContinuousMeasuring ? { kind: 'continuous' } : null,
          });
        }
      },

      dispose: stopListening,
    };
  });
}
