import { setAppState, setNetworkConnected } from '@dev/testing/device';
import { FakeUpdatesServer } from '@dev/testing/FakeUpdatesServer';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { act } from '@testing-library/react-native';

async function startApp(path?: string) {
  const server = new FakeUpdatesServer();
  const { stub } = await renderApp({ path, services: { openUpdatesSocket: server.openSocket } });
  await advanceTime(1000);
  return { server, stub };
}

it.each([
  ['observations', 'observations', '/observations', 2],
  ['radar', 'radar', '/radar/frames', 2],
  ['radar', 'radar', '/radar/intensity-series', 2],
  ['catalogue', 'radar', '/catalogue/version', 2],
  ['radar', 'observations', '/observations', 1],
])('after topic %s on tab %s, %s has %d requests', async (topic, tab, path, expectedCount) => {
  const { server, stub } = await startApp(`course/c00468?tab=${tab}`);

  await act(() => server.sendMessage(JSON.stringify({ topic })));
  await advanceTime(0);

  expect(stub.requestCounts[path]).toBe(expectedCount);
});

it('keeps the socket open only in the foreground', async () => {
  const { server } = await startApp();

  await setAppState('background');
  expect(server.openSockets.size).toBe(0);

  await setAppState('active');
  expect(server.openSockets.size).toBe(1);
});

it('opens no socket while offline', async () => {
  const { server } = await startApp();

  await setNetworkConnected(false);
  await advanceTime(120_000);

  expect(server.openSockets.size).toBe(0);
});

it.each([
  ['observations', '/observations'],
  ['radar', '/radar/frames'],
])('refreshes the %s tab within 5 minutes without an announcement', async (tab, path) => {
  const { stub } = await startApp(`course/c00468?tab=${tab}`);

  await advanceTime(300_000);

  expect(stub.requestCounts[path]).toBeGreaterThan(1);
});
