import { createServer, type IncomingMessage, type Server } from 'node:http';
import { text } from 'node:stream/consumers';

import { API_PATH_PREFIX, handleApiRequest } from './api';
import { handleControlRequest } from './control';
import { encodeBody } from './encodeBody';
import { respondWithFaults } from './faults';
import { createTextResponse, type StubResponse } from './messages';
import { handleJmaRequest, JMA_PATH_PREFIX } from './sources/jma';
import { handleOpenMeteoRequest, OPEN_METEO_PATH_PREFIX } from './sources/openMeteo';
import type { StubState } from './state';

const ROLES = [
  { pathPrefix: API_PATH_PREFIX, handleRequest: handleApiRequest },
  { pathPrefix: OPEN_METEO_PATH_PREFIX, handleRequest: handleOpenMeteoRequest },
  { pathPrefix: JMA_PATH_PREFIX, handleRequest: handleJmaRequest },
];

export function createStubServer(state: StubState): Server {
  return createServer(async (incoming, outgoing) => {
    const response = await routeRequest(state, incoming).catch((error: unknown) => {
      console.error(error);
      return createTextResponse('Internal Server Error', 500);
    });
    if (!response) return void outgoing.destroy();

    // A browser preview may use the API role directly, from another port.
    outgoing.writeHead(response.status, {
      ...response.headers,
      'access-control-allow-origin': '*',
    });
    outgoing.end(encodeBody(response));
  });
}

async function routeRequest(
  state: StubState,
  incoming: IncomingMessage,
): Promise<StubResponse | null> {
  const { href: url, pathname } = new URL(`http://${incoming.headers.host}${incoming.url}`);
  const method = incoming.method ?? 'GET';
  const body = await text(incoming);
  if (pathname === '/control') return handleControlRequest(state, method, body);

  const role = ROLES.find(({ pathPrefix }) => pathname.startsWith(`${pathPrefix}/`));
  if (!role) return createTextResponse(`No role serves ${pathname}`, 404);
  return respondWithFaults(state, pathname, () =>
    role.handleRequest({ method, url, body, now: Date.now(), scenario: state.scenario }),
  );
}
