/** Checks the output of `npm run build` in both packages, and the resolved native configuration. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_ANDROID_BUNDLE_BYTES = 7_400_000;
const DEV_SOURCE_PATTERN = /^\/?(backend\/)?(dev|test)\/|\.test\.tsx?$/;
const DEV_ROUTE_PATTERN = /dev\/(logins|demo-families|mail)|Controller\('\/?dev/;
const FORBIDDEN_PERMISSION_PATTERN = /location|contacts/i;

interface ManifestElement {
  $: { 'android:name': string; 'tools:node'?: string };
}

interface NativeConfig {
  ios: { infoPlist: Record<string, unknown> };
  android: {
    manifest: { manifest: { 'uses-permission': ManifestElement[] } };
    gradleProperties: { key?: string; value?: string }[];
  };
}

/** Throws when nothing matches, so that a missing build cannot pass a check. */
function listFiles(directory: string, extension: string): string[] {
  const names = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  const filePaths = names
    .filter((name) => name.endsWith(extension))
    .map((name) => path.join(directory, name));
  if (filePaths.length === 0) throw new Error(`${directory} holds no ${extension} file`);
  return filePaths;
}

function getBundleDirectory(platform: string): string {
  return `dist/_expo/static/js/${platform}`;
}

function findDevSources(platform: string): string[] {
  return listFiles(getBundleDirectory(platform), '.map')
    .flatMap((mapPath): string[] => JSON.parse(readFileSync(mapPath, 'utf8')).sources)
    .filter((source) => DEV_SOURCE_PATTERN.test(source))
    .map((source) => `The ${platform} bundle includes ${source}`);
}

function findDevRoutes(): string[] {
  return [...listFiles('dist', '.hbc'), ...listFiles('backend/dist', '.js')]
    .filter((filePath) => DEV_ROUTE_PATTERN.test(readFileSync(filePath, 'latin1')))
    .map((filePath) => `${filePath} names a development route`);
}

function findOversizedBundles(): string[] {
  return listFiles(getBundleDirectory('android'), '.hbc')
    .map((bundlePath) => ({ bundlePath, byteCount: statSync(bundlePath).size }))
    .filter(({ byteCount }) => byteCount > MAX_ANDROID_BUNDLE_BYTES)
    .map(
      ({ bundlePath, byteCount }) =>
        `${bundlePath} has ${byteCount} bytes, above the limit of ${MAX_ANDROID_BUNDLE_BYTES}`,
    );
}

function readNativeConfig(): NativeConfig {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
  return JSON.parse(output)._internal.modResults;
}

function findForbiddenPermissions({ ios, android }: NativeConfig): string[] {
  const androidPermissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  return [...Object.keys(ios.infoPlist), ...androidPermissions]
    .filter((name) => FORBIDDEN_PERMISSION_PATTERN.test(name))
    .map((name) => `The app config requests ${name}`);
}

function findMlKitScanner({ android }: NativeConfig): string[] {
  const isExcluded = android.gradleProperties.some(
    ({ key, value }) => key === 'expo.camera.barcode-scanner-enabled' && value === 'false',
  );
  return isExcluded ? [] : ['The Android build includes the ML Kit barcode scanner'];
}

const nativeConfig = readNativeConfig();
const violations = [
  ...findDevSources('ios'),
  ...findDevSources('android'),
  ...findDevRoutes(),
  ...findOversizedBundles(),
  ...findForbiddenPermissions(nativeConfig),
  ...findMlKitScanner(nativeConfig),
];

console.log(violations.length > 0 ? violations.join('\n') : 'The release checks passed.');
process.exitCode = violations.length > 0 ? 1 : 0;
