import type { FileBytes } from '@home-delivery/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { deleteCachedFile } from '../files';

/** Enough to read handwriting, and a few hundred kilobytes to send. */
const LONGEST_SIDE = 1600;
const JPEG_QUALITY = 0.7;

/** As bytes, because the phone's fetch can't send a file by its address. */
export async function shrinkPhoto(uri: string): Promise<FileBytes> {
  const editor = ImageManipulator.manipulate(uri);
  let image = await editor.renderAsync();
  if (Math.max(image.width, image.height) > LONGEST_SIDE) {
    const size = image.width > image.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE };
    image = await editor.resize(size).renderAsync();
  }
  const { base64 = '', uri: copy } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  deleteCachedFile(copy);
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  return { bytes, contentType: 'image/jpeg' };
}
