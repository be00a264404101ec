import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import Banner from '../Banner';
import Checkbox from '../Checkbox';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import SectionTitle from '../SectionTitle';

const OPTIONS = [
  {
    value: false,
    title: 'Keep both',
    subtitle: "Adds the file's version as a copy",
  },
  {
    value: true,
    title: 'Update mine',
    subtitle:
      "Takes the file's plan and details, and keeps the prices and photos that it lacks",
  },
];

export default function ConflictChoice({
  title,
  hasNewerLocalEdits,
  shouldUpdate,
  onChange,
}) {
  return (
    <View role="radiogroup" aria-label={title}>
      <SectionTitle style={styles.title}>{title}</SectionTitle>
      <RowGroup>
        {OPTIONS.map(({ value, ...texts }) => (
          <ListRow
            key={texts.title}
            {...texts}
            role="radio"
            aria-checked={value === shouldUpdate}
            leading={<Checkbox isRound isChecked={value === shouldUpdate} />}
            onPress={() => onChange(value)}
          />
        ))}
      </RowGroup>
      {shouldUpdate && hasNewerLocalEdits && (
        <Banner
          tone="amber"
          icon={TriangleAlert}
          message="This device has newer edits than the file. Updating replaces them."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.md, paddingHorizontal: 0 },
});
