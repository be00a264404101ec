import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { summarizeProject } from '../../domain/project/summarizeProject';
import { hasPrices } from '../../domain/transfer/keepMissingPrices';
import Chip from '../Chip';
import ProjectIdentity from '../ProjectIdentity';
import FigureRow from './FigureRow';

const MAX_VISIBLE_TAG_COUNT = 8;

export default function ProjectContents({ project, tags }) {
  const summary = useMemo(() => summarizeProject(project), [project]);
  const isPriced = useMemo(() => hasPrices(project), [project]);
  return (
    <>
      <ProjectIdentity summary={summary} />
      <FigureRow
        figures={[
          { count: project.plan.products.length, label: 'product' },
          { count: project.photos.length, label: 'photo' },
          { count: project.snapshots.length, label: 'snapshot' },
        ]}
      />
      <View style={styles.chips}>
        <Chip label={isPriced ? 'With prices' : 'No prices'} tone="grey" />
        {project.plan.firstCutKey !== null && (
          <Chip label="First cut starred" tone="grey" />
        )}
        {tags.slice(0, MAX_VISIBLE_TAG_COUNT).map(tag => (
          <Chip key={tag.id} label={tag.label} tone={tag.tone} />
        ))}
        {tags.length > MAX_VISIBLE_TAG_COUNT && (
          <Chip label={`+${tags.length - MAX_VISIBLE_TAG_COUNT}`} tone="grey" />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
