import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { LANGUAGES } from '@/core/languages';
import englishLocale from '../locales/en.json';

const MOBILE_DIRECTORY = path.join(__dirname, '..');
const PREBUILD_INPUTS = [
  'app.json',
  'app.config.js',
  'package.json',
  'assets',
  'locales',
  'modules',
  'plugins',
];

let projectDirectory: string;

function runInProject(script: string, args: string[]) {
  return execFileSync(process.execPath, [require.resolve(script), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readOutput(filePath: string) {
  return fs.readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function resolveNativeModules(platform: 'android' | 'apple') {
  const args = ['resolve', '--platform', platform, '--json'];
  return JSON.parse(runInProject('expo/bin/autolinking', args)).modules;
}

async function readPermissions(manifestPath: string) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return (manifest['uses-permission'] ?? []).map(({ $ }) => ({
    name: $['android:name'].replace('android.permission.', ''),
    isRemoved: $['tools:node'] === 'remove',
  }));
}

/** Merges the app's manifest with those of the linked Expo modules, as Gradle does. */
async function listMergedAndroidPermissions() {
  const sourceDirectories = resolveNativeModules('android')
    .flatMap(({ projects }) => projects)
    .map(({ sourceDir }) => sourceDir);
  const manifestPaths = [path.join(projectDirectory, 'android/app'), ...sourceDirectories]
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  const permissions = (await Promise.all(manifestPaths.map(readPermissions))).flat();

  const names = new Set(permissions.map(({ name }) => name));
  permissions.filter(({ isRemoved }) => isRemoved).forEach(({ name }) => names.delete(name));
  return [...names].sort();
}

beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'cadra-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(MOBILE_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(MOBILE_DIRECTORY, '../node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runInProject('expo/bin/cli', ['prebuild', '--no-install']);
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

describe('the Android project', () => {
  const readManifest = () => readOutput('android/app/src/main/AndroidManifest.xml');

  it('turns backups off', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes the app data from %s', (section) => {
    const rules = readOutput('android/app/src/main/res/xml/data_extraction_rules.xml');
    const sectionRules = rules.split(section)[1];

    expect(readManifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(sectionRules).toContain('<exclude domain="file" path="." />');
    expect(sectionRules).toContain('<exclude domain="database" path="." />');
  });

  it('requests only the listed permissions', async () => {
    expect(await listMergedAndroidPermissions()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      // expo-screen-capture registers a callback at start-up that throws without this permission.
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });
});

describe('the iOS project', () => {
  const readInfoPlist = () => plist.parse(readOutput('ios/Cadra/Info.plist'));

  it('has HealthKit as its only entitlement', () => {
    expect(plist.parse(readOutput('ios/Cadra/Cadra.entitlements'))).toEqual({
      'com.apple.developer.healthkit': true,
      'com.apple.developer.healthkit.access': [],
    });
  });

  it('asks only for the permissions in locales/en.json, in those words', () => {
    const usageEntries = Object.entries(readInfoPlist()).filter(([key]) => /Usage/.test(key));

    expect(Object.fromEntries(usageEntries)).toEqual({
      ...englishLocale.ios,
      // The development client adds this one and strips it from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('has no background mode', () => {
    expect(readInfoPlist()).not.toHaveProperty('UIBackgroundModes');
  });

  it('keeps its documents out of the Files app', () => {
    expect(readInfoPlist()).not.toHaveProperty('UIFileSharingEnabled');
  });

  it("declares the app's languages", () => {
    expect(readInfoPlist().CFBundleLocalizations).toEqual(LANGUAGES);
  });

  it('links the module that excludes directories from backups', () => {
    expect(resolveNativeModules('apple')).toContainEqual(
      expect.objectContaining({ swiftModuleNames: ['BackupExclusion'] }),
    );
  });
});
