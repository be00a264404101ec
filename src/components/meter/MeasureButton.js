import { useNavigation } from '@react-navigation/native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { spacing } from '../../constants/theme';
import { useMeterTarget } from '../../hooks/useMeterTarget';
import { useMeasuringStore, useMeterStore } from '../../hooks/useStores';
import Button from '../Button';
import { showError } from '../messages';
import { SheetsContext } from '../sheet/SheetHost';
import ContinuousSwitch from './ContinuousSwitch';

/**
 * Measure for the wall `targetId`. While it is mounted, each accepted shot calls
 * `onReading(lengthMm, { isContinuous })`, which returns its edit's result.
 */
export default function MeasureButton({ targetId, onReading }) {
  const navigation = useNavigation();
  const isConnected = useMeterStore(state => state.status === 'connected');
  const isPending = useMeasuringStore(state => state.isPending);
  const startMeasure = useMeasuringStore(state => state.startMeasure);
  const cancelMeasure = useMeasuringStore(state => state.cancelMeasure);
  const sheetsStore = useContext(SheetsContext);

  useMeterTarget(targetId, (lengthMm, options) => {
    // A shot meant for a door's width must not change the wall behind its sheet.
    if (sheetsStore.getState().sheets.some(sheet => sheet.isOpen)) {
      showError(
        'The reading was not used. Finish here, then measure the wall.',
      );
      return { errorCode: 'sheetOpen' };
    }
    return onReading(lengthMm, options);
  });

  const openPairing = () => navigation.navigate(ROUTES.meterPairing);
  const buttonProps = isPending
    ? {
        label: 'Cancel',
        'aria-label': 'Cancel measuring',
        variant: 'secondary',
        onPress: cancelMeasure,
      }
    : {
        label: 'Measure',
        icon: isConnected ? null : Crosshair,
        variant: isConnected ? 'primary' : 'secondary',
        onPress: isConnected ? startMeasure : openPairing,
      };
  return (
    <View style={styles.row}>
      <Button {...buttonProps} style={styles.button} />
      {isConnected && <ContinuousSwitch />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  button: { minWidth: 88, paddingHorizontal: spacing.md },
});
