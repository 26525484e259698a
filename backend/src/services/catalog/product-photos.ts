import { createHash } from 'node:crypto';
import { type FileBytes, productPhotoUrl } from '@home-delivery/core';
import { toCleanJpeg } from '../../lib/clean-jpeg';
import type { Dependencies } from '../../lib/dependencies';
import { notFound } from '../../lib/errors';
import { type CatalogWriter, writeCatalog } from './changes';
import { writeProducts } from './product-writes';

/** The width of a phone's screen, in its own pixels. */
const LONGEST_SIDE = 1000;

export const toProductJpeg = (file: Buffer) => toCleanJpeg(file, LONGEST_SIDE);

export const photoIdOf = (productId: string, file: Buffer) =>
  createHash('sha256').update(`${productId} `).update(file).digest('hex').slice(0, 32);

export const hasProductPhoto = async ({ db }: Dependencies, id: string) =>
  (await db.read.productPhoto.count({ where: { id } })) > 0;

/** Makes the file the product's picture, in place of any earlier one. */
export async function putProductPhoto(writer: CatalogWriter, productId: string, file: Buffer) {
  const photo = { id: photoIdOf(productId, file), bytes: await toProductJpeg(file) };
  const imageUrl = productPhotoUrl(photo.id);
  await writeCatalog(writer, async (tx) => {
    const select = { id: true, storeId: true };
    const product = await tx.product.findUnique({ where: { id: productId }, select });
    if (!product) throw notFound('product');
    await writeProducts(writer, tx, [{ ...product, imageUrl }]);
    await tx.productPhoto.upsert({
      where: { productId },
      create: { ...photo, productId },
      update: photo,
      select: { id: true },
    });
  });
  return { imageUrl };
}

export async function readProductPhoto({ db }: Dependencies, id: string): Promise<FileBytes> {
  const photo = await db.read.productPhoto.findUnique({ where: { id }, select: { bytes: true } });
  if (!photo) throw notFound('photo');
  return { bytes: photo.bytes, contentType: 'image/jpeg' };
}
