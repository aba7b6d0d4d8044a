import { spawnSync } from 'node:child_process';

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a shell command with its output on stderr, and throws if it fails. */
export function run(command: string, env: Record<string, string> = {}, cwd = '.'): void {
  const { status } = spawnSync(command, {
    cwd,
    shell: true,
    stdio: ['ignore', 2, 2],
    env: { ...process.env, ...EXPO_ENV, ...env },
  });
  if (status !== 0) throw new Error(`Failed: ${command}`);
}

/** Runs a command's body, and ends with its error's message instead of a stack. */
export function main(body: () => Promise<void> | void): void {
  Promise.resolve()
    .then(body)
    .catch((error: Error) => {
      console.error(error.message);
      process.exit(1);
    });
}
