import { useStore } from 'zustand';

import { useLocalWrite } from './useLocalWrite';
import { useServices } from './useServices';
import type { Settings } from '../domain/settings';
import type { UnitSystem } from '../domain/units';

export function useSettings(): Settings {
  return useStore(useServices().settingsStore, (state) => state.settings);
}

export function useUnits(): UnitSystem {
  return useStore(useServices().settingsStore, (state) => state.settings.units);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settingsStore } = useServices();
  const runWrite = useLocalWrite();
  return (changes) => runWrite(() => settingsStore.getState().updateSettings(changes));
}
