import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { APP_ID } from '@/platform/purchases/listing';

import { EXPO_OFFLINE } from '../commands';

const ask = (command) =>
  JSON.parse(execSync(`npx ${command} --json`, { env: { ...process.env, ...EXPO_OFFLINE } }).toString());

// What a native build would be given, after every config plugin has run.
const config = ask('expo config --type introspect');
const { ios, android } = config._internal.modResults;

const linkedOn = (platform) =>
  ask(`expo-modules-autolinking react-native-config --platform ${platform}`).dependencies;
const linked = { android: linkedOn('android'), ios: linkedOn('ios') };

describe('Android', () => {
  const permissions = android.manifest.manifest['uses-permission'].map((permission) => permission.$);
  const named = (list) => list.map((permission) => permission['android:name'].split('.').at(-1)).sort();

  it('asks only for what the app uses', () => {
    expect(named(permissions.filter((permission) => permission['tools:node'] !== 'remove'))).toEqual([
      'BILLING',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it("removes the storage, overlay and push permissions that libraries' manifests would add", () => {
    expect(named(permissions.filter((permission) => permission['tools:node'] === 'remove'))).toEqual([
      'BIND_GET_INSTALL_REFERRER_SERVICE',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it("gets only notifications, and cues that outlast a restart, from the libraries' own manifests", () => {
    const folders = [
      ...ask('expo-modules-autolinking resolve --platform android').modules.flatMap(
        ({ projects }) => projects,
      ),
      ...Object.values(linked.android).map(({ platforms }) => platforms.android),
    ];
    const asked = folders
      .map(({ sourceDir }) => `${sourceDir}/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap((file) => [
        ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*name="[\w.]*\.(\w+)"/g),
      ])
      .map(([, name]) => name);
    expect(asked.filter((name) => !named(permissions).includes(name)).sort()).toEqual([
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
    ]);
  });

  it('has no background service and no Firebase project', () => {
    expect(android.manifest.manifest.application[0].service ?? []).toEqual([]);
    expect(config.android.googleServicesFile).toBeUndefined();
  });
});

describe('iOS', () => {
  it('has time-sensitive notifications as its only entitlement, and so no push', () => {
    expect(ios.entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
  });

  it('asks for no microphone, location or other sensor, and does not run in the background', () => {
    // The development client looks for Metro on the local network; a build phase strips this from releases.
    const prompts = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(prompts).toEqual(['NSLocalNetworkUsageDescription']);
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('declares that nothing is collected or tracked', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

it('links react-native-permissions on Android only', () => {
  expect(Object.keys(linked.android)).toContain('react-native-permissions');
  expect(Object.keys(linked.ios)).not.toContain('react-native-permissions');
});

it('has no update service and no hosted purchase verification', () => {
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  expect(JSON.stringify(config)).not.toMatch(/iapkit/i);
});

it('has the identifier that the purchase code gives the stores', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([APP_ID, APP_ID]);
});
