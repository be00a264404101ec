import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import FieldRow from '../../components/FieldRow';
import Sheet from '../../components/Sheet';
import { ROUTES } from '../../constants/routes';
import {
  explainLocationArea,
  explainUsage,
} from '../../domain/estimate/explainEstimate';
import { useUnits } from '../../hooks/useUnits';
import BreakdownPanel from './BreakdownPanel';

export default function LocationSheet({ project, location, onClose }) {
  const navigation = useNavigation();
  const units = useUnits();
  const { id, kind, name, source, usages } = location;
  const selection =
    kind === 'room' ? { kind, roomId: id } : { kind, stairsId: id };

  function openRoute(routeName, params) {
    onClose();
    navigation.navigate(
      routeName,
      { projectId: project.id, ...params },
      { pop: true },
    );
  }

  return (
    <Sheet
      isVisible
      title={name}
      onClose={onClose}
      footer={
        <FieldRow>
          <Button
            label={source.productId ? 'Change product' : 'Assign product'}
            variant="secondary"
            isCompact
            onPress={() =>
              openRoute(
                ROUTES.assignProduct,
                kind === 'room' ? { roomIds: [id] } : { stairsIds: [id] },
              )
            }
          />
          <Button
            label="Show on plan"
            variant="secondary"
            isCompact
            onPress={() => openRoute(ROUTES.editor, { selection })}
          />
        </FieldRow>
      }
    >
      <BreakdownPanel
        title="Area"
        rows={explainLocationArea(project.plan, location, units)}
      />
      {usages.length > 0 && (
        <BreakdownPanel
          title="Quantity"
          rows={usages.map(usage => explainUsage(usage, units))}
        />
      )}
    </Sheet>
  );
}
