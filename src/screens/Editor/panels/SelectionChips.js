import BrickWall from 'lucide-react-native/icons/brick-wall';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../../../components/Chip';
import { showNotice } from '../../../components/messages';
import Touchable from '../../../components/Touchable';
import { sizes, spacing } from '../../../constants/theme';
import { findNextGuessedWallId } from '../../../domain/plan/measurementStatus';
import { findProduct } from '../../../domain/products/productEdits';
import { getTool, getToolState } from '../../../tools/registry';
import { listRoomFlags } from './roomFlags';

const FLAG_HANDLERS = {
  overlap: () =>
    showNotice('The shared floor is counted twice. Drag this room aside.'),
  closingGap: editor => editor.openSheet('closingGap'),
  unmeasured: editor =>
    editor.select({
      kind: 'wall',
      wallId: findNextGuessedWallId(editor.selection.room),
    }),
};

function listChips(editor) {
  const { plan, selection } = editor;
  const { room, stairs } = selection;
  const product = findProduct(plan, (room ?? stairs).productId);
  const flags = room ? listRoomFlags(plan, room) : [];
  const layout = getToolState(getTool('layout'), editor);
  return [
    ...flags.map(flag => ({
      ...flag,
      onPress: () => FLAG_HANDLERS[flag.kind](editor),
    })),
    {
      kind: 'product',
      label: product?.name ?? 'Choose flooring',
      tone: product ? 'grey' : 'blue',
      icon: SwatchBook,
      onPress: () => getTool('product').run(editor),
    },
    layout.isAvailable && {
      kind: 'layout',
      label: layout.label,
      tone: 'grey',
      icon: BrickWall,
      onPress: () => layout.run(editor),
    },
  ].filter(Boolean);
}

/** The selected room's or flight's flooring and what it still needs. */
export default function SelectionChips({ editor }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {listChips(editor).map(({ kind, onPress, ...chipProps }) => (
        <Touchable
          key={kind}
          aria-label={chipProps.label}
          onPress={onPress}
          style={styles.target}
        >
          <Chip {...chipProps} style={styles.chip} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: { minHeight: 32, maxWidth: 220, paddingHorizontal: spacing.md },
});
