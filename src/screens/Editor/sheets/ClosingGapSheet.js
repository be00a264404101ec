import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import { colors } from '../../../constants/theme';
import { acceptClosingGap } from '../../../domain/plan/roomEdits';
import { formatLength } from '../../../domain/units/formatLength';

export default function ClosingGapSheet({ editor }) {
  const { room } = editor.selection;

  function remeasure() {
    editor.closeSheet();
    editor.select({ kind: 'wall', wallId: room.walls[0].id });
  }

  function accept() {
    editor.closeSheet();
    editor.applyEdit(plan => acceptClosingGap(plan, { roomId: room.id }));
  }

  return (
    <Sheet
      isVisible
      title="Check measurements"
      subtitle={room.name}
      onClose={editor.closeSheet}
      footer={
        <>
          <Button label="Measure again" onPress={remeasure} />
          <Button label="Accept the gap" variant="secondary" onPress={accept} />
        </>
      }
    >
      <AppText color={colors.textSecondary}>
        The lengths miss each other by{' '}
        {formatLength(room.closingGapMm, editor.units)}. The gap was spread over
        the walls, and no cut is shorter than a wall you measured.
      </AppText>
    </Sheet>
  );
}
