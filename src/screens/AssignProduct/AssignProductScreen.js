import Plus from 'lucide-react-native/icons/plus';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import DiscardGuard from '../../components/DiscardGuard';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import { memoIgnoringHandlers } from '../../components/memoIgnoringHandlers';
import Screen from '../../components/Screen';
import { ROUTES } from '../../constants/routes';
import { colors } from '../../constants/theme';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useProductCreation } from '../../hooks/useProductCreation';
import { useProject } from '../../hooks/useProject';
import { AssignmentContext } from './AssignmentContext';
import AssignmentList from './AssignmentList';
import { useAssignment } from './useAssignment';

const AssignmentHeader = memoIgnoringHandlers(function AssignmentHeader({
  projectName,
  onCreateProduct,
}) {
  return (
    <Header
      title="Assign product"
      subtitle={projectName}
      actions={
        <IconButton
          icon={Plus}
          label="New product"
          variant="header"
          onPress={onCreateProduct}
        />
      }
    />
  );
});

export default function AssignProductScreen({ navigation, route: { params } }) {
  const { projectId } = params;
  const project = useProject(projectId);
  const { name, plan } = project;
  const [query, setQuery] = useState('');
  const assignment = useAssignment(params);
  const { leaveScreen, guardProps } = useDiscardGuard(assignment.hasTypedWaste);
  const startCreation = useProductCreation({
    projectId,
    onCreated(product) {
      setQuery('');
      assignment.selectProduct(product);
    },
  });

  if (plan.rooms.length + plan.stairs.length === 0) {
    return (
      <Screen title="Assign product" subtitle={name}>
        <EmptyState
          icon={SquareDashed}
          title="Nothing to cover yet"
          message="Draw a room or add stairs, then choose its flooring here."
          actionLabel="Draw a room"
          onAction={() =>
            navigation.navigate(ROUTES.editor, { projectId }, { pop: true })
          }
        />
      </Screen>
    );
  }

  function assign() {
    leaveScreen(() => {
      assignment.apply();
      navigation.goBack();
    });
  }

  return (
    <Screen
      header={
        <AssignmentHeader projectName={name} onCreateProduct={startCreation} />
      }
      isScrollable={false}
      footer={
        <>
          {assignment.isReady && assignment.product && (
            <AppText
              variant="caption"
              color={colors.textSecondary}
              numberOfLines={1}
              ellipsizeMode="middle"
              style={styles.summary}
            >
              {assignment.product.name} for {assignment.targetsLabel}
            </AppText>
          )}
          <Button
            label={assignment.actionLabel}
            isDisabled={!assignment.isReady}
            onPress={assign}
          />
        </>
      }
    >
      <AssignmentContext value={assignment}>
        <AssignmentList
          project={project}
          query={query}
          onChangeQuery={setQuery}
          onCreateProduct={startCreation}
        />
      </AssignmentContext>
      <DiscardGuard {...guardProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { textAlign: 'center' },
});
