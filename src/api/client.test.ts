import { createStubAdapter } from '@dev/stub-server/axiosAdapter';
import { createStubState } from '@dev/stub-server/state';
import { AxiosError } from 'axios';
import * as v from 'valibot';

import { createApiClient } from './client';
import { createForecastRequest } from './forecast';

const forecastRequest = createForecastRequest(
  { targetType: 'course', targetId: 'c00468' },
  'short',
);

function createClient(fault) {
  const stub = createStubState();
  stub.faults = [{ pathPrefix: '/forecast', ...fault }];
  return { stub, api: createApiClient('http://api.test', createStubAdapter(stub)) };
}

async function startBackoff(retryAfterSeconds) {
  const { stub, api } = createClient({ kind: 'rate_limit', retryAfterSeconds });
  await api.getJson(forecastRequest).catch(() => {});
  stub.faults = [];
  return { stub, api };
}

beforeEach(() => jest.useFakeTimers());

it.each([
  ['dropped_connection', 'network'],
  ['server_error', 'refused'],
  ['truncated_body', 'invalidResponse'],
  ['rate_limit', 'rateLimited'],
])('reports %s as %s', async (kind, expectedKind) => {
  const { api } = createClient({ kind });

  await expect(api.getJson(forecastRequest)).rejects.toMatchObject({ kind: expectedKind });
});

it("asks the phone's HTTP cache not to store a response", async () => {
  const adapter = jest.fn(createStubAdapter(createStubState()));

  await createApiClient('http://api.test', adapter).getJson(forecastRequest);

  expect(adapter.mock.lastCall[0].headers['Cache-Control']).toBe('no-store');
});

it('reports a timeout like a missing connection', async () => {
  const api = createApiClient('http://api.test', () =>
    Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED)),
  );

  await expect(api.getJson(forecastRequest)).rejects.toMatchObject({ kind: 'network' });
});

it('rejects a probe that is answered with a web page', async () => {
  const page = { status: 200, headers: { 'content-type': 'text/html' }, data: '<html>' };
  const api = createApiClient('http://api.test', async (config) => ({ ...page, config }));

  await expect(api.probeImage('radar', 'http://api.test/tile.png')).rejects.toMatchObject({
    kind: 'invalidResponse',
  });
});

describe('after a 429', () => {
  it.each([
    [undefined, 59_999],
    [5, 59_999],
    [120, 119_999],
  ])('with Retry-After %s, sends no request after %d ms', async (retryAfterSeconds, elapsedMs) => {
    const { stub, api } = await startBackoff(retryAfterSeconds);
    jest.advanceTimersByTime(elapsedMs);

    await api.getJson(forecastRequest).catch(() => {});

    expect(stub.requestCounts['/forecast']).toBe(1);
  });

  it('requests again after 60 s', async () => {
    const { api } = await startBackoff();
    jest.advanceTimersByTime(60_000);

    await expect(api.getJson(forecastRequest)).resolves.toMatchObject({ targetId: 'c00468' });
  });

  it('still requests from other sources', async () => {
    const { api } = await startBackoff();

    const frames = await api.getJson({
      source: 'radar',
      path: '/radar/frames',
      schema: v.array(v.unknown()),
    });

    expect(frames).not.toHaveLength(0);
  });
});
