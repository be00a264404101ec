import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Touchable from '../../components/Touchable';
import { colors, contentColumn, sizes, spacing } from '../../constants/theme';

export default function ActiveFilters({ tags, onRemove, onClear }) {
  return (
    <View style={styles.bar}>
      <View style={styles.column}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          {tags.map(tag => (
            <Touchable
              key={tag.id}
              aria-label={`Remove filter ${tag.label}`}
              onPress={() => onRemove(tag.id)}
              style={styles.target}
            >
              <Chip
                label={tag.label}
                tone={tag.tone}
                trailingIcon={X}
                style={styles.chip}
              />
            </Touchable>
          ))}
        </ScrollView>
        <Button label="Clear all" variant="plain" isCompact onPress={onClear} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  column: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    paddingRight: spacing.xs,
  },
  chips: { gap: spacing.sm, paddingLeft: spacing.lg },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: { minHeight: 30, paddingHorizontal: 10 },
});
