import { memo } from 'react';
import Section from '../../components/Section';
import AccessoryRow from './AccessoryRow';

function AccessoriesSection({ project, estimate }) {
  const { accessories, totals } = estimate;
  return (
    accessories.length > 0 && (
      <Section
        title="Accessories"
        footnote="Check the ones that belong in this job."
      >
        {accessories.map(accessory => (
          <AccessoryRow
            key={accessory.id}
            project={project}
            accessory={accessory}
            hasPrices={totals !== null}
          />
        ))}
      </Section>
    )
  );
}

export default memo(AccessoriesSection);
