import { memo } from 'react';
import Breakdown from '../../components/Breakdown';
import Card from '../../components/Card';
import FieldGroup from '../../components/FieldGroup';
import { describeStairsPieces } from '../../domain/stairs/describeStairsPieces';
import { useUnits } from '../../hooks/useUnits';

function StairsPieces({ stairs, product }) {
  const units = useUnits();
  const { groups, cutsLabel, cutsLength } = describeStairsPieces(
    stairs,
    product,
    units,
  );
  return (
    <FieldGroup
      title="Pieces needed"
      footnote="Sizes include trim. The pile runs down the stairs."
    >
      <Card>
        <Breakdown
          rows={[
            ...groups.map(({ label, size }) => ({ label, value: size })),
            { label: cutsLabel, value: cutsLength, isTotal: true },
          ]}
        />
      </Card>
    </FieldGroup>
  );
}

export default memo(StairsPieces);
