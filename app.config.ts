import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';

/** The text recogniser sends usage metrics to its vendor unless the network is closed to it. */
const VENDOR_DOMAINS = ['googleapis.com', 'google.com'];

/** iOS refuses a pinned domain whose certificate does not match, and none has a digest of all zeros. */
const IMPOSSIBLE_PIN = {
  NSIncludesSubdomains: true,
  NSPinnedCAIdentities: [{ 'SPKI-SHA256-BASE64': Buffer.alloc(32).toString('base64') }],
};

function withoutNetwork({ ios, android, ...config }: ExpoConfig): ExpoConfig {
  const NSPinnedDomains = Object.fromEntries(
    VENDOR_DOMAINS.map((domain) => [domain, IMPOSSIBLE_PIN]),
  );
  return {
    ...config,
    ios: {
      ...ios,
      infoPlist: {
        ...ios?.infoPlist,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSPinnedDomains },
      },
    },
    android: {
      ...android,
      blockedPermissions: [...(android?.blockedPermissions ?? []), 'android.permission.INTERNET'],
    },
  };
}

/** Without this, the camera permission hides the app in Google Play from devices that have none. */
function withOptionalCamera(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (changed) => {
    changed.modResults.manifest['uses-feature'] = [
      'android.hardware.camera',
      'android.hardware.camera.autofocus',
    ].map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return changed;
  });
}

/** Every build is closed to the network except a development build, which must reach Metro. */
export default function configure({ config }: ConfigContext): ExpoConfig {
  const app = config as ExpoConfig;
  return withOptionalCamera(process.env.APP_VARIANT === 'development' ? app : withoutNetwork(app));
}
