import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Sheet from '../../../components/Sheet';
import TextField from '../../../components/TextField';
import { MAX_WASTE_PCT } from '../../../constants/limits';
import { colors } from '../../../constants/theme';
import { MAX_SCALE } from '../../../domain/drawing/viewport';
import {
  getRoomLayout,
  setRoomLayout,
  USUAL_WASTE_PCT,
} from '../../../domain/plan/roomLayout';
import { findRoom } from '../../../domain/plan/walls';
import { isRollProduct } from '../../../domain/products/isRollProduct';
import { findProduct } from '../../../domain/products/productEdits';
import { createNumberSchema } from '../../../domain/units/numberSchema';
import { parseNumber } from '../../../domain/units/parseNumber';
import { ROUTES } from '../../../navigation/routes';
import { resolveAngleText, toAngleText } from './angleText';
import EditSheet from './EditSheet';
import FieldRow from './FieldRow';
import PatternPicker from './PatternPicker';
import { useEditForm } from './useEditForm';
import { useInitialPlan } from './useInitialPlan';

const TITLE = 'Tile and plank layout';
// The preview zooms in until a tile or plank is this wide.
const MIN_UNIT_WIDTH_PX = 8;
const RULES = {
  angle: createNumberSchema({ max: 360 }),
  waste: createNumberSchema({ max: MAX_WASTE_PCT }),
};

function LayoutForm({ projectId, plan, room, product, onClose }) {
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
      title={TITLE}
      subtitle={product.name}
      form={form}
      plan={plan}
      roomId={room.id}
      minPreviewScale={Math.min(MAX_SCALE, MIN_UNIT_WIDTH_PX / unitWidthMm)}
      onClose={onClose}
    >
      <PatternPicker value={values.pattern} onChange={selectPattern} />
      <FieldRow>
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
          label="Room’s waste"
          suffix="%"
          isNumeric
          {...form.getTextProps('waste')}
        />
      </FieldRow>
    </EditSheet>
  );
}

export default function LayoutSheet({ projectId, selection, onClose }) {
  const navigation = useNavigation();
  const plan = useInitialPlan(projectId);
  const room = findRoom(plan, selection.roomId);
  const product = findProduct(plan, room.productId);
  if (product && !isRollProduct(product)) {
    return (
      <LayoutForm
        projectId={projectId}
        plan={plan}
        room={room}
        product={product}
        onClose={onClose}
      />
    );
  }

  function chooseProduct() {
    onClose();
    navigation.navigate(ROUTES.assignProduct, {
      projectId,
      roomIds: [room.id],
    });
  }

  return (
    <Sheet
      isVisible
      title={TITLE}
      subtitle={room.name}
      onClose={onClose}
      footer={<Button label="Choose a product" onPress={chooseProduct} />}
    >
      <AppText color={colors.textSecondary}>
        {product
          ? 'This room’s flooring comes on a roll, and the cut sheet sets its direction. Lay patterns are for tile and planks.'
          : 'Choose a tile or plank for this room first. It is then drawn to scale in the pattern that you pick.'}
      </AppText>
    </Sheet>
  );
}
