import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';

import type { CapturableMapProps, MapProps } from '../components/map/types';
import type { SqlDatabase } from '../database/sqlDatabase';
import type { Coordinate } from '../domain/geo';
import type { UnitSystem } from '../domain/units';

export type Unsubscribe = () => void;
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface LocationAccess {
  foreground: PermissionStatus;
  background: PermissionStatus;
  isPrecise: boolean;
  areServicesEnabled: boolean;
}

export interface LocationProvider {
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<void>;
  /** Resolves once the app is active again, because Android answers on a settings page. */
  requestBackgroundPermission(): Promise<void>;
  /** Starts, or resubscribes, the background task. The entry point routes its fixes. */
  startUpdates(notification: { title: string; body: string }): Promise<void>;
  /** Idempotent. */
  stopUpdates(): Promise<void>;
  /** Foreground-only stream for the accuracy readout. Never mix it into a run. */
  watchAccuracy(listener: (accuracyM: number) => void): Promise<Unsubscribe>;
  /** An approximate position for Near me; null when none is available. */
  getCurrentCoordinate(): Promise<Coordinate | null>;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  openLocationSettings(): Promise<void>;
  /** Null on a platform without battery optimisation settings. */
  openBatterySettings: (() => Promise<void>) | null;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface TokenStore {
  /** Rejects when the keychain is unavailable, which does not mean signed out. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileAccess {
  /** Null when the rider cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Writes to the cache directory and returns the file's URI. */
  writeTemporaryFile(fileName: string, text: string): Promise<string>;
}

export interface Sharing {
  /** Captures the view as a PNG of `sizePx` and returns the file's URI. */
  captureView(
    view: RefObject<View | null>,
    sizePx: { width: number; height: number },
  ): Promise<string>;
  /** Opens the share sheet. Also resolves when the rider cancels. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface MailComposer {
  /** Does nothing on a phone without a mail account. The outcome is not knowable on Android. */
  composeSupportMail(mail: { subject: string; body: string }): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. The state is only a hint. */
  watchConnection(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Transport {
  fetch(url: string, init: RequestInit): Promise<Response>;
  openWebSocket(url: string): WebSocket;
}

export interface Haptics {
  playImpact(): void;
  playSuccess(): void;
}

export interface ScreenLock {
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export interface Clock {
  getTimestampMs(): number;
}

export interface DeviceInfo {
  appVersion: string;
  localeUnits: UnitSystem;
  uses24HourClock: boolean;
  /** ISO 3166-1 alpha-2 code of the locale's region. */
  countryCode: string | null;
}

/** Everything that differs between a phone and a test. An entry point supplies it. */
export interface PlatformServices {
  apiUrl: string;
  /** Open, with its pragmas set, and not yet migrated. */
  database: SqlDatabase;
  location: LocationProvider;
  systemSettings: SystemSettings;
  flags: KeyValueStore;
  tokenStore: TokenStore;
  files: FileAccess;
  sharing: Sharing;
  mail: MailComposer;
  network: NetworkMonitor;
  transport: Transport;
  haptics: Haptics;
  screenLock: ScreenLock;
  crashReporter: CrashReporter;
  clock: Clock;
  device: DeviceInfo;
  createUuid(): string;
  MapView: ComponentType<MapProps>;
  /** Null without a Google Maps key. */
  CapturableMapView: ComponentType<CapturableMapProps> | null;
}
