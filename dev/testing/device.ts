import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, fireEvent } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Dimensions, Linking } from 'react-native';

type HostElement = Parameters<typeof fireEvent>[0];

export async function setNetworkConnected(isConnected: boolean): Promise<void> {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall ?? [];
  await act(() => listener?.({ isConnected } as NetInfoState));
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  await act(() => {
    for (const [type, listener] of subscriptions) if (type === 'change') listener(status);
  });
}

/** Call before rendering. jestSetup.js restores a 390×844 window before each test. */
export function setWindow({ width = 390, height = 844, fontScale = 1 }): void {
  const dimensions = { width, height, fontScale, scale: 3 };
  Dimensions.set({ window: dimensions, screen: dimensions });
}

export async function fireLayout(
  element: HostElement,
  width: number,
  height: number,
): Promise<void> {
  await fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
}

/** Gives a virtualized list a viewport tall enough to render every row. */
export async function renderAllRows(list: HostElement): Promise<void> {
  const viewportHeight = 100_000;
  await fireLayout(list, 390, viewportHeight);
  await fireEvent(list, 'contentSizeChange', 390, viewportHeight);
  // The list renders ten rows at a time, each batch on a timer set by the previous one.
  for (let batchIndex = 0; batchIndex < 20; batchIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(50));
  }
}

/** Delivers the deep link `path` to the running app. */
export async function openDeepLink(path: string): Promise<void> {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall ?? [];
  await act(() => listener?.({ url: `kazeyomi://${path}` }));
}
