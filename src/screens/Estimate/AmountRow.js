import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import { colors, tones } from '../../constants/theme';

/** A ListRow that ends in a `figure` above a `note`, which may be a warning. */
export default function AmountRow({
  figure,
  note,
  isWarning = false,
  isMuted = false,
  ...rowProps
}) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <View style={styles.figures}>
          {Boolean(figure) && (
            <AppText
              variant={isMuted ? 'body' : 'strong'}
              color={isMuted ? colors.textOnCard : colors.text}
            >
              {figure}
            </AppText>
          )}
          {Boolean(note) && (
            <AppText
              variant="caption"
              color={isWarning ? tones.amber.foreground : colors.textOnCard}
              style={styles.note}
            >
              {note}
            </AppText>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  figures: { maxWidth: '50%', alignItems: 'flex-end', gap: 1 },
  note: { textAlign: 'right' },
});
