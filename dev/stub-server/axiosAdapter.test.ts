import { create } from 'axios';

import { createStubAdapter } from './axiosAdapter';
import { createStubState } from './state';

function createClient(faults = []) {
  const adapter = createStubAdapter({ ...createStubState(), faults });
  return create({ baseURL: 'http://api.test', adapter });
}

afterEach(() => jest.useRealTimers());

it('passes query parameters and parses the body', async () => {
  const params = { type: 'course', id: 'c00468', model: 'short' };

  const { data } = await createClient().get('/forecast', { params });

  expect(data.targetId).toBe('c00468');
});

it('reports a dropped connection as a network error', async () => {
  const client = createClient([{ pathPrefix: '/', kind: 'dropped_connection' }]);

  await expect(client.get('/radar/frames')).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

it('holds a response for delayMs', async () => {
  jest.useFakeTimers();
  const onResponse = jest.fn();
  const client = createClient([{ pathPrefix: '/', kind: 'delay', delayMs: 5000 }]);
  client.get('/radar/frames').then(onResponse);

  await jest.advanceTimersByTimeAsync(4999);
  expect(onResponse).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResponse).toHaveBeenCalled();
});
