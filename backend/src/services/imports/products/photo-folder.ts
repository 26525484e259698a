import { readdir, readFile } from 'node:fs/promises';
import { join, parse, posix, relative } from 'node:path';
import { productPhotoUrl } from '@home-delivery/core';
import type { Dependencies } from '../../../lib/dependencies';
import { OperatorError, Refusal } from '../../../lib/errors';
import {
  hasProductPhoto,
  photoIdOf,
  putProductPhoto,
  toProductJpeg,
} from '../../catalog/product-photos';
import type { ProductChange } from '../../catalog/product-writes';
import type { Entry } from '../importer';
import { quoted } from '../mistakes';
import type { Source } from '../source';
import type { ProductDraft } from './fields';

export type ProductItem = ProductDraft & ProductChange;

const IS_PICTURE = /\.(jpe?g|png|webp|heic|heif|avif|gif|tiff?|bmp)$/i;

const keyOf = (name: string) => name.normalize().toLowerCase().replaceAll('\\', '/');

/** The photos of `--images`. A row can name only a file that is listed in the folder. */
export class PhotoFolder {
  readonly #byKey = new Map<string, string[]>();
  readonly #unused: Set<string>;

  private constructor(
    private readonly deps: Dependencies,
    private readonly folder: string,
    files: string[],
  ) {
    this.#unused = new Set(files);
    for (const file of files) {
      const { base, name } = parse(file);
      for (const key of new Set([file, base, name].map(keyOf)))
        this.#byKey.set(key, [...(this.#byKey.get(key) ?? []), file]);
    }
  }

  static async open(deps: Dependencies, folder: string) {
    const entries = await readdir(folder, { recursive: true, withFileTypes: true }).catch(() => {
      throw new OperatorError(`${folder}: there is no such folder.`);
    });
    const files = entries
      .filter((entry) => entry.isFile() && !entry.name.startsWith('.'))
      .filter(({ name }) => IS_PICTURE.test(name))
      .map(({ parentPath, name }) => relative(folder, join(parentPath, name)));
    return new PhotoFolder(deps, folder, files.sort());
  }

  #filesOf({ photo = '', sku, barcode, id, name }: ProductItem) {
    const keys = [photo, posix.basename(keyOf(photo)), sku, barcode, id, name];
    return keys.map((key) => this.#byKey.get(keyOf(key ?? ''))).find(Boolean) ?? [];
  }

  /** Finds the product's photo and proves that it can be read. */
  async attach({ place, item }: Entry<ProductItem>, source: Source) {
    const [file, another] = this.#filesOf(item);
    if (!file && item.photo && !item.imageUrl)
      source.note('photo not found in the folder', quoted(item.photo));
    item.photo = file;
    if (!file) return;
    if (another) {
      const cause = `both ${quoted(file)} and ${quoted(another)} could be its photo. Remove one, or name one in a column "Image"`;
      source.mistakes.add(place, cause);
    }
    this.#unused.delete(file);
    const bytes = await readFile(join(this.folder, file));
    const photoId = photoIdOf(item.id, bytes);
    item.imageUrl = productPhotoUrl(photoId);
    source.note('with a photo from the folder');
    if (await hasProductPhoto(this.deps, photoId)) item.photo = undefined;
    else {
      await toProductJpeg(bytes).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
        source.mistakes.add(place, `its photo ${quoted(file)} can't be used. ${error.message}`);
      });
    }
  }

  async save({ id, photo }: ProductItem) {
    if (photo) await putProductPhoto(this.deps, id, await readFile(join(this.folder, photo)));
  }

  noteUnused(source: Source) {
    for (const file of this.#unused) source.note('photo of no product', quoted(file));
  }
}
