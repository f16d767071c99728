import { spawnSync } from 'node:child_process';

type Settings = Record<string, string>;

/** Keeps Expo's tools from calling Expo's servers, announcing on the network or downloading a debugger. */
export const EXPO_OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs a shell command on this terminal, and says whether it succeeded. */
export function succeeds(command: string, settings: Settings = {}): boolean {
  const env = { ...EXPO_OFFLINE, ...process.env, ...settings };
  return spawnSync(command, { shell: true, stdio: 'inherit', env }).status === 0;
}

/** Runs a shell command on this terminal, and ends this process if it fails. */
export function run(command: string, settings: Settings = {}): void {
  if (succeeds(command, settings)) return;
  console.error(`Failed: ${command}`);
  process.exit(1);
}
