import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../constants/routes';
import { colors, radii } from '../constants/theme';
import { useMeterStore } from '../hooks/useStores';
import IconButton from './IconButton';
import { METER_STATUSES } from './meter/meterStatuses';

/** The header's status dot, which opens pairing. */
function MeterStatusButton() {
  const navigation = useNavigation();
  const status = useMeterStore(state => state.status);
  const { label, icon, dotColor } = METER_STATUSES[status];
  return (
    <IconButton
      icon={icon}
      label={`Laser meter: ${label}`}
      variant="header"
      onPress={() => navigation.navigate(ROUTES.meterPairing)}
    >
      <View style={[styles.dot, { backgroundColor: dotColor }]} />
    </IconButton>
  );
}

export default memo(MeterStatusButton);

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 1,
    right: 1,
    width: 13,
    height: 13,
    borderWidth: 2,
    borderRadius: radii.round,
    borderColor: colors.onHeader,
  },
});
