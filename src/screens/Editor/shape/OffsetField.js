import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import LengthField from '../../../components/LengthField';
import { spacing } from '../../../constants/theme';
import { offsetPoint } from '../../../domain/geometry/vector';

// Seen from inside the room, a wall starts at its left corner.

/** Returns the distance from the wall's start to something `widthMm` wide. */
export function resolveOffset(segment, { offsetMm, isFromRight, widthMm = 0 }) {
  return isFromRight ? segment.chordMm - offsetMm - widthMm : offsetMm;
}

/** Returns the preview mark from the chosen corner to the offset. */
export function createOffsetMark(segment, { offsetMm, isFromRight }) {
  const start = isFromRight ? segment.end : segment.start;
  const distanceMm = isFromRight ? -offsetMm : offsetMm;
  const end = offsetPoint(start, segment.direction, distanceMm);
  return { start, end, outwardNormal: segment.outwardNormal };
}

/** The form's `offsetMm` along a wall, from the corner that `isFromRight` picks. */
export default function OffsetField({ form }) {
  const { isFromRight } = form.values;
  return (
    <View style={styles.row}>
      <LengthField
        label={isFromRight ? 'From right corner' : 'From left corner'}
        hint="As you face the wall from inside the room"
        {...form.getLengthProps('offsetMm')}
        style={styles.field}
      />
      <IconButton
        icon={ArrowLeftRight}
        label="Measure from the other corner"
        variant="tinted"
        onPress={() => form.formik.setFieldValue('isFromRight', !isFromRight)}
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
