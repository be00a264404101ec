import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import EstimateDoubts from '../../components/EstimateDoubts';
import Screen from '../../components/Screen';
import { ROUTES } from '../../constants/routes';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useEstimate } from '../../hooks/useEstimate';
import { useProGate } from '../../hooks/useProGate';
import { useProject } from '../../hooks/useProject';
import ReportPreview from './ReportPreview';

// On a shorter window the icon would push the doubts out of view.
const MIN_ILLUSTRATED_WINDOW_HEIGHT_PX = 740;

export default function ReportScreen({ navigation, route }) {
  const { projectId, kind = 'quote' } = route.params;
  const project = useProject(projectId);
  const { isPro } = useEntitlement();
  const runWithAccess = useProGate();
  const { doubts, locations } = useEstimate(project);
  const [acceptedDoubtKinds, setAcceptedDoubtKinds] = useState([]);
  const isTall =
    useWindowDimensions().height >= MIN_ILLUSTRATED_WINDOW_HEIGHT_PX;
  const headerProps = { title: 'Report', subtitle: project.name };

  if (!isPro) {
    return (
      <Screen {...headerProps}>
        <EmptyState
          icon={Lock}
          tone="purple"
          title="Reports are part of Pro"
          message="Print or share a quote for the customer and a copy for the installer."
          actionLabel="See Seamline Pro"
          onAction={() => runWithAccess('report', () => {})}
        />
      </Screen>
    );
  }

  if (locations.length === 0) {
    return (
      <Screen {...headerProps}>
        <EmptyState
          icon={FileText}
          title="Nothing to report yet"
          message="Draw a room and give it a product. Its quantities, price and plan appear here."
          actionLabel="Open the plan"
          onAction={() => navigation.popTo(ROUTES.editor, { projectId })}
        />
      </Screen>
    );
  }

  if (doubts.some(doubt => !acceptedDoubtKinds.includes(doubt.kind))) {
    return (
      <Screen
        {...headerProps}
        footer={
          <Button
            label="Create report anyway"
            icon={FileText}
            onPress={() =>
              setAcceptedDoubtKinds(doubts.map(doubt => doubt.kind))
            }
          />
        }
      >
        <View>
          <EmptyState
            icon={isTall ? ClipboardCheck : null}
            tone="amber"
            title="Before you send it"
            message="These can change what you order. Tap one to fix it."
          />
        </View>
        <EstimateDoubts projectId={projectId} doubts={doubts} />
      </Screen>
    );
  }

  return (
    <ReportPreview
      project={project}
      initialKind={kind}
      headerProps={headerProps}
    />
  );
}
