export const ARTWORK_PREFIX = '/demo/art/';

export const artworkFile = (art: string) => `${art}.webp`;

/** Relative to the server, which a browser and a phone reach by different addresses. */
export const artworkUrl = (art: string) => ARTWORK_PREFIX + artworkFile(art);
