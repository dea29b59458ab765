// Runs Expo's command line with no calls to its servers, on any shell.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const args = process.argv.slice(2);
const standIn = args[0] === '--stand-in' ? { STAND_IN: '1' } : undefined;
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...standIn };
const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const { status } = spawnSync(process.execPath, [cli, ...args.slice(standIn ? 1 : 0)], {
  env,
  stdio: 'inherit',
});
process.exit(status ?? 1);
