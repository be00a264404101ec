import Calculator from 'lucide-react-native/icons/calculator';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import BelowTheFold from '../../components/BelowTheFold';
import Button from '../../components/Button';
import CardListItem from '../../components/CardListItem';
import EmptyState from '../../components/EmptyState';
import EstimateDoubts from '../../components/EstimateDoubts';
import OptimisticSegmentedControl from '../../components/OptimisticSegmentedControl';
import Screen from '../../components/Screen';
import { ROUTES } from '../../constants/routes';
import { contentColumn, spacing } from '../../constants/theme';
import { useEstimate } from '../../hooks/useEstimate';
import { useProGate } from '../../hooks/useProGate';
import { useProject } from '../../hooks/useProject';
import AccessoriesSection from './AccessoriesSection';
import FreeLinesSection from './FreeLinesSection';
import LocationRow from './LocationRow';
import MissingPriceButton from './MissingPriceButton';
import OrderRow from './OrderRow';
import RoundingSection from './RoundingSection';
import SavingBanners from './SavingBanners';
import TotalCard from './TotalCard';
import TotalsSection from './TotalsSection';

const VIEW_OPTIONS = [
  { value: 'product', label: 'By product' },
  { value: 'room', label: 'By room' },
];

export default function EstimateScreen({ navigation, route: { params } }) {
  const { projectId } = params;
  const project = useProject(projectId);
  const estimate = useEstimate(project, { shouldCompareMethods: true });
  const runWithAccess = useProGate();
  const [view, setView] = useState('product');
  const openRoute = name =>
    navigation.navigate(name, { projectId }, { pop: true });

  if (estimate.orders.length === 0) {
    const isPlanEmpty = estimate.locations.length === 0;
    return (
      <Screen title="Estimate" subtitle={project.name}>
        <EmptyState
          icon={Calculator}
          title={
            isPlanEmpty ? 'Nothing to estimate yet' : 'No flooring chosen yet'
          }
          message={
            isPlanEmpty
              ? 'Draw a room and choose its flooring to see how much to order.'
              : 'Assign a product to a room to see how much to order.'
          }
          actionLabel={isPlanEmpty ? 'Draw a room' : 'Assign product'}
          onAction={() =>
            openRoute(isPlanEmpty ? ROUTES.editor : ROUTES.assignProduct)
          }
        />
      </Screen>
    );
  }

  const isByProduct = view === 'product';
  const rows = isByProduct ? estimate.orders : estimate.locations;

  return (
    <Screen
      title="Estimate"
      subtitle={project.name}
      isScrollable={false}
      footer={
        <>
          {estimate.totals?.isComplete === false && (
            <MissingPriceButton project={project} estimate={estimate} />
          )}
          <Button
            label="Create report"
            icon={FileText}
            onPress={() =>
              runWithAccess('report', () => openRoute(ROUTES.report))
            }
          />
        </>
      }
    >
      <FlatList
        data={rows}
        windowSize={5}
        keyExtractor={row => row.id ?? row.product.id}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <CardListItem index={index} rowCount={rows.length}>
            {isByProduct ? (
              <OrderRow
                project={project}
                order={item}
                totals={estimate.totals}
              />
            ) : (
              <LocationRow project={project} location={item} />
            )}
          </CardListItem>
        )}
        ListHeaderComponent={
          <View style={styles.block}>
            <TotalCard project={project} estimate={estimate} />
            <EstimateDoubts projectId={projectId} doubts={estimate.doubts} />
            <OptimisticSegmentedControl
              label="Group the estimate"
              options={VIEW_OPTIONS}
              value={view}
              onChange={setView}
            />
          </View>
        }
        ListFooterComponent={
          <View style={styles.block}>
            {!isByProduct && <RoundingSection orders={estimate.orders} />}
            <SavingBanners projectId={projectId} orders={estimate.orders} />
            <BelowTheFold>
              <AccessoriesSection project={project} estimate={estimate} />
              <FreeLinesSection project={project} estimate={estimate} />
              <TotalsSection project={project} estimate={estimate} />
            </BelowTheFold>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    paddingHorizontal: spacing.lg,
  },
  block: { gap: spacing.lg, paddingVertical: spacing.lg },
});
