import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Checkbox from '../../components/Checkbox';
import Touchable from '../../components/Touchable';
import { colors, sizes, spacing } from '../../constants/theme';
import { formatAccessoryQuantity } from '../../domain/estimate/formatEstimate';
import { updateAccessory } from '../../domain/pricing/pricingEdits';
import { useUnits } from '../../hooks/useUnits';
import AccessorySheet from './AccessorySheet';
import AmountRow from './AmountRow';
import { describeCharges } from './describeCharges';
import UnderlayerSheet from './UnderlayerSheet';
import { useProjectUpdate } from './useProjectUpdate';

export default function AccessoryRow({ project, accessory, hasPrices }) {
  const units = useUnits();
  const update = useProjectUpdate(project.id);
  const [isOpen, setIsOpen] = useState(false);
  const { kind, label, isEnabled, charge } = accessory;
  const isUnderlayer = kind === 'underlayer';
  const DetailSheet = isUnderlayer ? UnderlayerSheet : AccessorySheet;

  return (
    <View style={styles.row}>
      {isUnderlayer ? (
        <View style={styles.icon}>
          <Layers size={sizes.icon} color={colors.action} />
        </View>
      ) : (
        <Touchable
          role="checkbox"
          aria-checked={isEnabled}
          aria-label={`Include ${label}`}
          style={styles.icon}
          onPress={() =>
            update(updateAccessory, kind, { isEnabled: !isEnabled })
          }
        >
          <Checkbox isChecked={isEnabled} />
        </Touchable>
      )}
      <AmountRow
        title={label}
        figure={formatAccessoryQuantity(accessory, units)}
        isMuted={!isEnabled}
        {...(isEnabled &&
          hasPrices &&
          describeCharges([charge], project.pricing.currency))}
        onPress={() => setIsOpen(true)}
        style={styles.details}
      />
      {isOpen && (
        <DetailSheet
          project={project}
          accessory={accessory}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  // Takes an icon tile's width, so that titles align with the other sections.
  icon: {
    marginHorizontal: (sizes.iconTile - sizes.touchTarget) / 2,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  details: { flex: 1 },
});
