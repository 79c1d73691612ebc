// The Expo command line, kept from contacting Expo's services. `--stand-ins` builds with the test stand-ins.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const args = process.argv.slice(2);
const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  STAND_INS: args.includes('--stand-ins') ? '1' : '',
  ...(process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' }),
};
const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const { status } = spawnSync(process.execPath, [cli, ...args.filter((arg) => arg !== '--stand-ins')], {
  env,
  stdio: 'inherit',
});
process.exit(status ?? 1);
