import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';

const CONTENT_BY_STATUS = {
  loading: { isBusy: true, title: 'Loading plans' },
  offline: {
    icon: WifiOff,
    tone: 'amber',
    title: "You're offline",
    message: 'The plans appear as soon as you have a connection.',
  },
  failed: {
    icon: CircleAlert,
    tone: 'red',
    title: "Can't load the plans",
    message: "The store didn't answer. Try again in a moment.",
  },
  unavailable: {
    icon: Store,
    title: 'Plans are unavailable',
    message:
      "Pro can't be bought in this version of Seamline. If your account already has it, tap Restore.",
  },
};

/** Stands where the plans would be, and says why they are not there. */
export default function PlansStatus({ status }) {
  return (
    <Card isPadded={false}>
      <EmptyState {...CONTENT_BY_STATUS[status]} />
    </Card>
  );
}
