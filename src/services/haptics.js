import { trigger } from 'react-native-haptic-feedback';

export function createHaptics() {
  return {
    playSelection: () => trigger('selection'),
    playImpact: () => trigger('impactMedium'),
    playSuccess: () => trigger('notificationSuccess'),
    playError: () => trigger('notificationError'),
  };
}
