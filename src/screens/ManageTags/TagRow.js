import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import { colors, spacing } from '../../constants/theme';

export default function TagRow({ tag, usage, onEdit, onDelete }) {
  return (
    <View style={styles.row}>
      <ListRow
        aria-label={`Edit ${tag.label}, ${usage}`}
        icon={Tag}
        tone={tag.tone}
        title={tag.label}
        subtitle={usage}
        trailing={<Pencil size={20} color={colors.textSecondary} />}
        onPress={onEdit}
        style={styles.main}
      />
      <IconButton
        icon={Trash2}
        label={`Delete ${tag.label}`}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  main: { flex: 1, paddingRight: spacing.md },
});
