import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import ProductSwatch from '../../components/products/ProductSwatch';
import { spacing } from '../../constants/theme';
import { formatArea } from '../../domain/units/formatArea';
import { formatDetailLength } from '../../domain/units/formatLength';

/** `number` counts from 1 at the floor. `onMove` receives 1 for up and -1 for down. */
export default function BandRow({
  band,
  product,
  number,
  bandCount,
  units,
  onEdit,
  onMove,
}) {
  const summary = `${formatDetailLength(band.heightMm, units)} · ${formatArea(band.areaMm2, units)}`;
  return (
    <View style={styles.row}>
      <ListRow
        aria-label={`Band ${number}: ${product.name}, ${summary}`}
        title={product.name}
        subtitle={summary}
        leading={<ProductSwatch product={product} />}
        hasChevron={bandCount === 1}
        onPress={onEdit}
        style={styles.details}
      />
      {bandCount > 1 && (
        <View style={styles.arrows}>
          <IconButton
            icon={ArrowUp}
            label={`Move band ${number} up`}
            isDisabled={number === bandCount}
            onPress={() => onMove(1)}
          />
          <IconButton
            icon={ArrowDown}
            label={`Move band ${number} down`}
            isDisabled={number === 1}
            onPress={() => onMove(-1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
  arrows: { flexDirection: 'row', marginRight: -spacing.md },
});
