import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import withNotificationIcon from '@print-studio/mobile/plugins/withNotificationIcon';
import withoutReleaseInternet from '@print-studio/mobile/plugins/withoutReleaseInternet';

const projectRoot = path.resolve('apps/mobile');

describe("Expo's config output", () => {
  let android;
  let ios;

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
      {
        cwd: projectRoot,
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
    );
    const config = JSON.parse(output);
    ({ ios } = config);
    ({ android } = config._internal.modResults);
  });

  function listPermissions(isRemoved) {
    return android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  }

  test('keeps INTERNET in the main manifest, so that debug builds reach the dev server', () => {
    expect(listPermissions(false).sort()).toEqual(['INTERNET', 'VIBRATE']);
  });

  test("removes the template's and the libraries' unused permissions", () => {
    expect(listPermissions(true).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_NOTIFICATION_POLICY',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'FOREGROUND_SERVICE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test("turns off Android's cloud backup", () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test("points Gradle at the directory that holds Notifee's core library", () => {
    const [repository] = JSON.parse(
      android.gradleProperties.find(({ key }) => key === 'android.extraMavenRepos').value,
    );
    expect(existsSync(path.join(repository.url, 'app/notifee/core'))).toBe(true);
  });

  test('declares no tracking and no collected data on iOS', () => {
    expect(ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

// Introspection skips plugins that write files, so these run against a temporary directory.
describe('the local plugins', () => {
  const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'android-'));
  afterAll(() => rmSync(platformProjectRoot, { recursive: true }));

  async function readPluginOutput(plugin, relativePath) {
    await plugin({}).mods.android.dangerous({ mods: {}, modRequest: { projectRoot, platformProjectRoot } });
    return readFileSync(path.join(platformProjectRoot, 'app/src', relativePath));
  }

  test('remove INTERNET from the release manifest', async () => {
    const manifest = await readPluginOutput(withoutReleaseInternet, 'release/AndroidManifest.xml');
    expect(manifest.toString()).toContain('android:name="android.permission.INTERNET" tools:node="remove"');
  });

  test('install the notification icon under the name that alerts use', async () => {
    const icon = await readPluginOutput(
      withNotificationIcon,
      'main/res/drawable-xxxhdpi/ic_notification.png',
    );
    expect(icon).toEqual(readFileSync(path.join(projectRoot, 'assets/notification-icon.png')));
  });
});
