import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY, runExpo } from './runExpo';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/phone');
const MAX_BYTECODE_BYTES = 6_500_000;
/** The Hermes compiler has no build for Linux on Arm. */
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function getBundlePath(platform: string): string {
  const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
    path.join(OUTPUT_DIRECTORY, 'metadata.json'),
  );
  return path.join(OUTPUT_DIRECTORY, `${fileMetadata[platform]?.bundle}`);
}

function getModulePaths(platform: string): string[] {
  return readJson<{ sources: string[] }>(`${getBundlePath(platform)}.map`).sources;
}

beforeAll(() => {
  const options = ['--source-maps', ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode'])];
  runExpo(['export', '--output-dir', OUTPUT_DIRECTORY, ...options], ROOT_DIRECTORY, {
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
  });
});

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  it('contains the phone adapters', () => {
    expect(getModulePaths(platform)).toContain('/src/adapters/secureTokenStore.ts');
  });

  it('contains no development or test module', () => {
    const pattern = /^\/(dev|e2e|src\/testing)\/|^\/src\/.*\.test\.tsx?$/;

    expect(getModulePaths(platform).filter((name) => pattern.test(name))).toEqual([]);
  });

  it('contains no package of the browser preview', () => {
    const pattern = /\/node_modules\/(react-native-web|world-atlas|d3-geo)\//;

    expect(getModulePaths(platform).filter((name) => pattern.test(name))).toEqual([]);
  });

  it('contains the compiled styles', () => {
    // Only the style sheet refers to the variable by its full name; the theme composes it.
    expect(readFileSync(getBundlePath(platform)).includes('--color-background')).toBe(true);
  });

  if (CAN_COMPILE_BYTECODE) {
    it('has at most 6.5 MB of bytecode', () => {
      expect(statSync(getBundlePath(platform)).size).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
    });
  }
});
