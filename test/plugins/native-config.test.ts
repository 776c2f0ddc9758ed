import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { OFFLINE_ENVIRONMENT } from '@/dev/server/expo-cli';

const PREBUILD_TIMEOUT_MS = 300_000;
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'morrowmark-'));

function readNativeFile(filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function readManifest(): string {
  return readNativeFile('android/app/src/main/AndroidManifest.xml');
}

function readMainActivity(): string {
  return readNativeFile('android/app/src/main/java/app/morrowmark/MainActivity.kt');
}

// Prebuild only writes text, so it needs no native SDK.
beforeAll(() => {
  for (const entry of ['app.json', 'package.json', 'plugins', 'assets/images']) {
    cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: 'pipe',
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  it('receives shared text', () => {
    expect(readManifest()).toMatch(/action\.SEND"\/>\s*<data android:mimeType="text\/plain"/);
  });

  it('is left out of cloud backup', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  it('declares only the permissions that the app uses', () => {
    const permissions = readManifest().matchAll(/<uses-permission android:name="([^"]+)"\/>/g);

    expect([...permissions].map(([, name]) => name)).toEqual([
      'android.permission.INTERNET',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  it('keeps a share that arrives while React is starting', () => {
    expect(readMainActivity()).toMatch(
      /fun onNewIntent[^}]+ExpoShareIntentSingleton\.intent = intent/,
    );
  });

  it('drops a replayed share before the activity is created', () => {
    expect(readMainActivity()).toMatch(/isRestored &&[^}]+ACTION_MAIN\)\s+}\s+super\.onCreate/);
  });
});

describe('iOS', () => {
  it.each(['Text', 'WebURLWithMaxCount', 'WebPageWithMaxCount'])(
    'has a share extension that supports %s',
    (rule) => {
      expect(readNativeFile('ios/SavetoMorrowmark/ShareExtension-Info.plist')).toContain(
        `NSExtensionActivationSupports${rule}`,
      );
    },
  );

  it('has the app group as its only entitlement', () => {
    const entitlements = readNativeFile('ios/Morrowmark/Morrowmark.entitlements');

    expect(entitlements.match(/(?<=<key>)[^<]+/g)).toEqual([
      'com.apple.security.application-groups',
    ]);
  });

  // The development client's local network entry is removed from release builds.
  it('asks for no protected resource', () => {
    const usageKeys = readNativeFile('ios/Morrowmark/Info.plist').match(/NS\w+UsageDescription/g);

    expect(usageKeys).toEqual(['NSLocalNetworkUsageDescription']);
  });
});
