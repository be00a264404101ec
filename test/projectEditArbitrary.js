import fc from 'fast-check';
import { closeOutline } from '../src/domain/plan/closeOutline';
import { deleteDoor } from '../src/domain/plan/doorEdits';
import { addLevel, deleteLevel } from '../src/domain/plan/levelEdits';
import { updateRoomDetails } from '../src/domain/plan/roomEdits';
import { setRoomLayout } from '../src/domain/plan/roomLayout';
import { ACCESSORY_KINDS } from '../src/domain/pricing/createProjectPricing';
import * as pricingEdits from '../src/domain/pricing/pricingEdits';
import { createStarterProducts } from '../src/domain/products/createStarterProducts';
import * as productEdits from '../src/domain/products/productEdits';
import * as productForm from '../src/domain/products/productForm';
import { PRODUCT_TYPES } from '../src/domain/products/productTypes';
import { updateQuote } from '../src/domain/report/quoteDetails';
import { setFirstCut } from '../src/domain/rollPlan/firstCut';
import * as rollOptions from '../src/domain/rollPlan/rollOptions';
import * as stairsEdits from '../src/domain/stairs/stairsEdits';
import * as wallStackEdits from '../src/domain/wallStack/wallStackEdits';
import { applyGeneratedEdit, planEditArbitrary } from './planEditArbitrary';

const CATALOG = createStarterProducts({ units: 'metric', defaultWastePct: 10 });
const ACCESSORY_UNITS = { underlay: 'm2', transitions: 'piece' };

/** Submits the product form as the screen does, with `edit` typed into it. */
function submitProductForm(plan, { copy, type, ...edit }) {
  const context = { units: 'metric', currency: 'USD' };
  const values = {
    ...productForm.changeProductType(
      productForm.toProductFormValues(copy, context),
      type,
      10,
    ),
    rollWidthMm: `${edit.lengthMm} mm`,
    repeatMm: edit.isOn ? String(edit.offsetMm) : '',
    repeatWidthMm: edit.isOn && edit.count > 0 ? String(edit.widthMm) : '',
    patternMatch: edit.count === 2 ? 'halfDrop' : 'straight',
    unitLenMm: String(edit.offsetMm),
    unitWidMm: String(edit.widthMm),
    unitsPerBox: String(edit.itemIndex),
    materialPrice: `${edit.itemIndex},50`,
  };
  const schema = productForm.createProductFormSchema(values, context);
  return schema.isValidSync(values)
    ? productEdits.updatePlanProduct(
        plan,
        productForm.applyProductFormValues(copy, values, context),
      )
    : { plan };
}

const PLAN_EDITS = {
  deleteLevel,
  deleteDoor,
  setRoomLayout: (plan, { roomId, angleRad, itemIndex }) =>
    setRoomLayout(plan, {
      roomId,
      layout: { pattern: 'herringbone', angleRad },
      wastePct: itemIndex,
    }),
  addLevel: (plan, { text }) => addLevel(plan, { name: text }),
  updateRoomDetails: (plan, { roomId, levelId, text, lengthMm }) =>
    updateRoomDetails(plan, {
      roomId,
      levelId,
      name: text,
      note: text,
      wallHeightMm: lengthMm,
    }),
  closeOutline: (plan, { levelId, lengthMm, offsetMm, angleRad }) =>
    closeOutline(plan, {
      draft: {
        levelId,
        origin: { x: 0, y: 0 },
        walls: [
          { lengthMm: lengthMm + 1, angleRad: 0, source: 'meter' },
          { lengthMm: offsetMm + 1, angleRad, source: 'typed' },
        ],
      },
    }),
  assignProduct: (plan, { product, roomId, stairsId, isOn }) =>
    productEdits.assignProduct(plan, {
      product: isOn ? product : null,
      roomIds: [roomId],
      stairsIds: [stairsId],
    }),
  submitProductForm,
  removeProduct: (plan, { copy }) =>
    productEdits.removeProductFromPlan(plan, copy.id),
  addStairs: (plan, { levelId, itemIndex, count, isOn, lengthMm, copy }) =>
    stairsEdits.addStairs(plan, {
      levelId,
      steps: itemIndex + 2,
      winderCount: count,
      openSideCount: count,
      productId: copy.id,
      ...(isOn && {
        kind: 'landing',
        landingLengthMm: 900,
        landingWidthMm: lengthMm + 300,
      }),
    }),
  rotateStairs: (plan, edit) =>
    edit.stairsId ? stairsEdits.rotateStairs(plan, edit) : { plan },
  deleteStairs: stairsEdits.deleteStairs,
  saveBand: (plan, { wallId, product, offsetMm }) =>
    wallStackEdits.saveBand(plan, { wallId, product, heightMm: offsetMm }),
  applyStackToRoom: wallStackEdits.applyStackToRoom,
  setProductRollOptions: (plan, { copy, count, isOn, angleRad, itemIndex }) =>
    rollOptions.setProductRollOptions(plan, {
      productId: copy.id,
      changes: {
        maxCrossSeamCount: count,
        trimMm: 10 * itemIndex,
        pileAngleRad: isOn ? angleRad : null,
      },
    }),
  setRoomRollOptions: (plan, { roomId, isOn, angleRad, offsetMm }) =>
    rollOptions.setRoomRollOptions(plan, {
      roomId,
      changes: {
        pileAngleRad: angleRad,
        seam: { pileAngleRad: angleRad, offsetMm },
        hasExtraFill: isOn,
      },
    }),
  setFirstCut: (plan, { copy, roomId }) =>
    setFirstCut(plan, { productId: copy.id, cutId: `${roomId}/0` }),
};

const PRICING_EDITS = {
  updateAccessory: (project, { accessoryKind, isOn, lengthMm }) =>
    pricingEdits.updateAccessory(project, accessoryKind, {
      isEnabled: isOn,
      price: {
        amountMinor: lengthMm,
        unit: ACCESSORY_UNITS[accessoryKind] ?? 'm',
      },
    }),
  saveFreeLine: (project, { count, text, lengthMm }) =>
    pricingEdits.saveFreeLine(project, {
      id: `line-${count}`,
      label: text,
      quantity: count + 0.5,
      unitPriceMinor: lengthMm,
    }),
  setDiscount: (project, { itemIndex }) =>
    pricingEdits.updatePricing(project, {
      taxPct: itemIndex / 4,
      discount: { kind: 'percent', valuePct: itemIndex },
    }),
  changeCurrency: (project, { isOn }) =>
    pricingEdits.changeCurrency(project, isOn ? 'USD' : 'JPY'),
  updateQuote: (project, { text }) => updateQuote(project, { number: text }),
};

const optionsArbitrary = fc.record({
  projectEditName: fc.option(
    fc.constantFrom(...Object.keys({ ...PLAN_EDITS, ...PRICING_EDITS })),
    { freq: 3 },
  ),
  product: fc.constantFrom(...CATALOG),
  type: fc.constantFrom(...PRODUCT_TYPES),
  accessoryKind: fc.constantFrom(...ACCESSORY_KINDS),
  text: fc.string({ unit: 'grapheme', maxLength: 12 }),
  count: fc.nat(2),
  isOn: fc.boolean(),
});

/** Generates any edit of a project, for `applyGeneratedProjectEdit`. */
export const projectEditArbitrary = fc
  .tuple(planEditArbitrary, optionsArbitrary)
  .map(([planEdit, options]) => ({ ...planEdit, ...options }));

function runPlanEdit(plan, edit) {
  const editPlan = PLAN_EDITS[edit.projectEditName];
  if (!editPlan || plan.rooms.length === 0) {
    return applyGeneratedEdit(plan, edit);
  }
  const pick = items => items[edit.itemIndex % items.length];
  const room = plan.rooms[edit.roomIndex % plan.rooms.length];
  const copy = pick(plan.products) ?? edit.product;
  return editPlan(productEdits.addProductToPlan(plan, copy).plan, {
    ...edit,
    copy,
    levelId: pick(plan.levels).id,
    roomId: room.id,
    wallId: pick(room.walls).id,
    doorId: pick(plan.doors)?.id,
    stairsId: pick(plan.stairs)?.id,
  });
}

/** Returns `project` after a generated edit, unchanged if the edit is refused. */
export function applyGeneratedProjectEdit(project, edit) {
  const editPricing = PRICING_EDITS[edit.projectEditName];
  if (editPricing) {
    return editPricing(project, edit);
  }
  const { plan = project.plan } = runPlanEdit(project.plan, edit);
  return { ...project, plan };
}
