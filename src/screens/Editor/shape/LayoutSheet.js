import RotateCw from 'lucide-react-native/icons/rotate-cw';
import FieldRow from '../../../components/FieldRow';
import IconButton from '../../../components/IconButton';
import TextField from '../../../components/TextField';
import { MAX_WASTE_PCT } from '../../../constants/limits';
import { MAX_SCALE } from '../../../domain/drawing/viewport';
import {
  getRoomLayout,
  setRoomLayout,
  USUAL_WASTE_PCT,
} from '../../../domain/plan/roomLayout';
import { findRoom } from '../../../domain/plan/walls';
import { findProduct } from '../../../domain/products/productEdits';
import { createNumberSchema } from '../../../domain/units/numberSchema';
import { parseNumber } from '../../../domain/units/parseNumber';
import { resolveAngleText, toAngleText } from './angleText';
import EditSheet from './EditSheet';
import PatternPicker from './PatternPicker';
import { useEditForm } from './useEditForm';
import { useInitialPlan } from './useInitialPlan';

// The preview zooms in until a tile or plank is this wide.
const MIN_UNIT_WIDTH_PX = 8;
const RULES = {
  angle: createNumberSchema({ max: 360 }),
  waste: createNumberSchema({ max: MAX_WASTE_PCT }),
};

/** Sets the lay pattern of the selected room, which has a boxed product. */
export default function LayoutSheet({ projectId, selection, onClose }) {
  const plan = useInitialPlan(projectId);
  const room = findRoom(plan, selection.roomId);
  const product = findProduct(plan, room.productId);
  const layout = getRoomLayout(room, product);
  const form = useEditForm({
    projectId,
    plan,
    initialValues: {
      pattern: layout.pattern,
      angle: toAngleText(layout.angleRad),
      waste: String(room.wastePct ?? product.wastePct),
    },
    rules: RULES,
    edit(current, { pattern, angle, waste }) {
      const wastePct = parseNumber(waste).value;
      return setRoomLayout(current, {
        roomId: room.id,
        layout: { pattern, angleRad: resolveAngleText(angle, layout.angleRad) },
        wastePct: wastePct === product.wastePct ? null : wastePct,
      });
    },
    onSaved: onClose,
  });
  const { formik, values } = form;
  const unitWidthMm = Math.min(product.unitLenMm, product.unitWidMm);

  function selectPattern(pattern) {
    const waste = String(USUAL_WASTE_PCT[pattern]);
    formik.setValues({ ...formik.values, pattern, waste });
  }

  function turnLayout() {
    const angleRad = resolveAngleText(values.angle, layout.angleRad) || 0;
    const turnedRad = (angleRad + Math.PI / 2) % Math.PI;
    formik.setFieldValue('angle', toAngleText(turnedRad));
  }

  return (
    <EditSheet
      title="Tile and plank layout"
      subtitle={product.name}
      form={form}
      plan={plan}
      roomId={room.id}
      minPreviewScale={Math.min(MAX_SCALE, MIN_UNIT_WIDTH_PX / unitWidthMm)}
      onClose={onClose}
    >
      <PatternPicker value={values.pattern} onChange={selectPattern} />
      <FieldRow minFieldWidth={130}>
        <TextField
          label="Angle (°)"
          isNumeric
          trailing={
            <IconButton
              icon={RotateCw}
              label="Turn 90 degrees"
              variant="tinted"
              onPress={turnLayout}
            />
          }
          {...form.getTextProps('angle')}
        />
        <TextField
          label="Room's waste"
          suffix="%"
          isNumeric
          {...form.getTextProps('waste')}
        />
      </FieldRow>
    </EditSheet>
  );
}
