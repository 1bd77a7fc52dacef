// Bundles the release for both platforms and generates the native projects, which are text files
// and need no platform SDK, then checks what they contain.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildExpoCommand } from './expo';
import { ProcessGroup, ROOT_DIRECTORY } from './process-group';

const PLATFORMS = ['ios', 'android'];
const RELEASE_ENV = { API_URL: 'https://api.example.com', EXPO_OFFLINE: '1', CI: '1' };
// Gradle adds those of the libraries' own manifests, such as CAMERA and POST_NOTIFICATIONS.
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const IOS_PERMISSIONS = ['NSCamera', 'NSLocationWhenInUse', 'NSPhotoLibrary'];

const group = new ProcessGroup((name, line) => console.log(`[${name}] ${line}`));

function listBundledFiles(exportDirectory: string, platform: string): string[] {
  const directory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

async function checkBundles(directory: string): Promise<void> {
  // Expo ships the Hermes compiler for x86-64 only on Linux.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const args = ['export', '--source-maps', '--output-dir', directory];
  await group.run(
    buildExpoCommand(hasHermesCompiler ? args : [...args, '--no-bytecode'], RELEASE_ENV),
  );

  for (const platform of PLATFORMS) {
    const files = listBundledFiles(directory, platform);
    assert(files.includes('/src/register-app.tsx'), `The ${platform} source map lacks src/.`);
    const developmentFiles = files.filter((file) => /^\/(dev|e2e|src\/testing)\//.test(file));
    assert.deepEqual(developmentFiles, [], `The ${platform} bundle contains development code.`);
  }
}

/** Works on a copy, because prebuild rewrites package.json. */
async function checkNativeProjects(directory: string): Promise<void> {
  for (const name of ['package.json', 'app.config.ts', 'assets']) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  await group.run(buildExpoCommand(['prebuild', '--no-install', directory], RELEASE_ENV));

  const readText = (filePath: string) => readFileSync(path.join(directory, filePath), 'utf8');
  const manifest = readText('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android\.intent\.action\.SEND"/);
  assert.match(manifest, /android:mimeType="text\/csv"/);
  assert.match(manifest, /android:scheme="content"/);
  assert.match(manifest, /android:scheme="arrivage"/);
  assert.match(manifest, /default_notification_icon/);
  const permissions = [...manifest.matchAll(/permission\.(\w+)"(?! tools:node="remove")/g)];
  assert.deepEqual(
    permissions.map(([, name]) => name),
    ANDROID_PERMISSIONS,
  );
  assert.match(readText('ios/expo-sharing-extension/Info.plist'), /SupportsFileWithMaxCount/);
  const infoPlist = readText('ios/Arrivage/Info.plist');
  assert.match(infoPlist, /public\.comma-separated-values-text/);
  assert.match(infoPlist, /<string>arrivage<\/string>/);
  const translations = ['fr', 'en'].map((language) =>
    readText(`ios/Arrivage/Supporting/${language}.lproj/InfoPlist.strings`),
  );
  for (const text of [infoPlist, ...translations]) {
    assert.deepEqual(text.match(/NS\w+(?=UsageDescription)/g)?.sort(), IOS_PERMISSIONS);
  }
}

async function checkRelease(): Promise<void> {
  await checkBundles(path.join(ROOT_DIRECTORY, 'dist'));
  const directory = mkdtempSync(path.join(tmpdir(), 'arrivage-prebuild-'));
  await checkNativeProjects(directory).finally(() => rmSync(directory, { recursive: true }));
  console.log('The bundles hold no development code, and the native projects are as expected.');
}

void checkRelease();
