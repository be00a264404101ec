import Delete from 'lucide-react-native/icons/delete';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../constants/theme';
import { useServices } from '../hooks/useServices';
import { useUnits } from '../hooks/useUnits';
import AppText from './AppText';
import {
  appendDigit,
  appendFraction,
  appendUnit,
  removeLastKey,
} from './form/keypadText';
import { memoIgnoringHandlers } from './memoIgnoringHandlers';
import Touchable from './Touchable';

const COMPACT_WINDOW_HEIGHT_PX = 700;
const DIGIT_ROWS = [
  ['7', '8', '9'],
  ['4', '5', '6'],
  ['1', '2', '3'],
];
const FRACTION_ROWS = [
  ['1/8', '1/4', '3/8'],
  ['1/2', '5/8', '3/4'],
  ['7/8', '1/16', '3/16'],
];
const KEY_COLORS = {
  digit: { background: colors.background, foreground: colors.text },
  unit: tones.blue,
  submit: { background: colors.action, foreground: colors.onAction },
};

function Key({
  label,
  spokenLabel = label,
  icon: Icon,
  kind = 'digit',
  isCompact,
  ...handlers
}) {
  const { background, foreground } = KEY_COLORS[kind];
  return (
    <Touchable
      aria-label={spokenLabel}
      {...handlers}
      style={[
        styles.key,
        isCompact && styles.compactKey,
        { backgroundColor: background },
      ]}
    >
      {Icon ? (
        <Icon size={sizes.icon} color={foreground} />
      ) : (
        <AppText
          variant={kind === 'digit' ? 'key' : 'strong'}
          color={foreground}
          maxFontSizeMultiplier={1.2}
          numberOfLines={1}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

/** `onEditText` receives a function from the current text to the next. */
const KeyGrid = memoIgnoringHandlers(function KeyGrid({
  areFractionsShown,
  submitLabel,
  onEditText,
  onToggleFractions,
  onSubmit,
}) {
  const units = useUnits();
  const { haptics } = useServices();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT_PX;

  function editText(edit) {
    haptics.playSelection();
    onEditText(edit);
  }

  const toDigitKey = digit => ({
    label: digit,
    onPress: () => editText(text => appendDigit(text, digit)),
  });
  const toFractionKey = fraction => ({
    label: fraction,
    onPress: () => editText(text => appendFraction(text, fraction)),
  });
  const toUnitKey = (label, unit = label) => ({
    label,
    kind: 'unit',
    onPress: () => editText(text => appendUnit(text, unit)),
  });
  const fractionsKey = {
    label: areFractionsShown ? '123' : '½ ¼',
    spokenLabel: areFractionsShown ? 'Digits' : 'Fractions',
    kind: 'unit',
    onPress: onToggleFractions,
  };
  const sideKeys =
    units === 'metric'
      ? [toUnitKey('m'), toUnitKey('cm'), toUnitKey('mm')]
      : [toUnitKey('ft', "'"), toUnitKey('in', '"'), fractionsKey];
  const numberRows = areFractionsShown
    ? FRACTION_ROWS.map(row => row.map(toFractionKey))
    : DIGIT_ROWS.map(row => row.map(toDigitKey));
  const rows = [
    ...numberRows.map((keys, index) => [...keys, sideKeys[index]]),
    [
      { ...toDigitKey('.'), spokenLabel: 'Decimal point' },
      toDigitKey('0'),
      {
        label: 'Backspace',
        icon: Delete,
        onPress: () => editText(removeLastKey),
        onLongPress: () => editText(() => ''),
      },
      { label: submitLabel, kind: 'submit', onPress: () => onSubmit() },
    ],
  ];

  const gap = isCompact ? spacing.xs : spacing.sm;
  return (
    <View
      role="group"
      aria-label="Length keypad"
      style={[styles.keypad, { gap }]}
    >
      {rows.map((keys, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {keys.map((key, columnIndex) => (
            <Key key={columnIndex} isCompact={isCompact} {...key} />
          ))}
        </View>
      ))}
    </View>
  );
});

/**
 * The app's keypad for lengths. It edits the text `value` in the account's units.
 * A new `fieldId` brings back the digits if the fractions are shown.
 */
export default function LengthKeypad({
  fieldId,
  value,
  onChangeText,
  submitLabel = 'Next',
  onSubmit,
}) {
  const [fractionsPage, setFractionsPage] = useState(null);
  const areFractionsShown =
    fractionsPage !== null && fractionsPage.fieldId === fieldId;

  function editText(edit) {
    setFractionsPage(null);
    onChangeText(edit(value));
  }

  return (
    <KeyGrid
      areFractionsShown={areFractionsShown}
      submitLabel={submitLabel}
      onEditText={editText}
      onToggleFractions={() =>
        setFractionsPage(areFractionsShown ? null : { fieldId })
      }
      onSubmit={onSubmit}
    />
  );
}

const styles = StyleSheet.create({
  keypad: { width: '100%', maxWidth: sizes.maxSheetWidth, alignSelf: 'center' },
  row: { flexDirection: 'row' },
  key: {
    flex: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  compactKey: { height: sizes.touchTarget },
});
