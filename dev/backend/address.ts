import firebaseConfig from '@/firebase.json';

/** Firebase never reaches a live service for a project id that starts with `demo-`. */
export const EMULATOR_PROJECT_ID = 'demo-beatspan';
export const LOOPBACK_HOST = '127.0.0.1';

export const DEFAULT_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
  withingsMock: 5055,
};

export type BackendPorts = typeof DEFAULT_PORTS;

export interface BackendAddress {
  host: string;
  ports: BackendPorts;
}

export function getCallbackUrl({ host, ports }: BackendAddress): string {
  return `http://${host}:${ports.functions}/${EMULATOR_PROJECT_ID}/us-central1/withingsCallback`;
}
