import type { FileBytes } from '@home-delivery/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { deleteCachedFile } from '../files';

/** Enough to read handwriting, and a few hundred kilobytes to send. */
const LONGEST_SIDE = 1600;
/** The server waits 60 s for a request, and at 128 kbit/s this much takes 44 s. */
const MAX_BYTES = 700_000;
/** Lowered for a grainy picture, as one taken in poor light is, until it fits. */
const JPEG_QUALITIES = [0.7, 0.45, 0.25, 0.1];

/** As bytes, because the phone's fetch can't send a file by its address. */
export async function shrinkPhoto(uri: string): Promise<FileBytes> {
  const editor = ImageManipulator.manipulate(uri);
  let image = await editor.renderAsync();
  if (Math.max(image.width, image.height) > LONGEST_SIDE) {
    const size = image.width > image.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE };
    image = await editor.resize(size).renderAsync();
  }
  let jpeg = '';
  for (const compress of JPEG_QUALITIES) {
    const copy = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    deleteCachedFile(copy.uri);
    jpeg = atob(copy.base64 ?? '');
    if (jpeg.length <= MAX_BYTES) break;
  }
  const bytes = Uint8Array.from(jpeg, (character) => character.charCodeAt(0));
  return { bytes, contentType: 'image/jpeg' };
}
