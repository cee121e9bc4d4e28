import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { APP_DIRECTORY, ROOT_DIRECTORY, runExpo } from '../runExpo';

const TIMEOUT_MS = 240_000;
const SETTINGS = {
  GOOGLE_MAPS_API_KEY: 'test-maps-key',
  APPLICATION_ID: 'org.example.guide',
  APPLE_TEAM_ID: 'TEAM123456',
  BUILD_NUMBER: '42',
  LINK_SCHEME: 'rambla-example',
};
const PREBUILD = ['prebuild', '--no-install'];

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'rambla-prebuild-'));

/** Prebuild edits package.json, so it runs on a copy. */
function copyProject(name) {
  const directory = path.join(temporaryDirectory, name);
  for (const entry of ['app.config.ts', 'package.json', 'plugins', 'assets/brand']) {
    cpSync(path.join(APP_DIRECTORY, entry), path.join(directory, entry), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  return directory;
}

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

describe('expo prebuild', () => {
  const directory = copyProject('complete');
  const readProjectFile = (filePath) => readFileSync(path.join(directory, filePath), 'utf8');
  const readInfoPlist = () => readProjectFile('ios/Rambla/Info.plist').replace(/>\s+</g, '><');
  const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');

  beforeAll(() => runExpo(directory, PREBUILD, SETTINGS), TIMEOUT_MS);

  it('uses APPLICATION_ID on both platforms', () => {
    expect(readProjectFile('ios/Rambla.xcodeproj/project.pbxproj')).toMatch(
      /BUNDLE_IDENTIFIER = "?org\.example\.guide/,
    );
    expect(readProjectFile('android/app/build.gradle')).toContain(
      "applicationId 'org.example.guide'",
    );
  });

  it('uses BUILD_NUMBER on both platforms', () => {
    expect(readInfoPlist()).toContain('<key>CFBundleVersion</key><string>42</string>');
    expect(readProjectFile('android/app/build.gradle')).toContain('versionCode 42');
  });

  it('signs for APPLE_TEAM_ID', () => {
    expect(readProjectFile('ios/Rambla.xcodeproj/project.pbxproj')).toMatch(
      /DEVELOPMENT_TEAM = "?TEAM123456/,
    );
  });

  it('embeds the text and icon fonts on Android', () => {
    const sourceDirectory = 'android/app/src/main';
    expect(readdirSync(path.join(directory, sourceDirectory, 'assets/fonts'))).toEqual([
      'Quicksand_500Medium.ttf',
      'Quicksand_600SemiBold.ttf',
      'Quicksand_700Bold.ttf',
    ]);
    expect(
      readProjectFile(`${sourceDirectory}/java/org/example/guide/MainApplication.kt`),
    ).toContain('addCustomFont(this, "material"');
  });

  it('registers LINK_SCHEME on both platforms', () => {
    expect(readInfoPlist()).toContain(
      '<key>CFBundleURLSchemes</key><array><string>rambla-example</string>',
    );
    expect(readManifest()).toContain('android:scheme="rambla-example"');
  });

  it('leaves the default scheme to another city’s app', () => {
    expect(readInfoPlist()).not.toContain('<string>rambla</string>');
    expect(readManifest()).not.toContain('android:scheme="rambla"');
  });

  it.each([
    'ios/Rambla/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.webp',
  ])('writes the icon %s', (filePath) => {
    expect(existsSync(path.join(directory, filePath))).toBe(true);
  });

  it('explains on iOS why it needs the location', () => {
    expect(readInfoPlist()).toContain(
      'NSLocationWhenInUseUsageDescription</key><string>Rambla uses your location to',
    );
  });

  it('declares no iOS permission for background location or Face ID', () => {
    expect(readInfoPlist()).not.toMatch(/NSLocationAlways|NSFaceID|UIBackgroundModes/);
  });

  it('has the motion purpose string that App Store Connect requires', () => {
    expect(readInfoPlist()).toContain('NSMotionUsageDescription</key><string>Rambla does not use');
  });

  it('requests only the Android permissions that the app uses', () => {
    const permissions = [
      ...readManifest().matchAll(
        /<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g,
      ),
    ]
      .filter(([, , attributes]) => !attributes.includes('tools:node="remove"'))
      .map(([, name]) => name);

    expect(permissions).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it('allows no cleartext traffic to the internet in a release', () => {
    expect(readInfoPlist()).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
    expect(readManifest()).not.toContain('usesCleartextTraffic');
  });

  it('writes the privacy manifest', () => {
    expect(readProjectFile('ios/Rambla/PrivacyInfo.xcprivacy')).toContain(
      'NSPrivacyCollectedDataTypeEmailAddress',
    );
  });

  it('adopts the iOS scene life cycle', () => {
    expect(readInfoPlist()).toContain('EXExpoAppSceneDelegate');
  });

  it('passes the Google Maps key to Android', () => {
    expect(readManifest()).toContain('android:value="test-maps-key"');
  });
});

describe('a build with a wrong setting', { timeout: TIMEOUT_MS }, () => {
  it('stops on Android without the Google Maps key', async () => {
    const prebuild = runExpo(copyProject('no-key'), [...PREBUILD, '--platform', 'android'], {});

    await expect(prebuild).rejects.toThrow('GOOGLE_MAPS_API_KEY is not set');
  });

  it('stops on a build number that is not an integer', async () => {
    const config = runExpo(copyProject('build-number'), ['config'], { BUILD_NUMBER: '1.0.1' });

    await expect(config).rejects.toThrow('BUILD_NUMBER must be an integer');
  });

  it('stops on a link scheme that is a URL prefix', async () => {
    const config = runExpo(copyProject('link-scheme'), ['config'], { LINK_SCHEME: 'aachen://' });

    await expect(config).rejects.toThrow('LINK_SCHEME must be a custom URL scheme');
  });

  it.each([
    ['missing', {}],
    ['cleartext', { EXPO_PUBLIC_API_URL: 'http://api.example.com' }],
  ])('refuses to bundle a release with a %s API address', async (name, settings) => {
    await expect(runExpo(copyProject(name), ['export'], settings)).rejects.toThrow(
      'EXPO_PUBLIC_API_URL must be an https:// URL',
    );
  });
});

describe('expo prebuild without LINK_SCHEME', () => {
  const directory = copyProject('default-scheme');
  const readProjectFile = (filePath) => readFileSync(path.join(directory, filePath), 'utf8');
  const { GOOGLE_MAPS_API_KEY } = SETTINGS;

  beforeAll(() => runExpo(directory, PREBUILD, { GOOGLE_MAPS_API_KEY }), TIMEOUT_MS);

  it('registers the default link scheme on both platforms', () => {
    expect(readProjectFile('ios/Rambla/Info.plist').replace(/>\s+</g, '><')).toContain(
      '<key>CFBundleURLSchemes</key><array><string>rambla</string>',
    );
    expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain(
      'android:scheme="rambla"',
    );
  });
});
