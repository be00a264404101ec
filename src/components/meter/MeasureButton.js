import { useNavigation } from '@react-navigation/native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { spacing } from '../../constants/theme';
import { useMeasuringStore, useMeterStore } from '../../hooks/useStores';
import Button from '../Button';
import ContinuousSwitch from './ContinuousSwitch';

/** Asks the meter for a reading, which goes to the mounted `MeterTarget`. */
function MeasureButton() {
  const navigation = useNavigation();
  const isConnected = useMeterStore(state => state.status === 'connected');
  const isPending = useMeasuringStore(state => state.isPending);
  const startMeasure = useMeasuringStore(state => state.startMeasure);
  const cancelMeasure = useMeasuringStore(state => state.cancelMeasure);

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

export default memo(MeasureButton);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  button: { minWidth: 88, paddingHorizontal: spacing.md },
});
