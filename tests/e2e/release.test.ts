import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { OUTPUT_DIRECTORY } from '@/dev/node/preview';

const EXPORT_TIMEOUT_MS = 900_000;

function runExpo(...commandArguments) {
  return execFileSync('npx', ['expo', ...commandArguments], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let sourcePaths;

  beforeAll(() => {
    const exportDirectory = join(OUTPUT_DIRECTORY, platform);
    runExpo(
      'export',
      '--platform',
      platform,
      '--source-maps',
      '--no-bytecode',
      '--output-dir',
      exportDirectory,
    );
    const bundleDirectory = join(exportDirectory, '_expo/static/js', platform);
    const mapFileName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.map'));
    const { sources } = JSON.parse(readFileSync(join(bundleDirectory, mapFileName), 'utf8'));
    sourcePaths = sources.filter((path) => !path.includes('node_modules'));
  }, EXPORT_TIMEOUT_MS);

  test('holds the real health store', () => {
    expect(sourcePaths).toContain('/lib/platform/healthStore.ts');
  });

  test('holds no dev, test or server file', () => {
    expect(
      sourcePaths.filter((path) => /^\/(dev|tests|bench|functions)\/|\.test\./.test(path)),
    ).toEqual([]);
  });
});

describe('the native configuration', () => {
  let ios;
  let android;

  beforeAll(() => {
    ({ ios, android } = JSON.parse(
      runExpo('config', '--type', 'introspect', '--json'),
    )._internal.modResults);
  });

  test('has the HealthKit entitlement without background delivery', () => {
    expect(ios.entitlements['com.apple.developer.healthkit']).toBe(true);
    expect(ios.entitlements['com.apple.developer.healthkit.background-delivery']).toBeFalsy();
  });

  test('has no push entitlement', () => {
    expect(ios.entitlements).not.toHaveProperty('aps-environment');
  });

  test("keeps React Native's layout direction independent of the phone's language", () => {
    expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });

  test('has usage strings for Health only', () => {
    // expo-dev-client adds the local network string and strips it from release builds.
    const usageKeys = Object.keys(ios.infoPlist).filter((key) =>
      /^NS(?!LocalNetwork).*UsageDescription$/.test(key),
    );

    expect(usageKeys.sort()).toEqual([
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
    ]);
  });

  test('builds SQLite with SQLCipher on both platforms', () => {
    expect(ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true');
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'expo.sqlite.useSQLCipher',
      value: 'true',
    });
  });

  test('requests only the Android permissions that the app uses', () => {
    const permissions = android.manifest.manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name']);

    expect(permissions.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('turns Android backup off', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });
});
