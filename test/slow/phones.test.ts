import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

// Neither Apple's nor Google's SDK is needed: this reads what Expo would hand to them.

let folder;
beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'hemstund-phones-'));
});
afterAll(() => rm(folder, { recursive: true }));

const read = (path) => readFile(join(folder, path), 'utf8');
const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

const expo = (args, cwd = '.') =>
  promisify(execFile)(process.execPath, [resolve('node_modules/expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, NODE_ENV: 'production', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

test.for(['ios', 'android'])(
  'the %s bundle compiles for Hermes, and holds only the app',
  async (platform) => {
    const output = `${platform}-bundle`;
    await expo(['export', '--platform', platform, '--source-maps', '--output-dir', join(folder, output)]);

    const { bundle } = JSON.parse(await read(`${output}/metadata.json`)).fileMetadata[platform];
    const { sources } = JSON.parse(await read(`${output}/${bundle}.map`));
    const ownFiles = sources.filter((file) => /\.tsx?$/.test(file) && !file.includes('/node_modules/'));

    expect(bundle).toMatch(/\.hbc$/);
    expect(ownFiles).toContain('/src/services/mediaRoom/webrtc.ts');
    expect(ownFiles.filter((file) => !/^\/(src\/|contract\/|App\.tsx|index\.ts)/.test(file))).toEqual([]);
    expect(ownFiles.filter((file) => /\.(web|test)\./.test(file))).toEqual([]);
  },
);

describe('the generated projects', () => {
  beforeAll(async () => {
    for (const name of ['app.config.ts', 'package.json', 'assets'])
      await cp(name, join(folder, name), { recursive: true });
    await symlink(resolve('node_modules'), join(folder, 'node_modules'));
    await expo(['prebuild', '--no-install'], folder);
  });

  const manifest = () => read('android/app/src/main/AndroidManifest.xml');
  const infoPlist = async () => (await read('ios/Hemstund/Info.plist')).replace(/>\s+</g, '><');

  test('Android asks only for what the app uses', async () => {
    expect(captures(await manifest(), /permission\.(\w+)"\/>/g)).toEqual([
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'BLUETOOTH_CONNECT',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
    expect(captures(await manifest(), /permission\.(\w+)" tools:node="remove"/g)).toEqual([
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('Android makes no backup, turns with the device, and opens hemstund:// links', async () => {
    expect(await manifest()).toContain('android:allowBackup="false"');
    // From Android 12, only these rules keep the database out of a transfer to a new phone.
    expect(await manifest()).toContain('android:dataExtractionRules=');
    expect(await manifest()).toContain('android:screenOrientation="unspecified"');
    expect(await manifest()).toContain('<data android:scheme="hemstund"/>');
  });

  test('iOS keeps the database out of backups', async () => {
    expect(await read('ios/Hemstund/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  });

  test('iOS explains each permission in both languages', async () => {
    const used = ['Camera', 'Microphone', 'PhotoLibrary'];
    const [english, swedish] = await Promise.all(
      ['en', 'sv'].map((language) => read(`ios/Hemstund/Supporting/${language}.lproj/InfoPlist.strings`)),
    );

    // The local network is for Expo's development client, which takes it out of release builds.
    expect(captures(await infoPlist(), /NS(?!LocalNetwork)(\w+)UsageDescription/g)).toEqual(used);
    expect(captures(english, /NS(\w+)UsageDescription = "Hemstund uses/g)).toEqual(used);
    expect(captures(swedish, /NS(\w+)UsageDescription = "Hemstund använder/g)).toEqual(used);
  });

  test("iOS keeps a call's sound in the background, runs on tablets, and opens hemstund:// links", async () => {
    expect(await infoPlist()).toContain('<key>UIBackgroundModes</key><array><string>audio</string></array>');
    expect(await infoPlist()).toContain('<key>CFBundleURLSchemes</key><array><string>hemstund</string>');
    expect(await infoPlist()).toContain('<key>UIUserInterfaceStyle</key><string>Automatic</string>');
    expect(await read('ios/Hemstund.xcodeproj/project.pbxproj')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });
});
