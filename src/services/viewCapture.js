import { captureRef } from 'react-native-view-shot';

export const viewCapture = {
  /** Resolves to the URI of a temporary PNG of a view with `collapsable={false}`. */
  async captureView(viewRef) {
    const location = await captureRef(viewRef, { format: 'png' });
    // Android returns a URI and iOS a path.
    return location.startsWith('file://') ? location : `file://${location}`;
  },
};
