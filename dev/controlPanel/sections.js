import BillingControls from './BillingControls';
import DeviceControls from './DeviceControls';
import SampleControls from './SampleControls';

export const SECTIONS = [
  { title: 'Samples', Controls: SampleControls },
  { title: 'Device', Controls: DeviceControls },
  { title: 'Subscription', Controls: BillingControls },
];
