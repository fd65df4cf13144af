import assert from 'node:assert/strict';
import { json } from 'node:stream/consumers';

import { spawnExpo } from '../expo-cli';

type Element = { $: Record<string, string> };
type Manifest = { 'uses-permission': Element[]; application: Element[] };
type InfoPlist = Record<string, unknown> & {
  NSAppTransportSecurity: {
    NSAllowsArbitraryLoads?: boolean;
    NSPinnedDomains: Record<string, { NSIncludesSubdomains: boolean }>;
  };
};
type Introspection = {
  _internal: {
    modResults: { ios: { infoPlist: InfoPlist }; android: { manifest: { manifest: Manifest } } };
  };
};

const KEPT = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'MODIFY_AUDIO_SETTINGS',
  'VIBRATE',
];
const BLOCKED = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

function checkAndroid(manifest: Manifest): void {
  // A blocked permission stays in the manifest, marked so that Gradle also strips it from libraries.
  const permissions = (isBlocked: boolean): string[] =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  assert.deepEqual(permissions(false), KEPT);
  assert.deepEqual(permissions(true), BLOCKED);
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
}

function checkIos(plist: InfoPlist): void {
  const { NSPinnedDomains, NSAllowsArbitraryLoads } = plist.NSAppTransportSecurity;
  assert.equal(NSAllowsArbitraryLoads, false);
  for (const domain of ['googleapis.com', 'google.com']) {
    assert.equal(NSPinnedDomains[domain]?.NSIncludesSubdomains, true, `${domain} is not refused`);
  }
  assert.deepEqual(plist.UIBackgroundModes, ['audio']);
  assert.ok(plist.UIApplicationSceneManifest, 'iOS 27 ends an app that has no scenes at launch');
  assert.ok(plist.NSCameraUsageDescription);
  assert.equal(plist.NSMicrophoneUsageDescription, undefined);
}

/** Checks the native configuration that a release build would be given. */
export async function checkConfiguration(): Promise<void> {
  const { stdout } = spawnExpo(['config', '--type', 'introspect', '--json'], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const { ios, android } = ((await json(stdout!)) as Introspection)._internal.modResults;
  checkAndroid(android.manifest.manifest);
  checkIos(ios.infoPlist);
}
