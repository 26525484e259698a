import type { Category } from '@home-delivery/core';
import { type Kind, NEUTRAL_PICTURE } from './kinds';

/* Chooses a store's or a product's picture from what it was recognised as. */

export const ARTWORK_PREFIX = '/artwork/';

export const artworkFile = (picture: string) => `${picture}.webp`;

/** Relative to the server, which a browser and a phone reach by different addresses. */
export const artworkUrl = (picture: string) => ARTWORK_PREFIX + artworkFile(picture);

export const productArtworkUrl = (kind: Kind | undefined) =>
  artworkUrl(kind?.picture ?? NEUTRAL_PICTURE);

/** Its kind of store, or else a restaurant's dish, or else what stands for its whole category. */
export function storeArtworkUrl(kinds: Kind[], category: Category) {
  const general = kinds.find((kind) => kind.type === 'store' && kind.category === category);
  const telling = kinds.filter(
    (kind) =>
      !kind.category && kind.picture !== general?.picture && kind.picture !== NEUTRAL_PICTURE,
  );
  const dish = category === 'food' ? telling[0] : undefined;
  const chosen = telling.find(({ type }) => type === 'store') ?? dish ?? general;
  return artworkUrl(chosen?.picture ?? NEUTRAL_PICTURE);
}
