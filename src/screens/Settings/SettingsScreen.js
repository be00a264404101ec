import BelowTheFold from '../../components/BelowTheFold';
import Screen from '../../components/Screen';
import AccountSection from './AccountSection';
import EstimatingSection from './EstimatingSection';
import PhoneSection from './PhoneSection';
import QuotesSection from './QuotesSection';

export default function SettingsScreen() {
  return (
    <Screen title="Settings">
      <AccountSection />
      <EstimatingSection />
      <PhoneSection />
      <BelowTheFold>
        <QuotesSection />
      </BelowTheFold>
    </Screen>
  );
}
