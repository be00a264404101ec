import Hammer from 'lucide-react-native/icons/hammer';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { formatChargeFormula } from '../../domain/estimate/formatEstimate';
import { formatMoney } from '../../domain/pricing/money';
import { createId } from '../../utils/createId';
import AmountRow from './AmountRow';
import FreeLineSheet from './FreeLineSheet';

function describeLine(charge, { currency, totals }) {
  const hasQuantity = charge.quantity !== 1;
  if (charge.amountMinor === null) {
    return {
      subtitle: hasQuantity && `Quantity ${charge.quantity}`,
      note: totals && 'No price',
      isWarning: true,
    };
  }
  return {
    subtitle: hasQuantity && formatChargeFormula(charge, currency),
    figure: formatMoney(charge.amountMinor, currency),
  };
}

function FreeLinesSection({ project, estimate }) {
  const [editedLine, setEditedLine] = useState(null);
  const editLine = lineId =>
    setEditedLine(project.pricing.lines.find(({ id }) => id === lineId));
  const addLine = () =>
    setEditedLine({
      id: createId(),
      label: '',
      quantity: 1,
      unitPriceMinor: null,
    });

  return (
    <>
      <Section title="Other work">
        {estimate.charges
          .filter(charge => charge.group === 'line')
          .map(charge => (
            <AmountRow
              key={charge.id}
              icon={Hammer}
              tone="grey"
              title={charge.label}
              {...describeLine(charge, estimate)}
              onPress={() => editLine(charge.id)}
            />
          ))}
        <ListRow
          icon={Plus}
          title="Add a line"
          subtitle="Removal, moving furniture, delivery"
          onPress={addLine}
        />
      </Section>
      {editedLine && (
        <FreeLineSheet
          project={project}
          line={editedLine}
          onClose={() => setEditedLine(null)}
        />
      )}
    </>
  );
}

export default memo(FreeLinesSection);
