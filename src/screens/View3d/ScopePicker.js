import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import VectorSquare from 'lucide-react-native/icons/vector-square';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import { memoIgnoringHandlers } from '../../components/memoIgnoringHandlers';
import Sheet from '../../components/Sheet';
import Touchable from '../../components/Touchable';
import { colors, radii, shadows, sizes, spacing } from '../../constants/theme';

const APPEARANCES = {
  project: { icon: House, tone: 'blue' },
  level: { icon: Layers, tone: 'purple' },
  room: { icon: VectorSquare, tone: 'grey' },
};

function ScopePicker({ scopes, selectedScope, onSelect }) {
  const [isOpen, setIsOpen] = useState(false);
  const Icon = APPEARANCES[selectedScope.kind].icon;

  const renderScope = ({ item: scope }) => (
    <ListRow
      {...APPEARANCES[scope.kind]}
      role="radio"
      aria-label={scope.name}
      aria-checked={scope === selectedScope}
      title={scope.name}
      trailing={
        scope === selectedScope && (
          <Check size={sizes.icon} color={colors.action} />
        )
      }
      onPress={() => {
        setIsOpen(false);
        onSelect(scope);
      }}
    />
  );

  return (
    <>
      <Touchable
        aria-label={`Showing ${selectedScope.name}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon size={18} color={colors.action} />
        <AppText variant="control" numberOfLines={1} style={styles.label}>
          {selectedScope.name}
        </AppText>
        <ChevronDown size={18} color={colors.textSecondary} />
      </Touchable>
      <Sheet
        isVisible={isOpen}
        title="Show in 3D"
        isScrollable={false}
        onClose={() => setIsOpen(false)}
      >
        <FlatList
          data={scopes}
          keyExtractor={({ kind, id }) => id ?? kind}
          renderItem={renderScope}
          contentContainerStyle={styles.list}
        />
      </Sheet>
    </>
  );
}

export default memoIgnoringHandlers(ScopePicker);

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.round,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  label: { flexShrink: 1 },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
