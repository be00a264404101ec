import BillingControls from './BillingControls';
import DeviceControls from './DeviceControls';
import MeterControls from './MeterControls';
import ReportControls from './ReportControls';
import PhotoControls from './PhotoControls';
import SampleControls from './SampleControls';

export const SECTIONS = [
  { title: 'Samples', Controls: SampleControls },
  { title: 'Device', Controls: DeviceControls },
  { title: 'Subscription', Controls: BillingControls },
  { title: 'Laser meter', Controls: MeterControls },
  { title: 'Report', Controls: ReportControls },
  { title: 'Photos and files', Controls: PhotoControls },
];
