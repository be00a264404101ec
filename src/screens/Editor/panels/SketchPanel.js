import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import { colors, shadows, spacing } from '../../../constants/theme';

const MIN_CORNER_COUNT = 3;

function getInstruction(cornerCount) {
  if (cornerCount === 0) {
    return 'Tap the first corner';
  }
  return cornerCount < MIN_CORNER_COUNT
    ? 'Tap the next corner'
    : 'Tap the next corner, or close';
}

export default function SketchPanel({ editor }) {
  const { points, removeLastCorner, close } = editor.sketch;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View aria-live="polite" style={styles.grow}>
          <AppText variant="strong">{getInstruction(points.length)}</AppText>
          <AppText variant="caption" color={colors.textOnCard}>
            A rough sketch will do. Lengths come next.
          </AppText>
        </View>
        <IconButton icon={X} label="Cancel drawing" onPress={editor.stepBack} />
      </View>
      <View style={styles.buttons}>
        <Button
          isCompact
          label="Undo corner"
          variant="secondary"
          isDisabled={points.length === 0}
          onPress={removeLastCorner}
          style={styles.grow}
        />
        <Button
          isCompact
          label="Close room"
          isDisabled={points.length < MIN_CORNER_COUNT}
          onPress={close}
          style={styles.grow}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, ...shadows.floating },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    paddingLeft: spacing.xs,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  grow: { flex: 1 },
});
