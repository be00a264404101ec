import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import LengthField from '../../../components/LengthField';
import { spacing } from '../../../constants/theme';
import { offsetPoint } from '../../../domain/geometry/vector';

// Seen from inside the room, a wall starts at its left corner.

/** Returns the preview mark from the chosen corner to a resolved wall span. */
export function createOffsetMark(segment, { offsetMm, widthMm }, isFromEnd) {
  const { start, end, direction, outwardNormal } = segment;
  return {
    start: isFromEnd ? end : start,
    end: offsetPoint(start, direction, offsetMm + (isFromEnd ? widthMm : 0)),
    outwardNormal,
  };
}

/** The form's `offsetMm` along a wall, from the corner that `isFromEnd` picks. */
export default function OffsetField({ form }) {
  const { isFromEnd } = form.values;
  return (
    <View style={styles.row}>
      <LengthField
        label={isFromEnd ? 'From right corner' : 'From left corner'}
        placeholder="Centered"
        hint="Facing the wall from inside"
        {...form.getLengthProps('offsetMm')}
        style={styles.field}
      />
      <IconButton
        icon={ArrowLeftRight}
        label="Measure from the other corner"
        variant="tinted"
        onPress={() => form.formik.setFieldValue('isFromEnd', !isFromEnd)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
  button: { marginTop: spacing.sm },
});
