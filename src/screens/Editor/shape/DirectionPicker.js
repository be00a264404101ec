import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { memoIgnoringHandlers } from '../../../components/memoIgnoringHandlers';
import Touchable from '../../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../../constants/theme';
import DirectionArrow from './DirectionArrow';

const EIGHTH_TURN_RAD = Math.PI / 4;
const SAME_ANGLE_TOLERANCE_RAD = 1e-9;
const createDirection = ([label, eighthCount]) => ({
  label,
  angleRad: eighthCount * EIGHTH_TURN_RAD,
});
const SQUARE_DIRECTIONS = [
  ['Left', 4],
  ['Up', 6],
  ['Down', 2],
  ['Right', 0],
].map(createDirection);
const DIAGONAL_DIRECTIONS = [
  ['Up and left', 5],
  ['Up and right', 7],
  ['Down and left', 3],
  ['Down and right', 1],
].map(createDirection);

function isSameDirection(aRad, bRad) {
  return Math.abs(Math.sin((aRad - bRad) / 2)) < SAME_ANGLE_TOLERANCE_RAD;
}

const getColor = isSelected => (isSelected ? colors.onAction : colors.text);

function DirectionKey({ label, isSelected, onPress, children }) {
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.key, isSelected && styles.selected]}
    >
      {children}
    </Touchable>
  );
}

const ArrowKey = memoIgnoringHandlers(function ArrowKey({
  angleRad,
  ...keyProps
}) {
  return (
    <DirectionKey {...keyProps}>
      <DirectionArrow
        angleRad={angleRad}
        color={getColor(keyProps.isSelected)}
      />
    </DirectionKey>
  );
});

/** Four arrows, a key that turns them by 45°, and a key for any other angle. */
function DirectionPicker({ angleRad, onSelect, onOtherAngle }) {
  const [isDiagonal, setIsDiagonal] = useState(false);
  const directions = isDiagonal ? DIAGONAL_DIRECTIONS : SQUARE_DIRECTIONS;
  const selected = directions.find(direction =>
    isSameDirection(direction.angleRad, angleRad),
  );

  function selectDirection(direction) {
    setIsDiagonal(false);
    onSelect(direction.angleRad);
  }

  return (
    <View role="group" aria-label="Wall direction" style={styles.row}>
      {directions.map(direction => (
        <ArrowKey
          key={direction.label}
          {...direction}
          isSelected={direction === selected}
          onPress={() => selectDirection(direction)}
        />
      ))}
      <DirectionKey
        label={isDiagonal ? 'Square directions' : '45 degree directions'}
        isSelected={false}
        onPress={() => setIsDiagonal(!isDiagonal)}
      >
        <AppText variant="strong" maxFontSizeMultiplier={1.2}>
          {isDiagonal ? '90°' : '45°'}
        </AppText>
      </DirectionKey>
      <DirectionKey
        label="Other angle"
        isSelected={!selected && !isDiagonal}
        onPress={onOtherAngle}
      >
        {selected || isDiagonal ? (
          <Icon icon={DraftingCompass} size={sizes.icon} color={colors.text} />
        ) : (
          <DirectionArrow angleRad={angleRad} color={colors.onAction} />
        )}
      </DirectionKey>
    </View>
  );
}

export default memoIgnoringHandlers(DirectionPicker);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  key: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
});
