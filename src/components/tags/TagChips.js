import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { countFittingTags } from '../../domain/tags/countFittingTags';
import Chip from '../Chip';

/** One row of tag chips, with "+N" for those that do not fit in `widthPx`. */
export default function TagChips({ tags, widthPx, style }) {
  const { fontScale } = useWindowDimensions();
  const visibleCount = countFittingTags(tags, { widthPx, fontScale });
  return (
    <View style={[styles.row, { maxWidth: widthPx }, style]}>
      {tags.slice(0, visibleCount).map(tag => (
        <Chip key={tag.id} label={tag.label} tone={tag.tone} />
      ))}
      {visibleCount < tags.length && (
        <Chip
          label={`+${tags.length - visibleCount}`}
          tone="grey"
          style={styles.overflow}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  overflow: { flexShrink: 0 },
});
