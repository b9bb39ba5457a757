import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import * as v from 'valibot';

// Generates both native projects in a temporary copy, which needs no SDK, and checks their settings.
const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const PREBUILD_INPUTS = ['app', 'app.config.ts', 'assets', 'modules', 'package.json', 'plugins'];
const MAP_LIBRARIES = { ios: 'react-native-maps', android: '@maplibre/maplibre-react-native' };

const linkedLibrariesSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ dependencies: v.record(v.string(), v.unknown()) }),
);

const copyDirectory = mkdtempSync(path.join(tmpdir(), 'ptarmigan-prebuild-'));

function runTool(name: string, ...commandLine: string[]): string {
  return execFileSync(path.join(PROJECT_DIRECTORY, 'node_modules/.bin', name), commandLine, {
    cwd: copyDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function readGeneratedFile(relativePath: string): string {
  return readFileSync(path.join(copyDirectory, relativePath), 'utf8');
}

function listMatches(text: string, pattern: RegExp): string[] {
  return [...(text.match(pattern) ?? [])].sort();
}

function checkIosProject(): void {
  const infoPlist = readGeneratedFile('ios/Ptarmigan/Info.plist');
  assert.match(infoPlist, /<key>UIApplicationSceneManifest<\/key>/);
  assert.match(infoPlist, /<key>CFBundleURLSchemes<\/key>\s*<array>\s*<string>ptarmigan</);
  assert.deepEqual(listMatches(infoPlist, /\w+UsageDescription/g), [
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
  assert.doesNotMatch(readGeneratedFile('ios/Podfile'), /maplibre|MLRN/i);
  const linkedModules = runTool(
    'expo-modules-autolinking',
    'resolve',
    '--platform=apple',
    '--json',
  );
  assert.match(linkedModules, /"BackupExclusionSubscriber"/);
}

function checkAndroidProject(): void {
  const manifest = readGeneratedFile('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  assert.match(manifest, /<data android:scheme="ptarmigan"/);
  assert.doesNotMatch(manifest, /com\.google\.android\.geo/);
  // A blocked permission is listed too, with tools:node="remove".
  assert.deepEqual(listMatches(manifest, /(?<="android\.permission\.)\w+(?="(?![^>]*"remove"))/g), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
  ]);

  const rules = readGeneratedFile('android/app/src/main/res/xml/data_extraction_rules.xml');
  for (const section of ['cloud-backup', 'device-transfer']) {
    for (const domain of ['database', 'file']) {
      assert.match(
        rules,
        new RegExp(`<${section}>.*<exclude domain="${domain}".*</${section}>`, 's'),
      );
    }
  }
}

function checkMapLibrary(platform: keyof typeof MAP_LIBRARIES): void {
  const commandLine = ['react-native-config', `--platform=${platform}`, '--json'];
  const output = runTool('expo-modules-autolinking', ...commandLine);
  const { dependencies } = v.parse(linkedLibrariesSchema, output);
  const linkedMapLibraries = Object.values(MAP_LIBRARIES).filter((name) => name in dependencies);
  assert.deepEqual(linkedMapLibraries, [MAP_LIBRARIES[platform]]);
}

try {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(copyDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(copyDirectory, 'node_modules'),
  );
  runTool('expo', 'prebuild', '--no-install');

  checkIosProject();
  checkAndroidProject();
  checkMapLibrary('ios');
  checkMapLibrary('android');
  console.log('The generated iOS and Android projects have the expected settings.');
} finally {
  rmSync(copyDirectory, { recursive: true });
}
