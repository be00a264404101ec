import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import PlanView from '../../components/PlanView';
import Sheet from '../../components/Sheet';
import { colors, planColors, spacing } from '../../constants/theme';
import { getLevelBounds } from '../../domain/drawing/levelBounds';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useShareFile } from './useShareFile';

const PLAN_HEIGHT_RATIO = 0.46;

/** Shows one level as it will be captured, and shares it as a PNG. */
export default function DiagramSheet({ project, onClose }) {
  const { plan } = project;
  const { viewCapture } = useServices();
  const { height } = useWindowDimensions();
  const shareFile = useShareFile();
  const pictureRef = useRef(null);
  const levels = plan.levels.filter(({ id }) => getLevelBounds(plan, id));
  const [level, setLevel] = useState(levels[0]);
  const title =
    levels.length > 1 ? `${project.name} · ${level.name}` : project.name;

  const [shareImage, isSharing] = useAsyncAction(async () => {
    const isShared = await shareFile({
      createFile: () => viewCapture.captureView(pictureRef),
      title,
      extension: 'png',
    });
    if (isShared) {
      onClose();
    }
  });

  return (
    <Sheet
      isVisible
      title="Share the diagram"
      onClose={onClose}
      footer={
        <Button
          label="Share image"
          icon={Share}
          isBusy={isSharing}
          onPress={shareImage}
        />
      }
    >
      {levels.length > 1 && (
        <View style={styles.levels}>
          {levels.map(option => (
            <Button
              key={option.id}
              label={option.name}
              aria-selected={option === level}
              variant={option === level ? 'primary' : 'neutral'}
              isCompact
              onPress={() => setLevel(option)}
            />
          ))}
        </View>
      )}
      <View ref={pictureRef} collapsable={false} style={styles.picture}>
        <PlanView
          plan={plan}
          levelId={level.id}
          areDimensionsVisible
          style={{ height: height * PLAN_HEIGHT_RATIO }}
        />
        <AppText variant="control" numberOfLines={2} style={styles.caption}>
          {title}
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  levels: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  picture: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: planColors.canvas,
  },
  caption: { padding: spacing.md, paddingTop: 0, textAlign: 'center' },
});
