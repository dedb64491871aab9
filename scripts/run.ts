import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

export const ROOT = resolve(__dirname, '..');

const resolveModule = createRequire(__filename).resolve;

export const EXPO = resolveModule('expo/bin/cli');
export const TSX = resolveModule('tsx/cli');
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a program in the project's root, showing its output, and rejects when it fails. */
export async function run(command: string, args: string[], env: Record<string, string> = {}): Promise<void> {
  const child = spawn(command, args, { cwd: ROOT, stdio: 'inherit', env: { ...process.env, ...env } });
  const [code, signal] = await once(child, 'exit');
  if (code !== 0) throw new Error(`${[command, ...args].join(' ')} ended with ${signal ?? `code ${code}`}.`);
}

export function runNode(args: string[], env?: Record<string, string>): Promise<void> {
  return run(process.execPath, args, env);
}

export async function step(title: string, work: () => Promise<void>): Promise<void> {
  console.log(`\n▸ ${title}…`);
  const started = Date.now();
  await work();
  console.log(`✓ ${title} (${Math.round((Date.now() - started) / 1000)} s)`);
}

/** Runs a script's body, and ends on its error's message with no stack trace. */
export function main(body: () => Promise<void>): void {
  body().catch((error: Error) => {
    console.error(`\n✗ ${error.message}`);
    process.exitCode = 1;
  });
}
