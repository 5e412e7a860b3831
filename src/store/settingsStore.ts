import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Repositories } from '../database/repositories';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { UnitSystem } from '../domain/units';

interface SettingsState {
  settings: Settings;
  /** Throws, and leaves `settings` unchanged, when the write fails. */
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(
  repository: Repositories['settings'],
  localeUnits: UnitSystem,
): SettingsStore {
  return createStore<SettingsState>((set) => ({
    settings: repository.readSettings({ ...DEFAULT_SETTINGS, units: localeUnits }),
    updateSettings(changes) {
      repository.writeSettings(changes);
      set(({ settings }) => ({ settings: { ...settings, ...changes } }));
    },
  }));
}
