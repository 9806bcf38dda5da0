import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { widgetNames } from '@/constants/widgets';

const scratch = mkdtempSync(path.join(tmpdir(), 'dayward-release-'));
afterAll(() => rmSync(scratch, { recursive: true }));

const expo = path.resolve('node_modules/.bin/expo');
const env = {
  ...process.env,
  NODE_ENV: 'production',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  METADATA_SERVER_DETECTION: 'none',
  CI: '1',
};
const run = async (cwd, command, ...args) =>
  (await promisify(execFile)(command, args, { cwd, env })).stdout;
const read = (...parts) => readFileSync(path.join(...parts), 'utf8');
const filesIn = (folder, ending) =>
  readdirSync(folder, { recursive: true }).filter((file) => file.endsWith(ending));
const fromDevelopment = (source) =>
  /^(\.\.\/|\/)*(dev|test)\//.test(source) || source.includes('@notifee');

describe('the phone bundles', () => {
  const folder = path.join(scratch, 'bundles');
  beforeAll(() =>
    run(
      '.',
      expo,
      'export',
      '-p',
      'ios',
      '-p',
      'android',
      '--source-maps',
      '--output-dir',
      folder,
      ...(process.arch === 'x64' ? [] : ['--no-bytecode']),
    ),
  );

  test.each(['ios', 'android'])(
    'for %s hold the device adapters and nothing from dev/',
    (platform) => {
      const { sources } = JSON.parse(
        read(
          folder,
          filesIn(folder, '.map').find((file) => file.includes(platform)),
        ),
      );
      expect(sources).toContain('/lib/device/secure-storage.ts');
      expect(
        sources.filter((source) => fromDevelopment(source) || source.startsWith('/backend/')),
      ).toEqual([]);
    },
  );
});

describe('the native projects', () => {
  const project = path.join(scratch, 'native');
  beforeAll(async () => {
    // A copy, because prebuild also rewrites package.json.
    for (const part of [
      'package.json',
      'tsconfig.json',
      'app.config.ts',
      'assets',
      'constants',
      'locales',
    ]) {
      cpSync(part, path.join(project, part), { recursive: true });
    }
    symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'));
    await run(project, expo, 'prebuild', '--no-install');
  });

  test('have four widgets each', () => {
    const providers = read(project, 'android/app/src/main/AndroidManifest.xml').matchAll(
      /<receiver android:name="\.widget\.(\w+)"/g,
    );
    expect(Array.from(providers, ([, name]) => name)).toEqual(widgetNames);
    expect(filesIn(path.join(project, 'ios/ExpoWidgetsTarget'), '.swift').sort()).toEqual(
      [...widgetNames, 'index'].map((name) => `${name}.swift`).sort(),
    );
  });

  test('play audio in the background, and keep the copy large enough and out of backups', () => {
    const manifest = read(project, 'android/app/src/main/AndroidManifest.xml');
    expect(manifest).toContain('FOREGROUND_SERVICE_MEDIA_PLAYBACK');
    expect(manifest).toContain('android:allowBackup="false"');
    expect(read(project, 'android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
    expect(read(project, 'ios/Dayward/Info.plist')).toMatch(
      /UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*\s*<string>audio/,
    );
  });

  test("translate the system's permission texts and the widgets' names", () => {
    expect(read(project, 'ios/Dayward/Info.plist')).toContain('Dayward uses the microphone');
    expect(read(project, 'ios/Dayward/Supporting/de.lproj/InfoPlist.strings')).toContain(
      'Dayward verwendet das Mikrofon',
    );
    expect(read(project, 'android/app/src/main/res/values/strings.xml')).toContain(
      '>Morning Brief<',
    );
    expect(read(project, 'android/app/src/main/res/values-b+fr/strings.xml')).toContain(
      'Brief du matin',
    );
  });
});

describe('the backend', () => {
  beforeAll(() => run('.', 'npm', 'run', 'build:backend'));

  test('holds nothing from dev/', () => {
    const { sources } = JSON.parse(read('backend/dist/index.js.map'));
    expect(sources).toContain('../../domain/app-error.ts');
    expect(sources.filter(fromDevelopment)).toEqual([]);
  });

  test('installs and loads on its own, outside the checkout', async () => {
    const folder = path.join(scratch, 'functions');
    for (const part of ['package.json', 'dist'])
      cpSync(path.join('backend', part), path.join(folder, part), { recursive: true });
    await run(folder, 'npm', 'install', '--no-audit', '--no-fund');
    const loadedLater = Array.from(
      read(folder, 'dist/index.js').matchAll(/\bimport\("[^"]+"\)/g),
      String,
    );
    const script = `Promise.all([${loadedLater}]).then(() => console.log(Object.keys(require('.')).sort().join()))`;
    expect((await run(folder, process.execPath, '-e', script)).trim()).toBe(
      'api,leaseJobs,profileChanged,runJobs',
    );
  });
});
