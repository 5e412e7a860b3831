import type { RecordingMode, Sport } from './run';
import type { UnitSystem } from './units';

export type MapType = 'standard' | 'satellite';
export type ThemePreference = 'dark' | 'light' | 'system';

export interface Thresholds {
  startSpeedKmh: number;
  stopSpeedKmh: number;
  stopHoldS: number;
}

export interface Settings extends Thresholds {
  units: UnitSystem;
  defaultMode: RecordingMode;
  mapType: MapType;
  theme: ThemePreference;
  sport: Sport;
  autoRearm: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  startSpeedKmh: 10,
  stopSpeedKmh: 2,
  stopHoldS: 5,
  defaultMode: 'auto',
  mapType: 'standard',
  theme: 'dark',
  sport: 'longboard',
  autoRearm: false,
};

export const THRESHOLD_RANGES: Record<keyof Thresholds, { min: number; max: number }> = {
  startSpeedKmh: { min: 5, max: 30 },
  stopSpeedKmh: { min: 1, max: 5 },
  stopHoldS: { min: 2, max: 30 },
};

export function isStopSpeedBelowStartSpeed(thresholds: Thresholds): boolean {
  return thresholds.stopSpeedKmh < thresholds.startSpeedKmh;
}
