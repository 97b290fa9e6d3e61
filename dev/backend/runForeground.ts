import { spawn } from 'node:child_process';
import { once } from 'node:events';

const FORWARDED_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

/** Runs a package's Node script on this terminal, and returns its exit code. */
export async function runForeground(
  scriptId: string,
  scriptArguments: string[],
  environment: Record<string, string>,
): Promise<number> {
  const child = spawn(process.execPath, [require.resolve(scriptId), ...scriptArguments], {
    stdio: 'inherit',
    env: { ...process.env, ...environment },
  });
  const forwardSignal = (signal: NodeJS.Signals): boolean => child.kill(signal);
  for (const signal of FORWARDED_SIGNALS) process.on(signal, forwardSignal);
  const [exitCode] = await once(child, 'exit');
  for (const signal of FORWARDED_SIGNALS) process.off(signal, forwardSignal);
  return exitCode ?? 1;
}
