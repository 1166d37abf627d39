import { once } from 'node:events';
import { createServer } from 'node:net';

import { assertPortsFree, readPorts } from './ports';

it('names a port variable that is not a number', () => {
  expect(() => readPorts({ API_PORT: 'http' })).toThrow(
    'API_PORT must be from 1 to 65535, got http',
  );
});

it('names a busy port and its variable', async () => {
  const server = createServer().listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const { port } = server.address();

  await expect(assertPortsFree({ API_PORT: port })).rejects.toThrow(
    `Port ${port} is in use. Stop its process or set API_PORT.`,
  );
  server.close();
});
