import FileX from 'lucide-react-native/icons/file-x';
import Info from 'lucide-react-native/icons/info';
import { memo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import PlanThumbnail from '../../components/PlanThumbnail';
import TagChips from '../../components/tags/TagChips';
import Touchable from '../../components/Touchable';
import { colors, sizes, spacing, tones } from '../../constants/theme';
import { describeProjectSize } from '../../domain/project/describeProjectSize';
import { selectTags } from '../../domain/tags/tags';
import { useProjectsStore, useTagsStore } from '../../hooks/useStores';
import { useUnits } from '../../hooks/useUnits';
import { formatRecentDate } from '../../utils/formatRecentDate';
import { keepPhrasesTogether } from '../../utils/keepPhrasesTogether';

const NARROW_CARD_WIDTH_PX = 320;

function ProjectCard({ summary, widthPx, onOpen, onOpenMenu }) {
  const units = useUnits();
  const tags = selectTags(
    useTagsStore(state => state.tags),
    summary.tagIds,
  );
  const errorCode = useProjectsStore(state => state.errorCodesById[summary.id]);
  const isNarrow = widthPx < NARROW_CARD_WIDTH_PX;
  const thumbnailSize = isNarrow ? 64 : 84;
  const textWidthPx =
    widthPx - thumbnailSize - 2 * spacing.md - sizes.touchTarget - spacing.xs;

  function openMenu() {
    Keyboard.dismiss();
    onOpenMenu(summary.id);
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        onPress={errorCode ? openMenu : () => onOpen(summary.id)}
        onLongPress={openMenu}
        style={styles.main}
      >
        {errorCode ? (
          <IconTile icon={FileX} tone="amber" size={thumbnailSize} />
        ) : (
          <PlanThumbnail thumbnail={summary.thumbnail} size={thumbnailSize} />
        )}
        <View style={styles.texts}>
          <AppText variant="strong" numberOfLines={2}>
            {summary.name}
          </AppText>
          {errorCode ? (
            <AppText variant="caption" color={tones.amber.foreground}>
              {errorCode === 'newerVersion'
                ? 'Update Seamline to open it'
                : 'Its saved data is damaged'}
            </AppText>
          ) : (
            <>
              <AppText
                variant="caption"
                color={colors.textSecondary}
                numberOfLines={1}
                style={styles.customer}
              >
                {summary.customerName ?? 'No customer'}
              </AppText>
              <AppText variant="caption" color={colors.textOnCard}>
                {keepPhrasesTogether(
                  [
                    describeProjectSize(summary, units),
                    formatRecentDate(summary.updatedAt),
                  ].join(isNarrow ? '\n' : ' · '),
                )}
              </AppText>
            </>
          )}
          {tags.length > 0 && (
            <TagChips tags={tags} widthPx={textWidthPx} style={styles.tags} />
          )}
        </View>
      </Touchable>
      <IconButton
        icon={Info}
        label={`Project menu for ${summary.name}`}
        color={colors.action}
        onPress={openMenu}
        style={styles.info}
      />
    </Card>
  );
}

export default memo(ProjectCard);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginBottom: spacing.md },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  customer: { fontSize: 14 },
  tags: { marginTop: spacing.xs },
  info: { width: sizes.touchTarget + spacing.xs, height: 'auto' },
});
