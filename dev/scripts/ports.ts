import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { StartupError } from './StartupError';

const DEFAULT_PORTS = { API_PORT: 8000, PHONE_PORT: 8081, PREVIEW_PORT: 8082, STUB_PORT: 8090 };
const MAX_PORT = 65535;
const POLL_INTERVAL_MS = 250;

/** Keyed by the environment variable that overrides each port. */
export type Ports = typeof DEFAULT_PORTS;

export function readPorts(environment: Record<string, string | undefined>): Ports {
  const ports = { ...DEFAULT_PORTS };
  for (const name of Object.keys(ports) as (keyof Ports)[]) {
    const port = Number(environment[name] || ports[name]);
    if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
      throw new StartupError(`${name} must be from 1 to ${MAX_PORT}, got ${environment[name]}`);
    }
    ports[name] = port;
  }
  return ports;
}

export async function assertPortsFree(ports: Partial<Ports>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (await isListening(port)) {
      throw new StartupError(`Port ${port} is in use. Stop its process or set ${name}.`);
    }
  }
}

export async function waitForPort(port: number): Promise<void> {
  // An unreferenced timer lets the script exit when the awaited process fails to start.
  while (!(await isListening(port))) await setTimeout(POLL_INTERVAL_MS, null, { ref: false });
}

async function isListening(port: number): Promise<boolean> {
  const socket = connect({ port, host: 'localhost', autoSelectFamily: true });
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
