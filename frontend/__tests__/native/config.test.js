import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const named = (entries) => entries.map(({ $ }) => $['android:name']);

test('Given app.json, when its plugins have run, then the app asks for little, is not backed up, and has room', () => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type=introspect', '--json'],
    {
      cwd: join(__dirname, '../..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  const { application, 'uses-permission': permissions } = android.manifest.manifest;

  // The camera's permission comes with its library. Up to Android 9, taking a photo needs the storage ones too.
  expect(named(permissions.filter(({ $ }) => $['tools:node'] !== 'remove')).sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  expect(application[0].$['android:allowBackup']).toBe('false');
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});
