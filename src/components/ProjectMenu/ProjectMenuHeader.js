import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import X from 'lucide-react-native/icons/x';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import AppText from '../AppText';
import Button from '../Button';
import IconButton from '../IconButton';
import { showError } from '../messages';
import ProjectIdentity from '../ProjectIdentity';

const MAP_URL_PREFIX = Platform.OS === 'ios' ? 'maps:?q=' : 'geo:0,0?q=';

function callPhone(phone) {
  Linking.openURL(`tel:${encodeURIComponent(phone.replace(/\s/g, ''))}`).catch(
    () => showError("This device can't make calls."),
  );
}

function openMap(address) {
  Linking.openURL(MAP_URL_PREFIX + encodeURIComponent(address)).catch(() =>
    showError('This device has no maps app.'),
  );
}

export default function ProjectMenuHeader({
  summary,
  project,
  isUnreadable,
  onClose,
}) {
  const { phone, siteAddress, notes } = project ?? {};
  return (
    <View style={styles.header}>
      <ProjectIdentity
        summary={summary}
        isSizeVisible={!isUnreadable}
        trailing={
          <IconButton
            icon={X}
            label="Close"
            onPress={() => onClose()}
            style={styles.close}
          />
        }
      />
      {Boolean(notes) && (
        <AppText
          variant="caption"
          color={colors.textSecondary}
          numberOfLines={3}
        >
          {notes}
        </AppText>
      )}
      {Boolean(phone || siteAddress) && (
        <View style={styles.shortcuts}>
          {Boolean(phone) && (
            <Button
              label="Call"
              icon={Phone}
              variant="secondary"
              isCompact
              onPress={() => callPhone(phone)}
              style={styles.shortcut}
            />
          )}
          {Boolean(siteAddress) && (
            <Button
              label="Directions"
              icon={MapPin}
              variant="secondary"
              isCompact
              onPress={() => openMap(siteAddress)}
              style={styles.shortcut}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  close: {
    alignSelf: 'flex-start',
    marginTop: -spacing.sm,
    marginHorizontal: -spacing.md,
  },
  shortcuts: { flexDirection: 'row', gap: spacing.sm },
  shortcut: { flex: 1 },
});
