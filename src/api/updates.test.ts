import { FakeUpdatesServer } from '@dev/testing/FakeUpdatesServer';

import { subscribeToUpdates } from './updates';

let server, onUpdate, unsubscribe;

function measureReconnectDelayMs() {
  const startTime = Date.now();
  server.dropConnections();
  jest.runAllTimers();
  return Date.now() - startTime;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  server = new FakeUpdatesServer();
  onUpdate = jest.fn();
  unsubscribe = subscribeToUpdates(server.openSocket, onUpdate);
});

afterEach(() => jest.restoreAllMocks());

it.each(['{"topic":"unknown"}', '{"topic":', 'null', 7])('ignores the message %j', (message) => {
  server.sendMessage(message);

  expect(onUpdate).not.toHaveBeenCalled();
});

it('doubles the reconnect delay up to 60 s', () => {
  const delaysMs = Array.from({ length: 7 }, measureReconnectDelayMs);

  expect(delaysMs).toEqual([2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
});

it('resets the delay after a message', () => {
  measureReconnectDelayMs();

  server.sendMessage('{"topic":"radar"}');

  expect(measureReconnectDelayMs()).toBe(2000);
});

it('cancels a pending reconnect when unsubscribed', () => {
  server.dropConnections();

  unsubscribe();
  jest.runAllTimers();

  expect(server.connectionCount).toBe(1);
});
