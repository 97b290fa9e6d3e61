import { once } from 'node:events';
import { createServer } from 'node:net';

import { type BackendPorts, DEFAULT_PORTS, LOOPBACK_HOST } from './address';

const PORT_OFFSET_STEP = 10_000;

/** Returns a free, shifted set of ports. The default ports stay available to `npm run dev`. */
export async function findFreePorts(offset = PORT_OFFSET_STEP): Promise<BackendPorts> {
  const ports = {
    auth: DEFAULT_PORTS.auth + offset,
    firestore: DEFAULT_PORTS.firestore + offset,
    functions: DEFAULT_PORTS.functions + offset,
    withingsMock: DEFAULT_PORTS.withingsMock + offset,
  };
  const availability = await Promise.all(Object.values(ports).map(isPortFree));
  return availability.every(Boolean) ? ports : findFreePorts(offset + PORT_OFFSET_STEP);
}

async function isPortFree(port: number): Promise<boolean> {
  const server = createServer();
  try {
    await once(server.listen(port, LOOPBACK_HOST), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return false;
    throw error;
  }
  await once(server.close(), 'close');
  return true;
}
