import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { text } from 'node:stream/consumers';

import { createStubServer } from './server';
import { createStubState } from './state';

const VERSION_PATH = '/api/catalogue/version';

let server;

beforeEach(async () => {
  server = createStubServer(createStubState()).listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(() => server.close());

async function request(path, method = 'GET', json = undefined) {
  const { port } = server.address();
  const outgoing = sendHttpRequest({ host: '127.0.0.1', port, path, method, agent: false });
  const [response] = await once(outgoing.end(JSON.stringify(json)), 'response');
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
}

function setFault(fault) {
  return request('/control', 'POST', { faults: [{ pathPrefix: '/api/catalogue', ...fault }] });
}

it('answers 429 with Retry-After', async () => {
  await setFault({ kind: 'rate_limit', retryAfterSeconds: 90 });

  expect(await request(VERSION_PATH)).toMatchObject({
    status: 429,
    headers: { 'retry-after': '90' },
  });
});

it('fails only the paths under the prefix', async () => {
  await setFault({ kind: 'server_error' });

  expect((await request(VERSION_PATH)).status).toBe(500);
  expect((await request('/api/radar/frames')).status).toBe(200);
});

it('truncates a body under status 200', async () => {
  await setFault({ kind: 'truncated_body' });

  const { status, body } = await request(VERSION_PATH);

  expect(status).toBe(200);
  expect(() => JSON.parse(body)).toThrow(SyntaxError);
});

it('drops the connection', async () => {
  await setFault({ kind: 'dropped_connection' });

  await expect(request(VERSION_PATH)).rejects.toThrow('socket hang up');
});

it('counts requests by path', async () => {
  await request(VERSION_PATH);
  await request(`${VERSION_PATH}?ignored=1`);

  expect(JSON.parse((await request('/control')).body).requestCounts).toEqual({ [VERSION_PATH]: 2 });
});

it('clears faults on reset', async () => {
  await setFault({ kind: 'server_error' });
  await request('/control', 'DELETE');

  expect((await request(VERSION_PATH)).status).toBe(200);
});

it('rejects an unknown scenario', async () => {
  const { status, body } = await request('/control', 'POST', { scenario: 'monsoon' });

  expect(status).toBe(400);
  expect(body).toContain('scenario');
});
