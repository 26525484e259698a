import { hash } from 'node:crypto';

/** A number from 0 up to 1 that looks random, and is always the same for the same keys. */
export const randomFor = (...keys: (string | number)[]) =>
  hash('sha1', keys.join(), 'buffer').readUInt32BE() / 2 ** 32;

export const between = (min: number, max: number, ...keys: (string | number)[]) =>
  min + Math.floor(randomFor(...keys) * (max - min + 1));

/** The index wraps around, in both directions. */
export const nth = <Item>(list: readonly Item[], index: number) =>
  list.at(index % list.length) as Item;
