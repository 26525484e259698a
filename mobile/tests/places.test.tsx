import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking, NativeModules, Platform } from 'react-native';
import { api } from '@/services/api';
import { importDoors } from '../../e2e/support/doors';
import { launchApp, newWorld, press, server } from './support/app';
import { gps } from './support/location';

jest.mock('expo-location', () => jest.requireActual('./support/location').expoLocation);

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

const BOISE = { lat: 43.6322, lng: -116.2052 };
const RENO = [-119.8113, 39.5268];

const expectCode = (code: string) =>
  waitFor(() => expect(screen.getByLabelText('Postal code')).toHaveDisplayValue(code));
const mapboxMaps = () => screen.UNSAFE_queryAllByType('MapboxMap');

afterEach(() => gps.reset());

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

const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const expectLine = (line: string) =>
  waitFor(() => expect(screen.getByLabelText('Street and number')).toHaveDisplayValue(line));

async function expectSaved(customer, address: object) {
  await screen.findByText('Deliver to Home');
  expect((await act(() => customer.api.listAddresses())).items).toMatchObject([address]);
}

test('location is asked for only on a press, and each refusal has its own words', async () => {
  await openAddAddress();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  gps.answer = 'denied';
  await press('Use my location');
  await screen.findByText("Location wasn't allowed");

  gps.answer = 'blocked';
  await press('Use my location');
  await screen.findByText('Location is blocked for this app');
  await press('Settings');
  expect(openSettings).toHaveBeenCalled();

  Object.assign(gps, { answer: 'fine', isOn: false });
  await press('Use my location');
  await screen.findByText('Location is switched off');
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('with location refused, a suggestion puts the pin on the door', async () => {
  const world = newWorld();
  // Both presets share one server, and with no location a street is told only by its name.
  const street = Platform.OS === 'ios' ? 'Heron Walk' : 'Curlew Walk';
  const door = await importDoors(server, world, street);
  const customer = await openAddAddress();
  gps.answer = 'denied';
  await press('Use my location');
  await screen.findByText("Location wasn't allowed");

  type('Street and number', `12 ${street} Apt 3B`);
  await press(new RegExp(`^12 ${street}, Apt 3B`));
  await expectCode(door(12).postalCode);
  await press('Save address');
  await expectSaved(customer, { ...door(12), unit: 'Apt 3B', pinSource: 'door' });
});

test('a rough fix shows at once, and the precise one then names the door', async () => {
  const door = await importDoors(server, newWorld(), 'Plover Lane');
  const customer = await openAddAddress();
  await press('Use my location');
  await gps.fix('Balanced', door(10), 100);
  await screen.findByText('Check the pin');

  await gps.fix('High', door(14), 8);
  await expectLine('14 Plover Lane');
  expect(screen.queryByText('Check the pin')).toBeNull();
  await press('Save address');
  await expectSaved(customer, { ...door(14), pinSource: 'gps' });
});

test('with only approximate location allowed, no door is guessed, and saving asks', async () => {
  const customer = await openAddAddress();
  gps.answer = 'coarse';
  await press('Use my location');
  await gps.fix('High', BOISE, 10);
  await expectCode('83702');
  await expectLine('');

  type('Street and number', '48 Alder Street');
  await press('Save address');
  await screen.findByText(/^Your location is only approximate, and/);
  await press('Save this pin');
  await expectSaved(customer, { line: '48 Alder Street', pinSource: 'hand' });
});

test('a GPS that is slow is said to be, and its late fix is still taken', async () => {
  const customer = await openAddAddress();
  await press('Use my location');
  type('Street and number', '48 Alder Street');
  await screen.findByText("We couldn't find you");

  await gps.fix('High', BOISE, 10);
  await expectCode('83702');
  await press('Save address');
  await expectSaved(customer, { line: '48 Alder Street', city: 'Boise', ...BOISE });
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

  await press('Use my location');
  await gps.fix('Balanced', BOISE, 100);
  await expectCode('83702');
  expect(mockMapbox.setCamera.mock.lastCall[0].centerCoordinate).toEqual([
    expect.closeTo(BOISE.lng),
    expect.closeTo(BOISE.lat),
  ]);
  expect(screen.UNSAFE_getByType('MapboxMarker').props.allowOverlap).toBe(true);

  const dragged = { properties: { center: RENO, zoom: 15 }, gestures: { isGestureActive: true } };
  act(() => {
    mapboxMaps()[0].props.onCameraChanged(dragged);
    mapboxMaps()[0].props.onMapIdle(dragged);
  });
  await expectCode('89501');

  // The precise fix comes after the customer has moved the pin.
  const moves = mockMapbox.setCamera.mock.calls.length;
  await gps.fix('High', BOISE, 10);
  expect(mockMapbox.setCamera).toHaveBeenCalledTimes(moves);
  await expectCode('89501');
});
