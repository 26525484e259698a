import fc from 'fast-check';

/** `npm run test:faults` runs the same tests as `npm test`, for much longer. */
export const isLongRun = Boolean(process.env.LONG_FAULT_RUN);

export const sized = (quick: number, long: number) => (isLongRun ? long : quick);

/** For `expect.poll`. A busy machine may be slow, and that is no fault. */
export const LONG_WAIT = { timeout: 45_000, interval: 20 };

/** Prints what the long run measured. */
export function showFigures(figures: Record<string, unknown>) {
  if (isLongRun) console.log(JSON.stringify(figures));
}

/** Choices that repeat with `TEST_SEED`. */
export function seededRandom() {
  const numbers = fc.sample(fc.noBias(fc.nat()), 20_000);
  let drawn = 0;
  const below = (limit: number) => numbers[drawn++ % numbers.length] % limit;
  return { below, pick: <Item>(items: readonly Item[]) => items[below(items.length)] };
}

export const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));

/** A call's result, with the milliseconds that it took. */
export async function timed<Result>(call: () => Promise<Result>) {
  const start = performance.now();
  return { result: await call(), ms: Math.round(performance.now() - start) };
}
