import type { SqlDatabase } from './sqlDatabase';
import type { Settings } from '../domain/settings';

export interface SettingsRepository {
  /** A setting that was never written takes its value from `defaults`. */
  readSettings(defaults: Settings): Settings;
  writeSettings(changes: Partial<Settings>): void;
}

export function createSettingsRepository(database: SqlDatabase): SettingsRepository {
  return {
    readSettings(defaults) {
      const rows = database.getAllSync<{ key: string; valueJson: string }>(
        'SELECT key, value_json AS valueJson FROM settings',
        [],
      );
      const entries = rows.map(({ key, valueJson }) => [key, JSON.parse(valueJson)]);
      return { ...defaults, ...Object.fromEntries(entries) };
    },

    writeSettings(changes) {
      const entries = Object.entries(changes).filter(([, value]) => value !== undefined);
      if (entries.length === 0) return;
      database.runSync(
        `REPLACE INTO settings (key, value_json) VALUES ${entries.map(() => '(?, ?)').join()}`,
        entries.flatMap(([key, value]) => [key, JSON.stringify(value)]),
      );
    },
  };
}
