import ControlButton from './ControlButton';
import ControlSelect from './ControlSelect';

const BEHAVIOR_OPTIONS = [
  { value: 'succeed', label: 'Works' },
  { value: 'cancel', label: 'User cancels' },
  { value: 'fail', label: 'Fails' },
  { value: 'slow', label: 'Slow' },
  { value: 'noPlans', label: 'No plans, as in a release' },
];

export default function BillingControls({ services }) {
  const { setBehavior, grantPro, lapsePlan } = services.billing.controls;

  /** The app learns of a change on the server when it next starts. */
  async function changePlan(sendReceipt) {
    await sendReceipt();
    window.location.reload();
  }

  return (
    <>
      <ControlSelect
        label="Store"
        options={BEHAVIOR_OPTIONS}
        defaultValue="succeed"
        onChange={setBehavior}
      />
      <ControlButton label="Grant Pro" onPress={() => changePlan(grantPro)} />
      <ControlButton
        label="Lapse the plan"
        onPress={() => changePlan(lapsePlan)}
      />
    </>
  );
}
