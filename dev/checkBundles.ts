import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

// Exports the production entry for both platforms, and checks what the bundles hold.

const MAX_IOS_BYTECODE_BYTES = 7_000_000;
const MOBILE_DIRECTORY = path.join(__dirname, '../mobile');
const DEV_SOURCE_PATTERN = /^\/?dev\/|\.test\.tsx?$|node_modules\/(sql\.js|better-sqlite3)\//;

// React Native ships no Hermes compiler for Linux on Arm.
const hasBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

function findBundlePath(platform: string): string {
  const directory = path.join(MOBILE_DIRECTORY, 'dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => !name.endsWith('.map'));
  if (!fileName) throw new Error(`The export wrote no bundle to ${directory}`);
  return path.join(directory, fileName);
}

function checkBundle(platform: 'ios' | 'android'): void {
  const bundlePath = findBundlePath(platform);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes('/mobile/index.tsx')) {
    throw new Error(`The ${platform} source map does not list /mobile/index.tsx`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle holds development code: ${devSources.join(', ')}`);
  }

  const { size } = statSync(bundlePath);
  const format = hasBytecode ? 'bytecode' : 'JavaScript (bytecode size not checked)';
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of ${format}, ${sources.length} modules`);
  if (platform === 'ios' && hasBytecode && size > MAX_IOS_BYTECODE_BYTES) {
    throw new Error(`iOS bytecode must be at most ${MAX_IOS_BYTECODE_BYTES} bytes, found ${size}`);
  }
}

execSync(`npx expo export -p ios -p android --source-maps ${hasBytecode ? '' : '--no-bytecode'}`, {
  cwd: MOBILE_DIRECTORY,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
});
checkBundle('ios');
checkBundle('android');
