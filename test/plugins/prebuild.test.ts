import plist from '@expo/plist';
import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import packageLock from '../../package-lock.json';
import packageJson from '../../package.json';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const MANIFEST_PATH = 'android/src/main/AndroidManifest.xml';
const APP_GROUP = 'group.app.chatfolio';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'chatfolio-prebuild-'));
const resolveProjectPath = (relativePath: string) => path.join(projectDirectory, relativePath);
const readProjectFile = (relativePath: string) => readFileSync(resolveProjectPath(relativePath), 'utf8');
const readPlist = (relativePath: string) => plist.parse(readProjectFile(relativePath));

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'plugins', 'assets/images']) {
    cpSync(path.join(REPOSITORY_ROOT, name), resolveProjectPath(name), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), resolveProjectPath('node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true, force: true }));

describe('Android', () => {
  const { readAndroidManifestAsync, getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  let appManifest: AndroidManifest;

  beforeAll(async () => {
    appManifest = await readAndroidManifestAsync(resolveProjectPath('android/app/src/main/AndroidManifest.xml'));
  });

  function listMimeTypes(action: string): string[] {
    return (getMainActivityOrThrow(appManifest)['intent-filter'] ?? [])
      .filter((filter) => filter.action?.[0].$['android:name'] === `android.intent.action.${action}`)
      .flatMap((filter) => filter.data ?? [])
      .flatMap((data) => data.$['android:mimeType'] ?? []);
  }

  /** Applies the manifest merger's rule to the app and to every installed package. */
  async function listMergedPermissions(): Promise<string[]> {
    const libraryManifestPaths = Object.keys(packageLock.packages)
      .map((packagePath) => path.join(REPOSITORY_ROOT, packagePath, MANIFEST_PATH))
      .filter(existsSync);
    const manifests = [appManifest, ...(await Promise.all(libraryManifestPaths.map(readAndroidManifestAsync)))];
    const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
    const names = new Set(declarations.map((declaration) => declaration['android:name']));
    for (const declaration of declarations) {
      if (declaration['tools:node'] === 'remove') names.delete(declaration['android:name']);
    }
    return [...names].sort();
  }

  it('requests no microphone, storage or location permission, also through a library', async () => {
    expect(await listMergedPermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.WAKE_LOCK',
    ]);
  });

  it.each([
    ['SEND', ['application/zip', 'application/x-zip-compressed', 'text/*']],
    ['SEND_MULTIPLE', ['text/*', 'application/*', 'image/*', 'audio/*', 'video/*']],
    ['VIEW', ['application/zip', 'application/x-zip-compressed', 'text/plain']],
  ])('accepts exports through %s', (action, expectedMimeTypes) => {
    expect(listMimeTypes(action)).toEqual(expectedMimeTypes);
  });

  it('delivers a share to the running activity', () => {
    expect(getMainActivityOrThrow(appManifest).$['android:launchMode']).toBe('singleTask');
  });

  it('drops the launch intent of a restored activity before expo-sharing reads it', () => {
    expect(readProjectFile('android/app/src/main/java/app/chatfolio/MainActivity.kt')).toMatch(
      /savedInstanceState != null.*Intent\.ACTION_MAIN.*super\.onCreate\(null\)/s,
    );
  });

  it('declares the export service as its only service, private and with a type', () => {
    expect(getMainApplicationOrThrow(appManifest).service?.map(({ $ }) => $)).toEqual([
      {
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:foregroundServiceType': 'dataSync',
        'android:exported': 'false',
      },
    ]);
  });

  it("generates the icon of the export service's notification", () => {
    expect(existsSync(resolveProjectPath('android/app/src/main/res/mipmap-hdpi/ic_launcher_monochrome.webp'))).toBe(
      true,
    );
  });

  it('is excluded from backups', () => {
    expect(getMainApplicationOrThrow(appManifest).$['android:allowBackup']).toBe('false');
  });

  it('compiles the patched expo-sharing instead of linking its precompiled library', () => {
    expect(packageJson.expo.autolinking.android.buildFromSource).toContain('expo-sharing');
    expect(
      readProjectFile('node_modules/expo-sharing/android/src/main/java/expo/modules/sharing/ShareIntoUtils.kt'),
    ).toContain('fun convertOpenWithToShare');
  });

  it('compiles the patched expo-print instead of linking its precompiled library', () => {
    expect(packageJson.expo.autolinking.android.buildFromSource).toContain('expo-print');
  });
});

describe('iOS', () => {
  const readInfoPlist = () => readPlist('ios/Chatfolio/Info.plist');

  it('has no permission text but that of the development client, which a release build strips', () => {
    const usageKeys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys).toEqual(['NSLocalNetworkUsageDescription']);
    expect(readProjectFile('ios/Chatfolio.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  it.each(['UIBackgroundModes', 'UIFileSharingEnabled'])('does not declare %s', (key) => {
    expect(readInfoPlist()).not.toHaveProperty(key);
  });

  it('opens a copy of a zip or a text file, never the original', () => {
    expect(readInfoPlist()).toMatchObject({
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [{ LSItemContentTypes: ['public.zip-archive', 'public.plain-text'] }],
    });
  });

  it('has a share extension for files only, which opens the app', () => {
    const { NSExtension, MainTargetUrlScheme } = readPlist('ios/expo-sharing-extension/Info.plist');

    expect(NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toEqual({
      NSExtensionActivationSupportsFileWithMaxCount: 200_000,
    });
    expect(readInfoPlist().CFBundleURLTypes[0].CFBundleURLSchemes).toContain(MainTargetUrlScheme);
  });

  it.each(['Chatfolio', 'expo-sharing-extension'])('entitles %s to the shared app group only', (target) => {
    expect(readPlist(`ios/${target}/${target}.entitlements`)).toEqual({
      'com.apple.security.application-groups': [APP_GROUP],
    });
  });

  it('compiles the patched expo-print instead of linking its precompiled library', () => {
    expect(packageJson.expo.autolinking.ios.buildFromSource).toContain('expo-print');
  });

  it('excludes the documents directory from backups at launch', () => {
    expect(readProjectFile('ios/Chatfolio/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*isExcludedFromBackup = true.*startReactNative/s,
    );
  });
});
