import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import PhotoImage from '../../components/PhotoImage';
import { spacing } from '../../constants/theme';
import { usePagerGesture } from './usePagerGesture';

const PAGE_GAP_PX = spacing.lg;
const STEP_BY_ACTION = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(STEP_BY_ACTION).map(name => ({
  name,
}));

function Page({ photo, pageIndex, isCurrent, widthPx, pagePosition, zoom }) {
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : { scale: 1, x: 0, y: 0 };
    const pageOffsetPx =
      (pageIndex - pagePosition.get()) * (widthPx + PAGE_GAP_PX);
    return {
      transform: [
        { translateX: pageOffsetPx + x },
        { translateY: y },
        { scale },
      ],
    };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <PhotoImage
        path={photo.path}
        resizeMode="contain"
        isOnDark
        style={styles.fill}
      />
    </Animated.View>
  );
}

/** Swipes and zooms `photos`. Only the current photo and its neighbors are mounted. */
export default function PhotoPager({ photos, index, onChangeIndex }) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { gesture, pagePosition, zoom } = usePagerGesture({
    index,
    photoId: photos[index].id,
    pageCount: photos.length,
    size,
    onChangeIndex,
  });
  const pageIndexes = [index - 1, index, index + 1].filter(
    pageIndex => photos[pageIndex],
  );

  function handleAccessibilityAction({ nativeEvent }) {
    const nextIndex = index + STEP_BY_ACTION[nativeEvent.actionName];
    if (photos[nextIndex]) {
      onChangeIndex(nextIndex);
    }
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label="Photo"
        aria-valuetext={`${index + 1} of ${photos.length}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        collapsable={false}
        style={styles.fill}
      >
        {size.width > 0 &&
          pageIndexes.map(pageIndex => (
            <Page
              key={photos[pageIndex].id}
              photo={photos[pageIndex]}
              pageIndex={pageIndex}
              isCurrent={pageIndex === index}
              widthPx={size.width}
              pagePosition={pagePosition}
              zoom={zoom}
            />
          ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
