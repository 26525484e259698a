import pLimit from 'p-limit';
import { invalid, Refusal } from './errors';

const MAX_MEGAPIXELS = 50;

/** JPEG, PNG and WebP, by their first bytes. No other decoder ever sees an upload. */
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

/** A small file can unpack into hundreds of megabytes, so few are decoded at once. */
const twoAtATime = pLimit(2);

const notAPhoto = () => invalid('', 'Send a JPEG, PNG or WebP photo.');

/** Rotates and shrinks a photo, and drops its metadata, such as place, time and camera. */
export async function toCleanJpeg(upload: Buffer, longestSide: number) {
  if (!SIGNATURES.test(upload.toString('hex', 0, 12))) throw notAPhoto();
  // Loaded on first use, to keep it out of the server's start.
  const { default: sharp } = await import('sharp');
  // No photo is read twice, so the library's cache would only hold memory.
  sharp.cache(false);
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const unreadable = () => Promise.reject(notAPhoto());

  const { width, height } = await image.metadata().catch(unreadable);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal(413, 'too_large', `Send a photo of at most ${MAX_MEGAPIXELS} megapixels.`);
  }
  const jpeg = await twoAtATime(() =>
    image
      .autoOrient()
      .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer()
      .catch(unreadable),
  );
  return new Uint8Array(jpeg);
}
