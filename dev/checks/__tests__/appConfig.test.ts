import { execFileSync } from 'node:child_process';

interface ManifestElement {
  $: Record<string, string>;
}

/** The Info.plist and Android manifest that the config plugins would write. */
function introspectConfig(mapKeys: { ios: string; android: string }) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      GOOGLE_MAPS_IOS_API_KEY: mapKeys.ios,
      GOOGLE_MAPS_ANDROID_API_KEY: mapKeys.android,
    },
  });
  const config = JSON.parse(output);
  const { ios, android } = config._internal.modResults;
  const {
    application: [application],
    'uses-permission': permissions,
  } = android.manifest.manifest;
  return {
    extra: config.extra,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
    applicationAttributes: application.$,
    permissions: permissions.map(({ $ }: ManifestElement) => $),
    androidMapsKey: application['meta-data'].find(
      ({ $ }: ManifestElement) => $['android:name'] === 'com.google.android.geo.API_KEY',
    )?.$['android:value'],
  };
}

let config: ReturnType<typeof introspectConfig>;

describe('the native configuration without Maps keys', () => {
  beforeAll(() => {
    config = introspectConfig({ ios: '', android: '' });
  });

  it.each([
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
  ])('declares the Android permission %s', (permission) => {
    expect(config.permissions).toContainEqual({
      'android:name': `android.permission.${permission}`,
    });
  });

  it('sets no Android backup rules, which would exclude the runs database', () => {
    expect(config.applicationAttributes).not.toHaveProperty('android:fullBackupContent');
    expect(config.applicationAttributes).not.toHaveProperty('android:dataExtractionRules');
  });

  it('declares the iOS background modes', () => {
    expect([...config.infoPlist.UIBackgroundModes].sort()).toEqual(['fetch', 'location']);
  });

  it.each(['NSLocationWhenInUseUsageDescription', 'NSLocationAlwaysAndWhenInUseUsageDescription'])(
    'explains the purpose of recording in %s',
    (key) => {
      expect(config.infoPlist[key]).toMatch(/^Dropline .*record/);
    },
  );

  it('has no Face ID prompt', () => {
    expect(config.infoPlist).not.toHaveProperty('NSFaceIDUsageDescription');
  });

  it('sets no data protection class, which would lock the database with the phone', () => {
    expect(config.entitlements).not.toHaveProperty(['com.apple.developer.default-data-protection']);
  });

  it('sets hasGoogleMapsKey to false for both platforms', () => {
    expect(config.extra.hasGoogleMapsKey).toEqual({ ios: false, android: false });
  });
});

describe('the native configuration with Maps keys', () => {
  beforeAll(() => {
    config = introspectConfig({ ios: 'ios-key', android: 'android-key' });
  });

  it('configures a separate key for each platform', () => {
    expect([config.infoPlist.GMSApiKey, config.androidMapsKey]).toEqual(['ios-key', 'android-key']);
  });

  it('sets hasGoogleMapsKey to true for both platforms', () => {
    expect(config.extra.hasGoogleMapsKey).toEqual({ ios: true, android: true });
  });
});
