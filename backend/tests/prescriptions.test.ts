import { MAX_PHOTO_BYTES } from '@home-delivery/core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  addShop,
  addShopper,
  advance,
  at,
  basket,
  blankImage,
  outcomeOf,
  shopForFile,
  uploadPhoto,
} from './support/orders';
import { refusalOf, STORE_KEY } from './support/server';

const { server } = shopForFile();

async function setUp() {
  const products = [{ prescriptionRequired: true }, { prescriptionRequired: true }, 'Plasters'];
  const store = await addShop(server, { category: 'medicine', products });
  const withPhotos = (...photosByLine: { id: string }[][]) =>
    basket(store, {
      lines: basket(store).lines.map((line, index) => ({
        ...line,
        prescriptionIds: photosByLine[index]?.map(({ id }) => id),
      })),
    });
  return { maya: await addShopper(server), withPhotos };
}

test('a photo is kept upright, shrunk, and without its metadata', async () => {
  const { api } = await server.customer();
  const sideways = blankImage(3000, 300)
    .withExif({ IFD0: { Artist: 'Maya' } })
    .withMetadata({ orientation: 6 });

  const photo = await uploadPhoto(api, await sideways.jpeg().toBuffer());

  const { bytes, contentType } = await api.getPrescription(at(photo));
  const { width, height, exif } = await sharp(bytes).metadata();
  expect([contentType, width, height, exif]).toEqual(['image/jpeg', 200, 2000, undefined]);
});

test('an upload is judged by its content, its bytes and its pixels', async () => {
  const { api } = await server.customer();
  const statusOf = async (bytes) => (await refusalOf(uploadPhoto(api, bytes))).status;
  const jpeg = await blankImage(400, 400).jpeg().toBuffer();
  const vast = Buffer.from(jpeg);
  // The frame header says how large the picture is: here 30,000 pixels each way.
  vast.writeUInt32BE(0x7530_7530, vast.indexOf('ffc0', 0, 'hex') + 5);

  expect(await statusOf(Buffer.alloc(0))).toBe(400);
  expect(
    await statusOf(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')),
  ).toBe(400);
  expect(await statusOf(jpeg.subarray(0, jpeg.length / 2))).toBe(400);
  expect(await statusOf(vast)).toBe(413);
  const tooLong = {
    method: 'POST',
    url: '/api/prescriptions',
    body: Buffer.alloc(MAX_PHOTO_BYTES + 1),
  } as const;
  const headers = {
    authorization: `Bearer ${(await server.customer()).token}`,
    'content-type': 'image/jpeg',
  };
  expect((await server.app.inject({ ...tooLong, headers })).statusCode).toBe(413);
});

test("each prescription line needs a photo of the customer's own, and one can serve several", async () => {
  const { maya, withPhotos } = await setUp();
  const [own, others] = [
    await uploadPhoto(maya.api),
    await uploadPhoto((await server.customer()).api),
  ];

  expect(await outcomeOf(maya.pay([withPhotos([own])]))).toBe('prescription_required');
  expect(await outcomeOf(maya.pay([withPhotos([own], [others])]))).toBe('not_found');
  expect(await outcomeOf(maya.api.getPrescription(at(others)))).toBe('not_found');
  expect((await maya.order(withPhotos([own], [own]))).prescriptionPhotoUrls).toEqual([own.url]);
});

test("the store opens an order's own photos, until a day after it closes", async () => {
  const { maya, withPhotos } = await setUp();
  const [used, needless] = [await uploadPhoto(maya.api), await uploadPhoto(maya.api)];
  const order = await maya.order(withPhotos([used], [used], [needless]));
  const open = (partner, { id: photoId }) =>
    outcomeOf(partner.getOrderPrescription({ params: { id: order.id, photoId } }));

  const { prescriptionPhotoUrls, lines } = await server.storeSystem.getPartnerOrder(at(order));
  const response = await fetch(server.origin + prescriptionPhotoUrls![0], {
    headers: { authorization: `Bearer ${STORE_KEY}` },
  });
  expect((await response.blob()).type).toBe('image/jpeg');
  expect(lines.map((line) => line.prescriptionPhotoUrls?.length)).toEqual([1, 1, 0]);
  expect((await server.deliverySystem.getPartnerOrder(at(order))).checkId).toBe(true);
  expect(await open(server.storeSystem, needless)).toBe('not_found');
  expect(await open(server.deliverySystem, used)).toBe('forbidden');

  await advance(server, order);
  server.passMinutes(24 * 60);
  expect(await open(server.storeSystem, used)).toBe('not_found');
});

test('a photo that no order uses is deleted after a day', async () => {
  const { maya, withPhotos } = await setUp();
  const [used, declined] = [await uploadPhoto(maya.api), await uploadPhoto(maya.api)];
  await maya.pay([withPhotos([used], [used])]);
  await maya.pay([withPhotos([declined], [declined])], { paymentMethodId: 'test-declined' });

  server.passMinutes(24 * 60);
  await server.sweep();

  const kept = await server.context.db.read.photo.findMany({ where: { userId: maya.id } });
  expect(kept).toMatchObject([{ id: used.id }]);
});

test('a photo can be erased, except while a payment or an order needs it', async () => {
  const { maya, withPhotos } = await setUp();
  const [photo, other] = [await uploadPhoto(maya.api), await uploadPhoto(maya.api)];
  const erase = ({ api } = maya) => outcomeOf(api.deletePrescription(at(photo)));
  const cart = withPhotos([photo], [other]);

  const group = await maya.pay([cart], { paymentMethodId: 'test-confirm' });
  expect(await erase()).toBe('photo_in_use');
  await maya.api.cancelCheckout(at(group));
  const order = await maya.order(cart);
  expect(await erase()).toBe('photo_in_use');
  await advance(server, order);

  expect(await erase(await addShopper(server))).toBe('not_found');
  expect([await erase(), await erase()]).toEqual(['ok', 'not_found']);
  expect(await outcomeOf(maya.api.getPrescription(at(photo)))).toBe('not_found');
  expect((await maya.reread(order)).prescriptionPhotoUrls).toEqual([other.url]);
});

test('of a checkout and the erasure of its photo, only one succeeds', async () => {
  const { maya, withPhotos } = await setUp();
  for (const paymentMethodId of ['test-ok', 'handover']) {
    const photo = await uploadPhoto(maya.api);
    const outcomes = await Promise.all([
      outcomeOf(maya.pay([withPhotos([photo], [photo])], { paymentMethodId })),
      outcomeOf(maya.api.deletePrescription(at(photo))),
    ]);
    expect(outcomes).toBeOneOf([
      ['ok', 'photo_in_use'],
      ['not_found', 'ok'],
    ]);
  }
});
