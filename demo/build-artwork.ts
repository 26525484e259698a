import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { paths } from '@home-delivery/backend/lib/paths';
import { icons } from '@iconify-json/fluent-emoji';
import sharp from 'sharp';
import { artworkFile } from './town/artwork';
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

await rm(paths.artwork, { recursive: true, force: true });
await mkdir(paths.artwork, { recursive: true });
await Promise.all([...ART_IN_USE].map(render));
console.log(`Drew ${ART_IN_USE.size} pictures for the demo town.`);
