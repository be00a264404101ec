import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import FieldGroup from '../../components/FieldGroup';
import Touchable from '../../components/Touchable';
import {
  colors,
  productColors,
  radii,
  sizes,
  spacing,
} from '../../constants/theme';

const COLUMN_COUNT = 6;

export default function ColorPicker({ value, onChange }) {
  return (
    <FieldGroup title="Color in 3D">
      <Card
        role="radiogroup"
        aria-label="Color"
        isPadded={false}
        style={styles.grid}
      >
        {Object.entries(productColors).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.cell}
          >
            <View style={[styles.ring, color === value && styles.selected]}>
              <View style={[styles.sample, { backgroundColor: color }]} />
            </View>
          </Touchable>
        ))}
      </Card>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  cell: {
    width: `${Math.floor(100 / COLUMN_COUNT)}%`,
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 2,
  },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.round,
  },
  selected: { borderColor: colors.action },
  sample: { flex: 1, borderRadius: radii.round },
});
