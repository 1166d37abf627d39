import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import {
  getCurrentPositionAsync,
  type LocationObject,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';

import { useCatalogueStore } from '@/stores/catalogue';

import catalogue from '../../../assets/catalogue.json';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const COURSE_POSITION = '35.900650,139.406360';
const USER_LOCATION = { coords: { latitude: 35.681236, longitude: 139.767125 } } as LocationObject;
const UNKNOWN_ENTRANCE_NOTICE = 'Entrance unknown: routing to the middle of the course';

function setPermission(granted: boolean) {
  jest
    .mocked(requestForegroundPermissionsAsync)
    .mockResolvedValue({ granted } as LocationPermissionResponse);
}

async function pressRoute(waitMs: number) {
  await fireEvent.press(screen.getByRole('button', { name: 'Route' }));
  await advanceTime(waitMs);
}

function getOpenedRoute() {
  const { host, searchParams } = new URL(jest.mocked(openURL).mock.lastCall?.[0] ?? '');
  const [originName, destinationName] =
    Platform.OS === 'ios' ? ['saddr', 'daddr'] : ['origin', 'destination'];
  return {
    host,
    origin: searchParams.get(originName),
    destination: searchParams.get(destinationName),
  };
}

beforeEach(async () => {
  setPermission(true);
  jest.mocked(getCurrentPositionAsync).mockResolvedValue(USER_LOCATION);
  jest.mocked(openURL).mockResolvedValue(true);
  useCatalogueStore.setState(useCatalogueStore.getInitialState());
  await renderApp({ path: 'course/c00468' });
});

it('asks for no permission before it is tapped', () => {
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('opens the platform’s map app from the user’s position to the course', async () => {
  await pressRoute(2000);

  expect(getOpenedRoute()).toEqual({
    host: Platform.OS === 'ios' ? 'maps.apple.com' : 'www.google.com',
    origin: '35.681236,139.767125',
    destination: COURSE_POSITION,
  });
});

it('opens the destination alone when permission is denied (acceptance check 10)', async () => {
  setPermission(false);

  await pressRoute(2000);

  expect(getOpenedRoute()).toMatchObject({ origin: null, destination: COURSE_POSITION });
});

it('opens the destination alone when location services are off', async () => {
  jest
    .mocked(getCurrentPositionAsync)
    .mockRejectedValue(new Error('Location services are disabled'));

  await pressRoute(2000);

  expect(getOpenedRoute()).toMatchObject({ origin: null, destination: COURSE_POSITION });
});

it('opens the destination alone after 5 s without a position', async () => {
  jest.mocked(getCurrentPositionAsync).mockReturnValue(new Promise(() => {}));

  await pressRoute(4999);
  expect(openURL).not.toHaveBeenCalled();
  await advanceTime(1);

  expect(getOpenedRoute()).toMatchObject({ origin: null, destination: COURSE_POSITION });
});

it('says that the entrance is unknown before the map app opens', async () => {
  await pressRoute(1000);

  expect(screen.getByText(UNKNOWN_ENTRANCE_NOTICE)).toBeOnTheScreen();
  expect(openURL).not.toHaveBeenCalled();
});

it('routes to a known entrance at once', async () => {
  const courses = catalogue.courses.map((course) => ({
    ...course,
    entranceLat: 35.9,
    entranceLon: 139.4,
  }));
  await act(() => useCatalogueStore.setState({ catalogue: { ...catalogue, courses } }));

  await pressRoute(0);

  expect(getOpenedRoute().destination).toBe('35.900000,139.400000');
  expect(screen.queryByText(UNKNOWN_ENTRANCE_NOTICE)).toBeNull();
});

it('opens one route for a double tap', async () => {
  await pressRoute(100);
  await pressRoute(3000);

  expect(openURL).toHaveBeenCalledTimes(1);
});

it('opens nothing after the user has left the course', async () => {
  await pressRoute(100);

  await fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await advanceTime(3000);

  expect(openURL).not.toHaveBeenCalled();
});

it('reports a map app that does not open', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('No activity found'));

  await pressRoute(2000);

  expect(screen.getByText('Couldn’t open the map app.')).toBeOnTheScreen();
});
