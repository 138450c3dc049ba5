import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '../package.json';

const introspection = execSync('npm run -s expo -- config --type introspect --json').toString();
const { android, ios } = JSON.parse(introspection)._internal.modResults;
const { manifest } = android.manifest;

/** Android's build merges these into the app's own manifest. */
const libraryPermissions = Object.keys(dependencies)
  .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
  .filter((path) => existsSync(path))
  .flatMap((path) => readFileSync(path, 'utf8').match(/android\.permission\.\w+/g) ?? []);

test('Android asks only for the network, haptics and the gallery', () => {
  const declared = manifest['uses-permission'].map(({ $ }) => $);
  const asked = new Set([...libraryPermissions, ...declared.map(($) => $['android:name'])]);
  for (const $ of declared) if ($['tools:node'] === 'remove') asked.delete($['android:name']);
  expect([...asked].map((name) => name.split('.').pop()).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS asks only for the gallery', () => {
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test('both are right-to-left from the first launch', () => {
  const forced = android.strings.resources.string.find(({ $ }) => $.name.endsWith('forcesRTL'));
  expect([forced._, ios.infoPlist.ExpoLocalization_forcesRTL]).toEqual(['true', true]);
});

test('poems have room, and stay out of cloud backups', () => {
  const cap = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  expect(Number(cap.value)).toBeGreaterThan(100);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});
