import { createContext, useContext, useLayoutEffect, useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import {
  colors,
  opacities,
  radii,
  sizes,
  spacing,
} from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import { memoIgnoringHandlers } from '../memoIgnoringHandlers';
import SheetContent from './SheetContent';

// The library's CloseRequestType.BACK_PRESS, which its entry point does not export.
const BACK_PRESS_REQUEST = 1;
// The spring starts slowly, so the sheet starts with its top edge in view.
const START_POSITION_RATIO = 0.94;

// Carries the content past SheetFrame, so a change does not render the library's views.
const ContentContext = createContext(null);

function ContentOutlet() {
  return useContext(ContentContext);
}

// Its handlers must be stable: the library's pan gesture keeps the first ones.
const SheetFrame = memoIgnoringHandlers(function SheetFrame({
  ref,
  onClose,
  onHidden,
}) {
  function requestClose(requestType) {
    if (requestType !== BACK_PRESS_REQUEST) {
      onClose();
    }
    return false;
  }

  return (
    <ActionSheet
      ref={ref}
      isModal={false}
      gestureEnabled
      disableElevation
      initialTranslateFactor={START_POSITION_RATIO}
      onRequestClose={requestClose}
      onClose={onHidden}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={opacities.scrim}
      backdropProps={{ accessible: false, tabIndex: -1 }}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
    >
      <ContentOutlet />
    </ActionSheet>
  );
});

export default function SheetView({ onHidden, ...contentProps }) {
  const { isOpen, onClose } = contentProps;
  const sheetRef = useRef(null);

  useLayoutEffect(() => {
    if (isOpen) {
      // The library avoids only a keyboard that opens after the sheet has mounted.
      Keyboard.dismiss();
      sheetRef.current.show();
    } else {
      sheetRef.current.hide();
    }
  }, [isOpen]);

  // The library leaks its back listener when the window resizes, so ours handles back.
  useBackButton(isOpen, onClose);

  return (
    <ContentContext value={<SheetContent {...contentProps} />}>
      <SheetFrame ref={sheetRef} onClose={onClose} onHidden={onHidden} />
    </ContentContext>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxWidth: sizes.maxSheetWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  indicator: {
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    backgroundColor: colors.disabled,
  },
});
