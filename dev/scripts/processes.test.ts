import { readPorts } from './ports';
import { listProcesses } from './processes';

function listProcessesByName(environment = {}) {
  const processes = listProcesses(environment, readPorts(environment), '192.168.1.20');
  return Object.fromEntries(processes.map((specification) => [specification.name, specification]));
}

it('points the phone at the network address and the preview at localhost', () => {
  const { phone, preview } = listProcessesByName();

  expect(phone.env.EXPO_PUBLIC_API_URL).toBe('http://192.168.1.20:8000');
  expect(preview.env.EXPO_PUBLIC_API_URL).toBe('http://localhost:8000');
});

it("follows overridden ports in the server's settings", () => {
  const { api } = listProcessesByName({ STUB_PORT: '9090', PREVIEW_PORT: '9082' });

  expect(api.env).toMatchObject({
    JMA_SOURCE_URL: 'http://127.0.0.1:9090/jma',
    PREVIEW_ORIGIN: 'http://localhost:9082',
  });
});

it('runs scheduled jobs only with REDIS_URL', () => {
  expect(listProcessesByName()).not.toHaveProperty('worker');
  expect(listProcessesByName({ REDIS_URL: 'redis://127.0.0.1' })).toHaveProperty('worker');
});

it.each([
  [undefined, undefined, 'true'],
  ['https://forecast.example.com', '', 'true'],
  ['https://forecast.example.com', 'http://localhost:8090/jma', 'true'],
  ['https://forecast.example.com', 'https://jma.example.com', 'false'],
])('with sources %s and %s sets the sample data mark to %s', (forecastUrl, jmaUrl, expected) => {
  const { phone } = listProcessesByName({
    FORECAST_SOURCE_URL: forecastUrl,
    JMA_SOURCE_URL: jmaUrl,
  });

  expect(phone.env.EXPO_PUBLIC_USES_SAMPLE_DATA).toBe(expected);
});
