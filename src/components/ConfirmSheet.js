import { StyleSheet } from 'react-native';
import { colors } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';
import SheetPortal from './sheet/SheetPortal';

/** Asks before an action that cannot be undone. `message` names what is lost. */
export default function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  isBusy = false,
  onConfirm,
  onClose,
  children,
}) {
  return (
    isVisible && (
      <SheetPortal
        title={title}
        onClose={onClose}
        footer={
          <>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isBusy={isBusy}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="neutral" onPress={onClose} />
          </>
        }
      >
        <AppText color={colors.textSecondary} style={styles.message}>
          {message}
        </AppText>
        {children}
      </SheetPortal>
    )
  );
}

const styles = StyleSheet.create({
  message: { lineHeight: 22 },
});
