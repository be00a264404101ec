import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import LengthField from '../../components/LengthField';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { formatLength } from '../../domain/units/formatLength';
import { useUnits } from '../../hooks/useUnits';
import { getFieldProps } from '../../utils/getFieldProps';
import { getSeamOriginName } from './pileOptions';

export default function SeamControls({
  layout: { seamPosition, pileAngleRad },
  formik,
  isDisabled,
  isMoved,
  onSwapFillSide,
  onResetSeam,
}) {
  const units = useUnits();
  const { minOffsetMm, maxOffsetMm } = seamPosition;
  const [min, max] = [minOffsetMm, maxOffsetMm].map(limitMm =>
    formatLength(limitMm, units),
  );
  return (
    <>
      <LengthField
        label={`Seam from the ${getSeamOriginName(pileAngleRad)} edge`}
        hint={`From ${min} to ${max}`}
        {...getFieldProps(formik, 'offset')}
      />
      <RowGroup>
        <ListRow
          icon={ArrowLeftRight}
          title="Put the fill on the other side"
          isDisabled={isDisabled}
          onPress={onSwapFillSide}
        />
        {isMoved && (
          <ListRow
            icon={RotateCcw}
            title="Place the seam automatically"
            onPress={onResetSeam}
          />
        )}
      </RowGroup>
    </>
  );
}
