// Serves the exported preview, with index.html for deep links such as /course/c00468.
import { createServer } from 'node:http';

import sirv from 'sirv';

import { E2E_PORTS } from './addresses';

createServer(sirv('dev/preview/dist', { single: true })).listen(
  E2E_PORTS.PREVIEW_PORT,
  '127.0.0.1',
);
