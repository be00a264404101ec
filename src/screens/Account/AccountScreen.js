import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { colors } from '../../constants/theme';
import { useBillingActions } from '../../hooks/useBillingActions';
import { useSession } from '../../hooks/useSession';
import { useEntitlementStore } from '../../hooks/useStores';
import DeleteAccountSheet from './DeleteAccountSheet';
import PlanCard from './PlanCard';
import SignOutSheet from './SignOutSheet';

export default function AccountScreen() {
  const email = useSession(session => session.account?.email);
  const refresh = useEntitlementStore(state => state.refresh);
  const { runningAction, restore } = useBillingActions();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  useEffect(() => {
    refresh();
  }, [refresh]);

  return (
    <Screen title="Account" subtitle="Subscription and sign-in">
      <PlanCard />
      <Section>
        <ListRow
          icon={RefreshCw}
          tone="green"
          title="Restore purchases"
          subtitle="Bought Pro on another device?"
          aria-busy={runningAction !== null}
          trailing={
            runningAction && <ActivityIndicator color={colors.action} />
          }
          onPress={restore}
        />
      </Section>
      <Section
        title="Signed in as"
        footnote="Units, default waste, photo autosave and your toolbar follow this account to a new device. Projects stay on this device; move them with a backup."
      >
        <ListRow icon={Mail} title={email} />
        <ListRow
          icon={LogOut}
          tone="grey"
          title="Sign out"
          onPress={() => setOpenSheet('signOut')}
        />
      </Section>
      <Section>
        <ListRow
          icon={Trash2}
          title="Delete account"
          isDestructive
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </Section>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && (
        <DeleteAccountSheet onClose={closeSheet} />
      )}
    </Screen>
  );
}
