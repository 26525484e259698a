import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking, NativeModules } from 'react-native';
import { api } from '@/services/api';
import { launchApp, newWorld, press } from './support/app';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location/build/Location.types'),
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getCurrentPositionAsync: jest.fn(),
}));

const mockMapbox = { setAccessToken: jest.fn(async () => {}), setCamera: jest.fn() };
jest.mock('@rnmapbox/maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  return {
    MapView: 'MapboxMap',
    MarkerView: 'MapboxMarker',
    ShapeSource: 'MapboxSource',
    CircleLayer: 'MapboxCircle',
    LineLayer: 'MapboxLine',
    Camera: function Camera({ ref }) {
      useImperativeHandle(ref, () => mockMapbox);
      return null;
    },
    StyleURL: { Street: 'street', Dark: 'dark' },
    setAccessToken: mockMapbox.setAccessToken,
    setTelemetryEnabled: jest.fn(),
  };
});

const BOISE = { latitude: 43.6322, longitude: -116.2052, accuracy: 10 };
const RENO = [-119.8113, 39.5268];

const expectCode = (code: string) =>
  waitFor(() => expect(screen.getByLabelText('Postal code')).toHaveDisplayValue(code));
const mapboxMaps = () => screen.UNSAFE_queryAllByType('MapboxMap');

async function openAddAddress() {
  const customer = await newWorld().customer();
  await launchApp('/addresses/new', customer);
  await screen.findByLabelText('Postal code');
  return customer;
}

/** A map starts its engine once it has a size. */
async function openMap({ mapboxToken = null, hasNativeMapbox = true }) {
  NativeModules.RNMBXModule = hasNativeMapbox ? {} : null;
  const config = await newWorld().storeSystem.getConfig();
  jest.spyOn(api, 'getConfig').mockResolvedValue({ ...config, mapboxToken });
  await openAddAddress();
  const layout = { x: 0, y: 0, width: 390, height: 236 };
  fireEvent(screen.getByLabelText('The pin of this address'), 'layout', {
    nativeEvent: { layout },
  });
}

test('location is asked for only on a press, and each refusal has its own words', async () => {
  await openAddAddress();
  const ask = jest.mocked(Location.requestForegroundPermissionsAsync);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  expect(ask).not.toHaveBeenCalled();

  ask.mockResolvedValueOnce({ granted: false, canAskAgain: true });
  await press('Use my location');
  await screen.findByText("Location wasn't allowed");

  ask.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  await press('Use my location');
  await screen.findByText('Location is blocked for this app');
  await press('Settings');
  expect(openSettings).toHaveBeenCalled();

  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValueOnce(false);
  await press('Use my location');
  await screen.findByText('Location is switched off');
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('a GPS that hangs is given up on, and the next try saves the fix', async () => {
  const customer = await openAddAddress();
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValueOnce({ coords: BOISE });

  await press('Use my location');
  fireEvent.changeText(screen.getByLabelText('Street and number'), '48 Alder Street');
  await screen.findByText("We couldn't find you");

  await press('Use my location');
  await expectCode('83702');
  await press('Save address');
  await screen.findByText('Deliver to Home');
  expect((await act(() => customer.api.listAddresses())).items).toMatchObject([
    { line: '48 Alder Street', city: 'Boise', lat: BOISE.latitude, lng: BOISE.longitude },
  ]);
});

test.each([
  ['no token', { mapboxToken: null }],
  ['no native Mapbox', { mapboxToken: 'pk.test', hasNativeMapbox: false }],
])('with %s, the map is our own', async (_, build) => {
  await openMap(build);

  expect(await screen.findByLabelText(/^Scale:/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Map').props.accessibilityActions).toHaveLength(4);
  expect(mapboxMaps()).toEqual([]);
  expect(mockMapbox.setAccessToken).not.toHaveBeenCalled();
});

test('with a token, Mapbox shows once it is set, and moves with the pin both ways', async () => {
  let acceptToken;
  mockMapbox.setAccessToken.mockReturnValueOnce(new Promise((resolve) => (acceptToken = resolve)));
  await openMap({ mapboxToken: 'pk.test' });
  await waitFor(() => expect(mockMapbox.setAccessToken).toHaveBeenCalledWith('pk.test'));
  expect(mapboxMaps()).toEqual([]);
  acceptToken();
  await waitFor(() => expect(mapboxMaps()).toHaveLength(1));

  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValueOnce({ coords: BOISE });
  await press('Use my location');
  await expectCode('83702');
  expect(mockMapbox.setCamera.mock.lastCall[0].centerCoordinate).toEqual([
    expect.closeTo(BOISE.longitude),
    expect.closeTo(BOISE.latitude),
  ]);
  expect(screen.UNSAFE_getByType('MapboxMarker').props.allowOverlap).toBe(true);

  const dragged = { properties: { center: RENO, zoom: 15 }, gestures: { isGestureActive: true } };
  act(() => {
    mapboxMaps()[0].props.onCameraChanged(dragged);
    mapboxMaps()[0].props.onMapIdle(dragged);
  });
  await expectCode('89501');
});
