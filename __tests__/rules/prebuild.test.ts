import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const ROOT = resolve(__dirname, '../..');
const MAIN = 'android/app/src/main';
const NETWORK = ['ACCESS_NETWORK_STATE', 'INTERNET'];

const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, captured]) => captured);

describe.each(['release', 'development'])('a %s build', (variant) => {
  let copy: string;
  const file = (path: string) => readFileSync(join(copy, path), 'utf8');
  const manifest = () => file(`${MAIN}/AndroidManifest.xml`);
  const infoPlist = () => file('ios/CrohnsDiary/Info.plist');
  const run = (script: string, ...args: string[]) =>
    execFileSync(process.execPath, [join(ROOT, script), ...args], {
      cwd: copy,
      // A release is what the config gives when nothing is asked for.
      env: { ...process.env, CI: '1', APP_VARIANT: variant === 'release' ? '' : variant },
      stdio: 'pipe',
      encoding: 'utf8',
    });

  beforeAll(() => {
    copy = mkdtempSync(join(tmpdir(), 'diary-prebuild-'));
    for (const path of ['app.config.ts', 'package.json', 'assets', 'plugins', 'modules']) {
      cpSync(join(ROOT, path), join(copy, path), { recursive: true });
    }
    symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
    run('scripts/expo.mjs', 'prebuild', '--no-install');
  });
  afterAll(() => rmSync(copy, { recursive: true, force: true }));

  test('asks Android for these permissions alone', () => {
    const asked = captures(manifest(), /<uses-permission android:name="[^"]*\.(\w+)"\/>/g);
    const removed = captures(
      manifest(),
      /<uses-permission android:name="[^"]*\.(\w+)" tools:node="remove"/g,
    );
    expect(asked).toEqual([
      ...(variant === 'development' ? ['INTERNET'] : []),
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'READ_HEALTH_DATA_HISTORY',
      'READ_WEIGHT',
      'WRITE_WEIGHT',
    ]);
    expect(asked.length + removed.length).toBe(manifest().match(/<uses-permission/g).length);
    // Removal also stops a library's manifest from bringing them back.
    expect(removed.filter((name) => NETWORK.includes(name))).toEqual(
      variant === 'release' ? NETWORK : [],
    );
  });

  test.each(['cloud-backup', 'device-transfer'])('keeps everything out of Android’s %s', (way) => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    const [, rules] = file(`${MAIN}/res/xml/data_extraction_rules.xml`).split(way);
    expect(captures(rules, /<exclude domain="(\w+)" path="\."/g)).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref', 'external']),
    );
    expect(rules).not.toContain('<include');
  });

  test('meets Health Connect’s terms: Android 8, and a rationale that opens the privacy note', () => {
    expect(file('android/gradle.properties')).toContain('android.minSdkVersion=26');
    const activity = file(`${MAIN}/java/org/crohnsdiary/app/MainActivity.kt`);
    for (const action of ['ACTION_SHOW_PERMISSIONS_RATIONALE', 'VIEW_PERMISSION_USAGE']) {
      expect(manifest()).toContain(action);
      expect(activity).toContain(action);
    }
    expect(activity).toContain('"crohnsdiary://privacy"');
    expect(captures(activity, /fun (\w+)\(.*\n *routeRationale\(intent\)/g)).toEqual([
      'onNewIntent',
      'onCreate',
    ]);
  });

  test('has HealthKit as its only iOS entitlement, and no background modes', () => {
    const keys = (path: string) => captures(file(`ios/CrohnsDiary/${path}`), /<key>(.*)<\/key>/g);
    expect(keys('CrohnsDiary.entitlements')).toEqual(['com.apple.developer.healthkit']);
    expect(keys('Info.plist')).not.toContain('UIBackgroundModes');
    expect(keys('Info.plist')).not.toContain('UIFileSharingEnabled');
    expect(
      captures(infoPlist(), /NSHealth(\w+)UsageDescription<\/key>\s*<string>[^<]*weight/g),
    ).toEqual(['Share', 'Update']);
  });

  test('starts from a scene on iOS, and only from there', () => {
    const [delegate] = captures(infoPlist(), /UISceneDelegateClassName<\/key>\s*<string>(\w+)/g);
    expect(file('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift')).toContain(
      `@objc(${delegate})`,
    );
    const appDelegate = file('ios/CrohnsDiary/AppDelegate.swift');
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
  });

  test('has one build number for both stores, and declares no encryption of its own', () => {
    const [ios] = captures(infoPlist(), /CFBundleVersion<\/key>\s*<string>(\d+)/g);
    expect(captures(file('android/app/build.gradle'), /versionCode (\d+)/g)).toEqual([ios]);
    expect(infoPlist()).toMatch(/ITSAppUsesNonExemptEncryption<\/key>\s*<false\/>/);
  });

  test('never mirrors its layout', () => {
    expect(manifest()).toContain('android:supportsRtl="false"');
    expect(infoPlist()).toMatch(/ExpoLocalization_supportsRTL<\/key>\s*<false\/>/);
    // With this key, whatever its value, iOS would allow mirroring again.
    expect(infoPlist()).not.toContain('ExpoLocalization_forcesRTL');
  });

  test('has Android set its alarms again when the time zone changes', () => {
    const [receiver] = captures(
      manifest(),
      /<receiver android:name="\.(\w+)" android:exported="false">\s*<intent-filter>\s*<action android:name="android.intent.action.TIMEZONE_CHANGED"/g,
    );
    const ours = file(`${MAIN}/java/org/crohnsdiary/app/${receiver}.kt`);
    expect(ours).toMatch(/^package org\.crohnsdiary\.app$/m);
    expect(ours).toContain(`class ${receiver} : NotificationsService()`);

    // Nothing compiles the Kotlin here, so what it relies on is looked up in the library.
    const [parent] = captures(ours, /import (expo\.\S+)/g);
    const theirs = file(
      `node_modules/expo-notifications/android/src/main/java/${parent.replaceAll('.', '/')}.kt`,
    );
    expect(theirs).toContain('open class NotificationsService :');
    expect(theirs).toContain(`open ${captures(ours, /override (fun .*\{)/g)[0]}`);
    const [called] = captures(ours, /^ +(\w+)\(context, intent\)/gm);
    expect(theirs).toContain(`open fun ${called}(context: Context, intent: Intent)`);
  });

  test('links the module that keeps the diary out of iOS backups', () => {
    const linked = run('node_modules/expo/bin/autolinking', 'resolve', '-p', 'apple', '--json');
    expect(linked).toContain('BackupExclusionModule');
  });
});
