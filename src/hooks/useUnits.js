import { useSettingsStore } from './useStores';

export function useUnits() {
  return useSettingsStore(settings => settings.units);
}
