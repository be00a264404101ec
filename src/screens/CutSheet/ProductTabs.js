import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../constants/theme';

export default function ProductTabs({ products, selectedId, onSelect }) {
  // Two tabs always fit, which shows that there is a choice.
  const maxWidth = useWindowDimensions().width / 2 - spacing.sm;
  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {products.map(({ id, name, color }) => (
          <Touchable
            key={id}
            role="tab"
            aria-selected={id === selectedId}
            onPress={() => onSelect(id)}
            style={[
              styles.tab,
              { maxWidth },
              id === selectedId && styles.selectedTab,
            ]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <AppText
              variant="control"
              color={id === selectedId ? colors.actionText : colors.textOnCard}
              numberOfLines={1}
              style={styles.name}
            >
              {name}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tabs: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  tab: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.action },
  swatch: { width: 14, height: 14, borderRadius: radii.round },
  name: { flexShrink: 1 },
});
