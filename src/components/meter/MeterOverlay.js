import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useMeasuringStore, useStores } from '../../hooks/useStores';
import { useUnits } from '../../hooks/useUnits';
import { describeFeedback } from './describeFeedback';
import FeedbackCard from './FeedbackCard';

const VALUE_DURATION_MS = 1800;
const REFUSAL_DURATION_MS = 5000;
// A wall whose outward normal points further down than this is a bottom wall.
const MIN_BOTTOM_WALL_NORMAL_Y = 0.5;
const PENDING_FEEDBACK = { kind: 'pending' };

/**
 * The editor's one listener for shots, and their feedback at the bottom of the
 * parent view. The card moves to the top while `selectedSegment` is a wall that
 * it would hide.
 */
export default function MeterOverlay({ selectedSegment }) {
  const units = useUnits();
  const { startListening, stopListening, confirmReading, dismissFeedback } =
    useStores().measuring.getState();
  const feedback = useMeasuringStore(
    state => state.feedback ?? (state.isPending ? PENDING_FEEDBACK : null),
  );
  const content = feedback && describeFeedback(feedback, units);
  const isTransient =
    feedback && feedback !== PENDING_FEEDBACK && !content.isConfirmation;
  const isAtTop = selectedSegment?.outwardNormal.y > MIN_BOTTOM_WALL_NORMAL_Y;

  useFocusEffect(
    useCallback(() => {
      startListening();
      return stopListening;
    }, [startListening, stopListening]),
  );

  useEffect(() => {
    if (!isTransient) {
      return undefined;
    }
    const timer = setTimeout(
      dismissFeedback,
      feedback.kind === 'applied' ? VALUE_DURATION_MS : REFUSAL_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [feedback, isTransient, dismissFeedback]);

  return (
    content && (
      <View
        style={[
          styles.overlay,
          isAtTop ? styles.belowControls : styles.aboveDock,
        ]}
      >
        <FeedbackCard
          content={content}
          onConfirm={confirmReading}
          onDismiss={dismissFeedback}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'box-none',
  },
  aboveDock: { bottom: spacing.sm },
  belowControls: { top: sizes.touchTarget + spacing.lg },
});
