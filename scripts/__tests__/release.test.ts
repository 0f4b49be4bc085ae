import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { scratchFolders } from '../../tests/support/drafts';
import { fixtureStore, REPO_ROOT } from '../../tests/support/shared';
import { bundleContent, bundledDir } from '../bundleContent';
import { MOBILE } from '../workspace';

const BACKEND_URL = 'https://updates.invalid/';
const COPIED = ['app.config.ts', 'assets', 'package.json', 'plugins', 'src', 'storeBuildCheck.js'];

const LINKS = {
  PRIVACY_URL: 'https://app.invalid/privacy',
  TERMS_URL: 'https://app.invalid/terms',
};

const newFolder = scratchFolders();

const runNode = (args, cwd, env) =>
  spawnSync(process.execPath, args, {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });

/** The sample under the official name, which must never be bundled in the real checkout. */
function posingAsOfficial() {
  const store = newFolder();
  cpSync(fixtureStore('sample'), store, { recursive: true });
  const file = path.join(store, 'manifest');
  const { editions } = JSON.parse(readFileSync(file, 'utf8'));
  editions.forEach((edition) => (edition.sourceId = 'official'));
  writeFileSync(file, JSON.stringify({ editions }));
  return store;
}

/** Runs the release in a copy of the checkout. */
function release(store, settings = {}) {
  const root = newFolder();
  const mobile = path.join(root, 'apps/mobile');
  const filter = (file) => file !== path.join(MOBILE, 'assets/content');
  for (const name of COPIED) {
    cpSync(path.join(MOBILE, name), path.join(mobile, name), { recursive: true, filter });
  }
  cpSync(path.join(REPO_ROOT, 'scripts'), path.join(root, 'scripts'), { recursive: true });
  for (const name of ['node_modules', 'apps/backend']) {
    symlinkSync(path.join(REPO_ROOT, name), path.join(root, name));
  }
  const env = {
    CONTENT_STORE: store,
    BACKEND_URL,
    BUILD_NUMBER: '7',
    FOR_TESTING: '1',
    ...LINKS,
    ...settings,
  };
  const result = runNode(['--import', 'tsx', 'scripts/release.ts'], root, env);
  return { ...result, mobile, read: (file) => readFileSync(path.join(mobile, file), 'utf8') };
}

test.each([
  ['test content', () => fixtureStore('sample'), {}, 'is test content'],
  [
    'a plain HTTP backend',
    posingAsOfficial,
    { BACKEND_URL: 'http://updates.invalid/' },
    'BACKEND_URL is not an https://',
  ],
  ['no backend', posingAsOfficial, { BACKEND_URL: '' }, 'BACKEND_URL is not an https://'],
  ['the local billing', posingAsOfficial, { FOR_TESTING: '' }, 'its billing is the local one'],
  ['no terms', posingAsOfficial, { FOR_TESTING: '', TERMS_URL: '' }, 'TERMS_URL is not'],
])('a release with %s fails and makes nothing', (_, store, settings, fault) => {
  const { status, stderr, mobile } = release(store(), settings);
  expect(stderr).toContain(fault);
  expect(status).toBe(1);
  expect(existsSync(path.join(mobile, 'assets/content'))).toBe(false);
});

test('the bundling step of Xcode and Gradle refuses what `npm start` left behind', () => {
  const name = `embedded-${process.pid}`;
  bundleContent({ store: fixtureStore('sample'), backendUrl: 'http://localhost:8787', name });
  try {
    const entry = path.join(bundledDir(name), 'entry.js');
    const output = path.join(newFolder(), 'main.jsbundle');
    writeFileSync(entry, "import '@bundled/build.json';");
    const command = [require.resolve('expo/bin/cli'), 'export:embed', '--platform', 'ios'];
    const options = ['--dev', 'false', '--entry-file', entry, '--bundle-output', output];
    const { status, stderr } = runNode([...command, ...options], MOBILE, { BUNDLED_CONTENT: name });
    expect(stderr).toMatch(/Not fit for a store: .*is test content.*not an https:\/\//);
    expect(status).not.toBe(0);
    expect(existsSync(output)).toBe(false);
  } finally {
    rmSync(bundledDir(name), { recursive: true });
  }
});

describe('the projects that a release makes', () => {
  const RESOURCES = 'android/app/src/main/res';
  let made, manifest, plist;

  beforeAll(() => {
    made = release(posingAsOfficial());
    if (made.status !== 0) throw new Error(made.stderr);
    manifest = made.read('android/app/src/main/AndroidManifest.xml');
    plist = made.read('ios/AvRegs/Info.plist').replace(/>\s+</g, '><');
  });

  test('hold the three books, the backend and the build number, and change no tracked file', () => {
    const build = JSON.parse(made.read('assets/content/app/build.json'));
    expect(build).toMatchObject({
      backendUrl: BACKEND_URL,
      privacyUrl: LINKS.PRIVACY_URL,
      termsUrl: LINKS.TERMS_URL,
    });
    const headers = build.editions.map(({ book }) => made.read(`assets/content/app/${book}.db`));
    expect(headers.map((file) => file.slice(0, 6))).toEqual(['SQLite', 'SQLite', 'SQLite']);
    expect(plist).toContain('<key>CFBundleVersion</key><string>7</string>');
    expect(made.read('android/app/build.gradle')).toContain('versionCode 7');
    expect(made.read('package.json')).toBe(readFileSync(path.join(MOBILE, 'package.json'), 'utf8'));
  });

  test('ask only for the permissions that the app uses', () => {
    const permissions = (isRemoved) =>
      [...manifest.matchAll(/<uses-permission [^>]*permission\.(\w+)[^>]*>/g)]
        .filter(([tag]) => tag.includes('tools:node="remove"') === isRemoved)
        .map(([, name]) => name)
        .sort();
    expect(permissions(false)).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
    expect(permissions(true)).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(plist).not.toContain('UsageDescription');
    expect(manifest).not.toContain('usesCleartextTraffic');
    expect(plist).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
  });

  test('use the scene life cycle on iOS', () => {
    expect(plist).toContain('<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate');
    expect(made.read('ios/AvRegs/AppDelegate.swift')).not.toContain('UIWindow(frame:');
  });

  test('keep the books out of iCloud once the spare copy exists', () => {
    expect(made.read('ios/AvRegs/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^}]*"SQLite"[^}]*"saved-items.db"[^}]*isExcludedFromBackup = FileManager.default.fileExists[^}]*return super/,
    );
  });

  test('may play audio behind a locked screen', () => {
    expect(plist).toContain('<key>UIBackgroundModes</key><array><string>audio</string></array>');
    expect(manifest).toContain('android:foregroundServiceType="mediaPlayback"');
  });

  test('open avregs:// links, and run on tablets in every orientation', () => {
    expect(manifest).toContain('android:scheme="avregs"');
    expect(plist).toContain('<string>avregs</string>');
    expect(manifest).toContain('android:screenOrientation="unspecified"');
    expect(new Set(plist.match(/UIInterfaceOrientation(Portrait|Landscape)\w*/g)).size).toBe(4);
    expect(made.read('ios/AvRegs.xcodeproj/project.pbxproj')).toContain('DEVICE_FAMILY = "1,2"');
  });

  test('have our icon, a black splash for every theme, and system bars that show the theme', () => {
    const colors = (folder) => made.read(`${RESOURCES}/${folder}/colors.xml`);
    expect(colors('values')).toContain('splashscreen_background">#000000');
    expect(colors('values-night')).not.toContain('splashscreen_background');
    expect(made.read(`${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('<monochrome');
    expect(made.read('ios/AvRegs/Images.xcassets/AppIcon.appiconset/Contents.json')).toContain(
      '.png',
    );
    expect(made.read(`${RESOURCES}/values/styles.xml`)).toMatch(/NavigationBarContrast[^>]*>false/);
    expect(plist).toContain('<key>UIUserInterfaceStyle</key><string>Automatic</string>');
  });
});
