import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import IconTile from '../../components/IconTile';
import { ROUTES } from '../../constants/routes';
import { colors, spacing } from '../../constants/theme';
import { describePlan } from '../../domain/entitlement/describePlan';
import { useEntitlement } from '../../hooks/useEntitlement';

const CHIPS_BY_PLAN_STATE = {
  active: { label: 'Active', tone: 'green' },
  grace: { label: 'Connect to renew', tone: 'amber' },
  expired: { label: 'Pro expired', tone: 'amber' },
};

export default function PlanCard() {
  const navigation = useNavigation();
  const entitlement = useEntitlement();
  const { isPro, planState } = entitlement;
  const { name, detail } = describePlan(entitlement);
  const chip = CHIPS_BY_PLAN_STATE[planState];

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile
          icon={isPro ? BadgeCheck : Sparkles}
          tone="purple"
          size={48}
        />
        <View style={styles.name}>
          <AppText role="heading" variant="heading">
            {name}
          </AppText>
          {chip && <Chip {...chip} />}
        </View>
      </View>
      <AppText color={colors.textSecondary} style={styles.detail}>
        {detail}
      </AppText>
      {!isPro && (
        <Button
          label={planState === 'expired' ? 'Renew Pro' : 'Upgrade to Pro'}
          onPress={() => navigation.navigate(ROUTES.paywall)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  detail: { lineHeight: 22 },
});
