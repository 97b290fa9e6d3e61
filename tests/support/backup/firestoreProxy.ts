import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { LOOPBACK_HOST } from '@/dev/backend/address';
import { createCloudServices } from '@/lib/firebase';
import { createDocumentStore } from '@/lib/firebase/documentStore';

import { createTestClients, getEmulatorPorts } from '../emulatorCloud';

const TIMEOUT_MS = 10_000;

export type Fault = 'dropRequest' | 'dropResponse' | 'refuse' | 'stall';

/** Starts an HTTP proxy for the Firestore emulator. `faults` is keyed by RPC, such as `commit`. */
export async function startFirestoreProxy() {
  const ports = getEmulatorPorts();
  const faults = new Map<string, Fault>();

  const server = createServer(async (request, response) => {
    const url = new URL(request.url!, `http://${LOOPBACK_HOST}:${ports.firestore}`);
    const fault = faults.get(url.pathname.split(':').at(-1)!);
    const body = await text(request);
    if (fault === 'stall') return;
    if (fault === 'dropRequest') return response.destroy();
    if (fault === 'refuse') return response.writeHead(403).end('{}');

    const headers = { authorization: request.headers.authorization ?? '' };
    const reply = await fetch(url, { method: 'POST', headers, body });
    if (fault === 'dropResponse') return response.destroy();
    response.writeHead(reply.status).end(await reply.text());
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    faults,
    createCloud() {
      const clients = createTestClients({ ...ports, firestore: port });
      const documents = createDocumentStore(clients.firestore, TIMEOUT_MS);
      return { ...createCloudServices(clients), documents };
    },
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
