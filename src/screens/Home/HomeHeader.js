import FileDown from 'lucide-react-native/icons/file-down';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import FieldInput from '../../components/form/FieldInput';
import HeaderGradient from '../../components/HeaderGradient';
import IconButton from '../../components/IconButton';
import { memoIgnoringHandlers } from '../../components/memoIgnoringHandlers';
import {
  colors,
  radii,
  sizes,
  spacing,
  typography,
} from '../../constants/theme';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { formatCount } from '../../utils/formatCount';

const CONTROL_HEIGHT_PX = 46;

const Spinner = ({ color }) => <ActivityIndicator color={color} />;

function describeCount(projectCount, resultCount) {
  if (projectCount === 0) {
    return 'Measure, draw and estimate';
  }
  const total = formatCount(projectCount, 'project');
  return resultCount === projectCount ? total : `${resultCount} of ${total}`;
}

function HomeHeader({
  projectCount,
  resultCount,
  filterCount,
  query,
  onChangeQuery,
  onOpenFilter,
  isOpeningFile,
  onImport,
  onOpenSettings,
}) {
  const isNarrow = useIsNarrowLayout();
  return (
    <HeaderGradient>
      <View style={styles.column}>
        <View style={styles.row}>
          <View style={styles.titles}>
            <AppText role="heading" variant="title" color={colors.onHeader}>
              Projects
            </AppText>
            <AppText
              aria-live="polite"
              variant="caption"
              color={colors.onHeaderMuted}
              numberOfLines={1}
            >
              {describeCount(projectCount, resultCount)}
            </AppText>
          </View>
          <IconButton
            icon={isOpeningFile ? Spinner : FileDown}
            label="Import"
            aria-busy={isOpeningFile}
            variant="header"
            onPress={() => onImport()}
          />
          <IconButton
            icon={Settings}
            label="Settings"
            variant="header"
            onPress={onOpenSettings}
          />
        </View>
        {projectCount > 0 && (
          <View style={styles.row}>
            <View style={styles.search}>
              <Search size={20} color={colors.textOnCard} />
              <FieldInput
                role="searchbox"
                aria-label="Search projects"
                placeholder={isNarrow ? 'Search' : 'Search name or customer'}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                value={query}
                onChangeText={onChangeQuery}
                style={styles.input}
              />
              {query !== '' && (
                <IconButton
                  icon={X}
                  label="Clear search"
                  onPress={() => onChangeQuery('')}
                />
              )}
            </View>
            <IconButton
              icon={ListFilter}
              label={
                filterCount > 0
                  ? `Filter by tag, ${filterCount} selected`
                  : 'Filter by tag'
              }
              variant={filterCount > 0 ? 'headerActive' : 'header'}
              onPress={onOpenFilter}
              style={styles.filter}
            >
              {filterCount > 0 && (
                <View style={styles.badge}>
                  <AppText variant="chip">{filterCount}</AppText>
                </View>
              )}
            </IconButton>
          </View>
        )}
      </View>
    </HeaderGradient>
  );
}

export default memoIgnoringHandlers(HomeHeader);

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth - 2 * spacing.lg,
    alignSelf: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  input: { ...typography.body, flex: 1, minHeight: CONTROL_HEIGHT_PX },
  filter: {
    width: CONTROL_HEIGHT_PX,
    height: CONTROL_HEIGHT_PX,
    borderRadius: radii.field,
  },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.warning,
  },
});
