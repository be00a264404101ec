import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import AppText from '../../components/AppText';
import BelowTheFold from '../../components/BelowTheFold';
import Touchable from '../../components/Touchable';
import { colors, CONSTRAINED_FONT_SCALE } from '../../constants/theme';

// Narrower than the row's margin and icon, so that the label stays readable.
const ACTION_WIDTH_PX = 60;
const FULL_SWIPE_RATIO = 0.45;
const ACTIVATION_DISTANCE_PX = 12;
const ANIMATION = { duration: 160 };

/** A full swipe left calls `onRemove`; a partial one reveals a Remove button. */
export default function SwipeToRemove({ label, onRemove, children }) {
  const [isRevealed, setIsRevealed] = useState(false);
  const rowWidth = useSharedValue(0);
  const startX = useSharedValue(0);
  const offsetX = useSharedValue(0);

  const swipe = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE_PX, ACTIVATION_DISTANCE_PX])
    .failOffsetY([-ACTIVATION_DISTANCE_PX, ACTIVATION_DISTANCE_PX])
    .onStart(() => {
      startX.value = offsetX.value;
    })
    .onUpdate(({ translationX }) => {
      offsetX.value = Math.min(0, startX.value + translationX);
    })
    .onEnd((_, isCompleted) => {
      const distance = isCompleted ? -offsetX.value : 0;
      if (distance > rowWidth.value * FULL_SWIPE_RATIO) {
        offsetX.value = withTiming(-rowWidth.value, ANIMATION, () =>
          scheduleOnRN(onRemove),
        );
        return;
      }
      const shouldReveal = distance > ACTION_WIDTH_PX / 2;
      offsetX.value = withTiming(
        shouldReveal ? -ACTION_WIDTH_PX : 0,
        ANIMATION,
      );
      scheduleOnRN(setIsRevealed, shouldReveal);
    });

  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.value }],
  }));
  const actionStyle = useAnimatedStyle(() => ({
    opacity: offsetX.value < 0 ? 1 : 0,
  }));

  return (
    <View
      onLayout={({ nativeEvent }) => {
        rowWidth.value = nativeEvent.layout.width;
      }}
    >
      <Animated.View
        aria-hidden={!isRevealed}
        style={[styles.background, actionStyle]}
      >
        <BelowTheFold>
          <Touchable
            aria-label={`Remove ${label}`}
            onPress={() => onRemove()}
            style={styles.action}
          >
            <Trash size={18} color={colors.onAction} />
            <AppText
              variant="tool"
              color={colors.onAction}
              maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
            >
              Remove
            </AppText>
          </Touchable>
        </BelowTheFold>
      </Animated.View>
      <GestureDetector gesture={swipe}>
        <Animated.View style={[styles.row, rowStyle]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    backgroundColor: colors.danger,
  },
  action: {
    flex: 1,
    width: ACTION_WIDTH_PX,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  row: { backgroundColor: colors.card },
});
