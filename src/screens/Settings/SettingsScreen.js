import BelowTheFold from '../../components/BelowTheFold';
import Screen from '../../components/Screen';
import AccountSection from './AccountSection';
import EstimatingSection from './EstimatingSection';
import DeviceSection from './DeviceSection';
import QuotesSection from './QuotesSection';

export default function SettingsScreen() {
  return (
    <Screen title="Settings">
      <AccountSection />
      <EstimatingSection />
      <DeviceSection />
      <BelowTheFold>
        <QuotesSection />
      </BelowTheFold>
    </Screen>
  );
}
