import type { Order, OrderProblem, ProblemKind } from '@home-delivery/core';
import { joinFacts } from '@/lib/join-facts';

export const PROBLEM_LABELS: Record<ProblemKind, string> = {
  missing: 'Missing item',
  wrong: 'Wrong item',
  damaged: 'Damaged item',
  late: 'Late order',
  other: 'Something else',
};

export const isAboutItems = (kind: ProblemKind | null) =>
  kind === 'missing' || kind === 'wrong' || kind === 'damaged';

/** A replaced line is named as both, since the complaint may be about either. */
export const lineName = ({ name, replacement }: Order['lines'][number]) =>
  replacement ? `${name} (replaced by ${replacement.name})` : name;

export function problemText({ lines }: Order, { lineIds, text }: OrderProblem) {
  const names = lines.filter(({ id }) => lineIds.includes(id)).map(lineName);
  return joinFacts(names.join(', '), text && `“${text}”`);
}
