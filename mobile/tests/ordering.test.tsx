import { act, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import * as WebBrowser from 'expo-web-browser';
import { launchApp, newWorld, press } from './support/app';

const mockResize = jest.fn();
const mockFiles: File[] = [];

function mockSavePicture(folder: string) {
  const file = new File(Paths.cache, folder, 'rx.jpg');
  file.create({ intermediates: true });
  mockFiles.push(file);
  return file.uri;
}

jest.mock('expo-camera', () => {
  const { useEffect, useEffectEvent, useImperativeHandle } = jest.requireActual('react');
  return {
    useCameraPermissions: () => [{ granted: true }],
    CameraView: function CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => ({
        takePictureAsync: async () => ({ uri: mockSavePicture('Camera') }),
      }));
      const ready = useEffectEvent(onCameraReady);
      useEffect(() => void ready(), []);
      return null;
    },
  };
});

jest.mock('expo-image-manipulator', () => {
  const base64 =
    '/9j/2wBDACgcHiMeGSgjISMtKygwPGRBPDc3PHtYXUlkkYCZlo+AjIqgtObDoKrarYqMyP/L2u71////m8H////6/+b9//j/2wBDASstLTw1PHZBQXb4pYyl+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAAH/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCyAg//2Q==';
  const saveAsync = async () => ({ base64, uri: mockSavePicture('ImageManipulator') });
  const photo = { width: 3000, height: 4000, saveAsync };
  const editor = { renderAsync: async () => photo, resize: (size) => (mockResize(size), editor) };
  return { ImageManipulator: { manipulate: () => editor }, SaveFormat: { JPEG: 'jpeg' } };
});

/** Inside `act`, since the app goes on rendering while the server answers. */
const ordersOf = ({ api }) => act(async () => (await api.listOrders()).items);

async function startAtCheckout(product = {}) {
  const world = newWorld();
  const customer = await world.customer();
  await customer.address();
  const store = await world.store({ products: [{ name: 'Oat milk', ...product }] });
  const app = await launchApp(`/stores/${store.id}`, customer);
  await press('Add Oat milk');
  await press(/View cart/);
  await press(/^Checkout/);
  return { app, orders: () => ordersOf(customer) };
}

test('one payment orders a delivery from one store and a takeaway from another', async () => {
  const world = newWorld();
  const customer = await world.customer();
  await customer.address();
  const grocer = await world.store({ offersTakeaway: false });
  const pizzeria = await world.store({
    name: 'Forno Piccolo',
    category: 'food',
    products: [{ name: 'Margherita', priceMinor: 1250 }],
  });

  const app = await launchApp(`/stores/${grocer.id}`, customer);
  await press('Add Oat milk');
  await press('One more Oat milk');
  expect(Haptics.impactAsync).toHaveBeenCalled();
  act(() => router.push(`/stores/${pizzeria.id}`));
  await press('Add Margherita');
  await press(/View cart/);
  await press('Takeaway', 'radio');
  await press(/^Checkout/);
  await press('10%', 'radio');
  await press('Pay $37.40');

  await waitFor(() => expect(app.getPathname()).toBe('/orders'));
  const items = await ordersOf(customer);
  const [delivery, takeaway] = [grocer, pizzeria].map(({ id }) =>
    items.find((order) => order.storeId === id),
  );
  expect(delivery).toMatchObject({ fulfilment: 'standard', tipMinor: 200, totalMinor: 2490 });
  expect(takeaway).toMatchObject({ groupId: delivery.groupId, tipMinor: 0, totalMinor: 1250 });
  expect(await screen.findByText(takeaway.pickupCode)).toBeOnTheScreen();
});

test('a prescription from the camera is shrunk and sent, and leaves no file', async () => {
  const { app, orders } = await startAtCheckout({ prescriptionRequired: true });
  await screen.findByText('Oat milk needs a prescription photo.');
  expect(screen.getByRole('button', { name: /^Pay \$/ })).toBeDisabled();

  await press('Add photo');
  await press('Use the camera');
  await press('Take photo');

  expect(await screen.findByLabelText('Photo 1')).toBeOnTheScreen();
  expect(mockResize).toHaveBeenCalledWith({ height: 1600 });
  expect(mockFiles.map((file) => file.exists)).toEqual([false, false]);
  await press('Pay $12.90');
  await waitFor(() => expect(app.getPathname()).toBe('/orders'));
  expect((await orders())[0].prescriptionPhotoUrls).toHaveLength(1);
});

test("coming back from the gateway's page only checks, and the button alone cancels", async () => {
  const { app, orders } = await startAtCheckout();
  await press(/Charged now/);
  await press(/asks you to confirm/, 'radio');
  jest
    .mocked(WebBrowser.openAuthSessionAsync)
    .mockResolvedValueOnce({ type: WebBrowser.WebBrowserResultType.DISMISS });
  await press('Pay $12.90');
  await screen.findByText('Finish paying on the payment page');
  await press('Cancel payment');
  await screen.findByText('Payment cancelled');
  expect(await orders()).toEqual([]);

  // Android hands the return link to the router too, and can report a good visit as dismissed.
  jest.mocked(WebBrowser.openAuthSessionAsync).mockImplementationOnce(async (url) => {
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    await fetch(url, { method: 'POST', headers, body: 'answer=confirm' });
    act(() => router.push('/payment/done'));
    return { type: WebBrowser.WebBrowserResultType.DISMISS };
  });
  await press('Pay $12.90');

  await waitFor(() => expect(app.getPathname()).toBe('/orders'));
  expect(await orders()).toHaveLength(1);
});
