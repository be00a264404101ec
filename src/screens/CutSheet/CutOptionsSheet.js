import { useFormik } from 'formik';
import { object } from 'yup';
import Button from '../../components/Button';
import { submitFormOrWarn } from '../../components/form/submitFormOrWarn';
import LengthField from '../../components/LengthField';
import Sheet from '../../components/Sheet';
import { MAX_TRIM_MM } from '../../constants/limits';
import { buildRollPlanInput } from '../../domain/rollPlan/buildRollPlanInput';
import {
  findGridAngles,
  listQuarterTurns,
} from '../../domain/rollPlan/pileDirections';
import {
  getProductRollOptions,
  setProductRollOptions,
} from '../../domain/rollPlan/rollOptions';
import { roundUpToRepeat } from '../../domain/rollPlan/rollRules';
import { createLengthSchema } from '../../domain/units/lengthSchema';
import { resolveLengthText, toLengthText } from '../../domain/units/lengthText';
import { usePlanEditor } from '../../hooks/usePlanEditor';
import { useUnits } from '../../hooks/useUnits';
import { getChoiceProps } from '../../utils/getChoiceProps';
import { getFieldProps } from '../../utils/getFieldProps';
import { runToEnd } from '../../utils/runInSlices';
import ChoiceField from './ChoiceField';
import { getPileChoice, PILE_OPTIONS } from './pileOptions';

const CROSS_SEAM_OPTIONS = [
  { value: 0, label: 'None' },
  { value: 1, label: 'Up to 1' },
  { value: 2, label: 'Up to 2' },
];

/** Returns the chosen direction on the grid that the product's rooms follow. */
function resolvePileAngle({ plan, product }, pileChoice) {
  if (pileChoice === null) {
    return null;
  }
  const { rooms } = buildRollPlanInput(plan, product);
  const [gridAngleRad = 0] = runToEnd(findGridAngles(rooms));
  return listQuarterTurns(gridAngleRad)[pileChoice];
}

function getLongestPieceLength(rollPlan) {
  const lengthsMm = rollPlan.cuts.flatMap(cut =>
    cut.pieces.map(piece => piece.lengthMm),
  );
  return roundUpToRepeat(Math.max(...lengthsMm), rollPlan);
}

export default function CutOptionsSheet({ sheet, onClose }) {
  const { projectId, product, rollPlan } = sheet;
  const units = useUnits();
  const { applyEdit } = usePlanEditor(projectId);
  const options = getProductRollOptions(product);
  const trimFormat = { units, lengthKind: 'detail' };
  const rollFormat = { units, lengthKind: 'room' };

  const formik = useFormik({
    initialValues: {
      pileChoice: getPileChoice(options.pileAngleRad),
      maxCrossSeamCount: options.maxCrossSeamCount,
      trim: toLengthText(options.trimMm, trimFormat),
      maxRollLength: toLengthText(options.maxRollLengthMm, rollFormat),
    },
    validationSchema: object({
      trim: createLengthSchema({ ...trimFormat, minMm: 0, maxMm: MAX_TRIM_MM }),
      maxRollLength: createLengthSchema({
        ...rollFormat,
        minMm: getLongestPieceLength(rollPlan),
        isOptional: true,
      }),
    }),
    onSubmit({ pileChoice, maxCrossSeamCount, trim, maxRollLength }) {
      const changes = {
        pileAngleRad: resolvePileAngle(sheet, pileChoice),
        maxCrossSeamCount,
        trimMm: resolveLengthText(trim, options.trimMm, trimFormat),
        maxRollLengthMm: resolveLengthText(
          maxRollLength,
          options.maxRollLengthMm,
          rollFormat,
        ),
      };
      applyEdit(plan =>
        setProductRollOptions(plan, { productId: product.id, changes }),
      );
      onClose();
    },
  });

  return (
    <Sheet
      isVisible
      title="Cutting options"
      subtitle={product.name}
      hasUnsavedChanges={formik.dirty}
      onClose={onClose}
      footer={<Button label="Save" onPress={() => submitFormOrWarn(formik)} />}
    >
      <ChoiceField
        label="Pile direction on the plan"
        hint="For every room that you have not turned yourself."
        options={PILE_OPTIONS}
        {...getChoiceProps(formik, 'pileChoice')}
      />
      <ChoiceField
        label="Cross seams per room"
        hint="Least waste may piece a narrow fill together."
        options={CROSS_SEAM_OPTIONS}
        {...getChoiceProps(formik, 'maxCrossSeamCount')}
      />
      <LengthField
        label="Trim"
        lengthKind="detail"
        hint="Added to the length and width of each piece."
        {...getFieldProps(formik, 'trim')}
      />
      <LengthField
        label="Maximum roll length"
        placeholder="No limit"
        hint="Divides the cuts among rolls."
        {...getFieldProps(formik, 'maxRollLength')}
      />
    </Sheet>
  );
}
