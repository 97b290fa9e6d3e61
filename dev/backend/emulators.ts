import { spawn } from 'node:child_process';
import { closeSync, existsSync, openSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { EMULATOR_PROJECT_ID } from './address';

const READY_FILE_NAME = 'ready';
const READY_POLL_INTERVAL_MS = 200;

// The CLI runs this script once the emulators are up, and shuts them down when it exits. The script
// exits when its stdin closes, so the emulators stop even if this process is killed.
const KEEP_ALIVE_SCRIPT = `echo ready > ${READY_FILE_NAME} && node -e \\"process.stdin.resume()\\"`;

const COMMAND = `firebase emulators:exec --non-interactive --project ${EMULATOR_PROJECT_ID} --only auth,firestore,functions "${KEEP_ALIVE_SCRIPT}"`;

const ENVIRONMENT = {
  // Google's client libraries otherwise look for a cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  // In seconds. The default of 10 is too short while Metro or Jest starts.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
};

export interface Emulators {
  /** Rejects when the Firebase CLI exits first. */
  waitUntilReady(): Promise<void>;
  stop(): Promise<void>;
}

export function startEmulators(projectDirectory: string, logFile: string): Emulators {
  const logDescriptor = openSync(logFile, 'w');
  const cli = spawn(COMMAND, {
    shell: true,
    cwd: projectDirectory,
    env: { ...process.env, ...ENVIRONMENT },
    stdio: ['pipe', logDescriptor, logDescriptor],
    // In its own process group, a second Ctrl-C cannot interrupt the shutdown.
    detached: true,
  });
  closeSync(logDescriptor);
  const exited = new Promise((resolve) => cli.once('exit', resolve));

  return {
    async waitUntilReady() {
      while (!existsSync(path.join(projectDirectory, READY_FILE_NAME))) {
        const exitStatus = cli.exitCode ?? cli.signalCode;
        if (exitStatus !== null) throw new Error(`firebase exited with status ${exitStatus}`);
        await sleep(READY_POLL_INTERVAL_MS);
      }
    },
    async stop() {
      cli.stdin?.destroy();
      await exited;
    },
  };
}
