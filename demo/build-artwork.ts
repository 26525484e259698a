import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { paths } from '@home-delivery/backend/lib/paths';
import { artworkFile } from '@home-delivery/backend/services/vocabulary/artwork';
import { builtInKinds, NEUTRAL_PICTURE } from '@home-delivery/backend/services/vocabulary/kinds';
import { icons } from '@iconify-json/fluent-emoji';
import sharp from 'sharp';
import { ART_IN_USE } from './town/directory';

/** Sharp at three times the size of a list's picture, and good enough for a store's header. */
const PIXELS = 256;

async function render(art: string) {
  const [name = '', hue = '0'] = art.split('_');
  const icon = icons.icons[name];
  if (!icon) throw new Error(`Fluent Emoji has no icon named ${name}`);
  const size = `width="${PIXELS}" height="${PIXELS}" viewBox="0 0 32 32"`;
  await sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${icon.body}</svg>`))
    .modulate({ hue: Number(hue) })
    .webp({ quality: 82, effort: 2 })
    .toFile(join(paths.artwork, artworkFile(art)));
}

const chosen = builtInKinds().map(({ picture }) => picture);
const pictures = new Set([NEUTRAL_PICTURE, ...chosen, ...ART_IN_USE]);

await rm(paths.artwork, { recursive: true, force: true });
await mkdir(paths.artwork, { recursive: true });
await Promise.all([...pictures].map(render));
console.log(`Drew ${pictures.size} pictures for the vocabulary and the demo town.`);
