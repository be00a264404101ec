import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { colors, spacing } from '../../constants/theme';
import { computeYearlySavingPct } from '../../domain/entitlement/computeYearlySavingPct';
import { describePlan } from '../../domain/entitlement/describePlan';
import { useBillingActions } from '../../hooks/useBillingActions';
import { useEntitlement } from '../../hooks/useEntitlement';
import PaywallHeader from './PaywallHeader';
import PlanOption from './PlanOption';
import PlansStatus from './PlansStatus';
import { PLAN_NAMES, formatPlanPrice } from './planText';
import ProBenefits from './ProBenefits';
import { useContinueWhenPro } from './useContinueWhenPro';
import { usePlans } from './usePlans';

const MIN_TALL_WINDOW_HEIGHT_PX = 780;

export default function PaywallScreen({ navigation, route }) {
  const isCompact = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT_PX;
  const entitlement = useEntitlement();
  const isAlreadyPro = useContinueWhenPro();
  const { status, plans, retry } = usePlans();
  const { runningAction, purchase, restore } = useBillingActions();
  const [selectedPlanId, setSelectedPlanId] = useState(null);
  const orderedPlans = Object.keys(PLAN_NAMES).flatMap(planId =>
    plans.filter(plan => plan.id === planId),
  );
  const selectedPlan =
    orderedPlans.find(plan => plan.id === selectedPlanId) ?? orderedPlans[0];
  const close = () => navigation.isFocused() && navigation.goBack();

  function renderFooter() {
    if (isAlreadyPro) {
      return <Button label="Done" onPress={close} />;
    }
    if (status === 'failed') {
      return <Button label="Try again" onPress={retry} />;
    }
    if (status !== 'ready') {
      return <Button label="Not now" variant="neutral" onPress={close} />;
    }
    return (
      <>
        <Button
          label="Subscribe"
          isBusy={runningAction === 'purchase'}
          onPress={() => purchase(selectedPlan.id)}
        />
        <AppText
          variant="caption"
          color={colors.textOnCard}
          style={styles.terms}
        >
          Renews at {formatPlanPrice(selectedPlan)} until you cancel in your
          store account. Your projects stay yours either way.
        </AppText>
      </>
    );
  }

  function renderOffer() {
    if (isAlreadyPro) {
      return (
        <Banner
          tone="green"
          icon={BadgeCheck}
          title="You already have Pro"
          message={describePlan(entitlement).detail}
        />
      );
    }
    if (status !== 'ready') {
      return <PlansStatus status={status} />;
    }
    return (
      <View role="radiogroup" aria-label="Plans" style={styles.plans}>
        {orderedPlans.map(plan => (
          <PlanOption
            key={plan.id}
            plan={plan}
            savingPct={plan.id === 'yearly' ? computeYearlySavingPct(plans) : 0}
            isSelected={plan === selectedPlan}
            onSelect={() => !runningAction && setSelectedPlanId(plan.id)}
          />
        ))}
      </View>
    );
  }

  return (
    <Screen
      header={
        <PaywallHeader
          feature={route.params?.feature}
          isCompact={isCompact}
          isRestoring={runningAction === 'restore'}
          onRestore={restore}
          onClose={close}
        />
      }
      footer={renderFooter()}
    >
      {/* On a short screen the prices come first, so both show unscrolled. */}
      {!isCompact && <ProBenefits />}
      {renderOffer()}
      {isCompact && <ProBenefits />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.md },
  terms: { textAlign: 'center' },
});
