export default function ControlButton({ label, onPress }) {
  return (
    <button type="button" onClick={() => onPress()}>
      {label}
    </button>
  );
}
