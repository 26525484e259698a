/** Insertions, deletions, changes and swaps of neighbours. Gives up at `limit + 1`. */
export function typosBetween(a: string, b: string, limit: number, i = 0, j = 0): number {
  for (; i < a.length && a.charCodeAt(i) === b.charCodeAt(j); i += 1) j += 1;
  const gap = Math.abs(a.length - i - (b.length - j));
  if (i === a.length || j === b.length) return Math.min(gap, limit + 1);
  if (limit === 0 || gap > limit) return limit + 1;

  const isSwap = a[i] === b[j + 1] && a[i + 1] === b[j];
  return (
    1 +
    Math.min(
      typosBetween(a, b, limit - 1, i + 1, j + 1),
      typosBetween(a, b, limit - 1, i + 1, j),
      typosBetween(a, b, limit - 1, i, j + 1),
      isSwap ? typosBetween(a, b, limit - 1, i + 2, j + 2) : limit,
    )
  );
}
