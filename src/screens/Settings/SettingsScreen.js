import Screen from '../../components/Screen';
import EstimatingSection from './EstimatingSection';

export default function SettingsScreen() {
  return (
    <Screen title="Settings">
      <EstimatingSection />
    </Screen>
  );
}
