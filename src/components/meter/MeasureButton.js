import { useNavigation } from '@react-navigation/native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useMeterTarget } from '../../hooks/useMeterTarget';
import { useMeasuringStore, useMeterStore } from '../../hooks/useStores';
import { ROUTES } from '../../navigation/routes';
import Button from '../Button';

/**
 * Measure for the wall `targetId`. While it is mounted, each accepted shot calls
 * `onReading(lengthMm, { isContinuous })`, which returns its edit's result.
 */
export default function MeasureButton({ targetId, onReading, style }) {
  const navigation = useNavigation();
  const isConnected = useMeterStore(state => state.status === 'connected');
  const isPending = useMeasuringStore(state => state.isPending);
  const startMeasure = useMeasuringStore(state => state.startMeasure);
  const cancelMeasure = useMeasuringStore(state => state.cancelMeasure);
  useMeterTarget(targetId, onReading);

  const openPairing = () => navigation.navigate(ROUTES.meterPairing);
  const buttonProps = isPending
    ? {
        label: 'Cancel',
        'aria-label': 'Cancel measuring',
        icon: X,
        variant: 'secondary',
        onPress: cancelMeasure,
      }
    : {
        label: 'Measure',
        icon: Crosshair,
        variant: isConnected ? 'primary' : 'secondary',
        onPress: isConnected ? startMeasure : openPairing,
      };
  return <Button {...buttonProps} style={[styles.button, style]} />;
}

const styles = StyleSheet.create({
  button: { minWidth: 120, paddingHorizontal: spacing.md },
});
