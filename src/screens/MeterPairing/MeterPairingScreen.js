import Search from 'lucide-react-native/icons/search';
import { useEffect } from 'react';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useServices } from '../../hooks/useServices';
import {
  useMeterStore,
  useSettingsStore,
  useStores,
} from '../../hooks/useStores';
import FoundMeterList from './FoundMeterList';
import MeterHero from './MeterHero';
import PairedMeterCard from './PairedMeterCard';
import PairedMeterOptions from './PairedMeterOptions';
import {
  BLUETOOTH_PROBLEMS,
  describePairingFailure,
  SCAN_PROBLEMS,
} from './pairingProblems';
import PairingTips from './PairingTips';

const NOTHING_FOUND = {
  title: 'No meter found',
  message: 'Check the meter with the tips below, then search again.',
};
const INVITATION = {
  title: 'Connect your laser meter',
  message: 'Switch it on and keep it close by. Each shot then fills in a wall.',
};

function usePairingSession() {
  const { meter, settings } = useStores();
  useEffect(() => {
    const { requestBluetooth, startScan, closePairing } = meter.getState();
    if (settings.getState().meter) {
      requestBluetooth();
    } else {
      startScan();
    }
    return closePairing;
  }, [meter, settings]);
}

export default function MeterPairingScreen({ navigation }) {
  const { bluetooth, permissions } = useServices();
  const pairedMeter = useSettingsStore(state => state.meter);
  const meterState = useMeterStore(state => state);
  const { bluetoothState, scanStatus, foundMeters, pairingMeter } = meterState;
  const { status, pairingFailure, startScan, forgetMeter } = meterState;
  usePairingSession();

  const bluetoothProblem = BLUETOOTH_PROBLEMS[bluetoothState];
  if (bluetoothProblem) {
    const { canOpenSettings, ...content } = bluetoothProblem;
    return (
      <Screen title="Laser meter">
        <EmptyState
          {...content}
          tone="amber"
          actionLabel={canOpenSettings ? 'Open Settings' : null}
          onAction={
            bluetoothState === 'off'
              ? bluetooth.openSettings
              : permissions.openSettings
          }
        >
          {pairedMeter && (
            <Button
              label={`Forget ${pairedMeter.name}`}
              variant="plain"
              onPress={forgetMeter}
            />
          )}
        </EmptyState>
      </Screen>
    );
  }

  const isScanning = scanStatus === 'scanning';
  const hasMeters = foundMeters.length > 0;
  const isNothingFound = scanStatus === 'finished' && !hasMeters;
  const isChoosing = !pairedMeter || scanStatus !== 'idle' || hasMeters;
  const problem = pairingFailure
    ? describePairingFailure(pairingFailure)
    : SCAN_PROBLEMS[scanStatus];

  const footer =
    !isChoosing && status === 'connected' ? (
      <Button
        label="Done"
        onPress={() => navigation.isFocused() && navigation.goBack()}
      />
    ) : (
      isChoosing && (
        <Button
          label={isScanning ? 'Searching…' : 'Search again'}
          icon={Search}
          variant={isScanning || hasMeters ? 'secondary' : 'primary'}
          isBusy={isScanning}
          isDisabled={pairingMeter !== null}
          onPress={startScan}
        />
      )
    );

  return (
    // A new key scrolls back to the top, where the outcome is shown.
    <Screen
      key={`${isChoosing}:${problem?.title}`}
      title="Laser meter"
      footer={footer}
    >
      {isChoosing ? (
        <>
          {problem ? (
            <Banner tone="red" {...problem} />
          ) : (
            <MeterHero
              isActive={false}
              {...(isNothingFound ? NOTHING_FOUND : INVITATION)}
            />
          )}
          {hasMeters && <FoundMeterList meters={foundMeters} />}
          {(!hasMeters || problem) && <PairingTips />}
        </>
      ) : (
        <>
          <PairedMeterCard meter={pairedMeter} />
          <PairedMeterOptions />
        </>
      )}
    </Screen>
  );
}
