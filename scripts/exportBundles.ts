import { execSync } from 'node:child_process';
import { HAS_HERMES_COMPILER } from './hermes';

const bytecodeOption: string = HAS_HERMES_COMPILER ? '' : '--no-bytecode';

execSync(`expo export --platform ios --platform android --source-maps ${bytecodeOption}`, {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
