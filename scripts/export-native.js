// Builds the Android and iOS bundles, which catches imports that only the web accepts.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportApp } from './build-web.js';

const folder = mkdtempSync(join(tmpdir(), 'flower-farm-native-'));
// Hermes ships no compiler for Linux on Arm.
const bytecode = process.arch.startsWith('arm') ? ['--no-bytecode'] : [];
try {
  exportApp('--platform', 'android', '--platform', 'ios', '--output-dir', folder, ...bytecode);
} finally {
  rmSync(folder, { recursive: true, force: true });
}
