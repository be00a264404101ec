import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import Chip from '../../components/Chip';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { ROUTES } from '../../constants/routes';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useSession } from '../../hooks/useSession';

export default function AccountSection() {
  const navigation = useNavigation();
  const email = useSession(session => session.account?.email);
  const { isPro } = useEntitlement();

  return (
    <Section>
      <ListRow
        icon={UserRound}
        title="Account"
        subtitle={email}
        subtitleLineCount={1}
        trailing={
          <Chip
            label={isPro ? 'Pro' : 'Free'}
            tone={isPro ? 'purple' : 'grey'}
          />
        }
        hasChevron
        onPress={() => navigation.navigate(ROUTES.account)}
      />
    </Section>
  );
}
