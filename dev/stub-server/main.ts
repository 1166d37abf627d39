import { createStubServer } from './server';
import { createStubState } from './state';

const port = Number(process.env.STUB_PORT ?? 8090);

createStubServer(createStubState()).listen(port, '127.0.0.1', () => {
  console.log(`The stand-in listens on http://127.0.0.1:${port}`);
});
