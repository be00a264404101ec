import { showError, showNotice } from '../../components/messages';
import { PHOTO_ERROR_MESSAGES } from '../../components/photoMessages';
import { MAX_SNAPSHOT_COUNT } from '../../constants/limits';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useProGate } from '../../hooks/useProGate';
import { useStores } from '../../hooks/useStores';
import { waitForPaint } from '../../utils/waitForPaint';

const ERROR_MESSAGES = {
  blankImage:
    'The picture came out blank, so it was not added. Reset the view and try again.',
  diskFull: PHOTO_ERROR_MESSAGES.diskFull,
  tooManySnapshots: `A report holds up to ${MAX_SNAPSHOT_COUNT} views. Delete one to add another.`,
  writeFailed: 'The view could not be saved. Try again.',
};

/** Returns `[addToReport, isBusy]`. `sceneRef` holds the SceneContent's handle. */
export function useAddToReport({ projectId, sceneRef, onReview }) {
  const { snapshots } = useStores();
  const runWithAccess = useProGate();

  const [saveImage, isSaving] = useAsyncAction(async image => {
    const { errorCode } = await snapshots
      .getState()
      .addSnapshot(projectId, image);
    if (errorCode) {
      showError(ERROR_MESSAGES[errorCode]);
    } else {
      showNotice('Added to the report', { label: 'Review', onPress: onReview });
    }
  });

  const [captureImage, isCapturing] = useAsyncAction(async () => {
    // Rendering blocks the thread, so the busy state is drawn first.
    await waitForPaint();
    try {
      // Captured before the Paywall opens, since a covered GL view can be detached.
      const image = sceneRef.current.renderSnapshot();
      runWithAccess('snapshot', () => saveImage(image));
    } catch {
      showError(ERROR_MESSAGES.writeFailed);
    }
  });

  return [captureImage, isCapturing || isSaving];
}
