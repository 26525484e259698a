import { MAX_LIST_ITEMS, MAX_QUERY_LENGTH, type OrderLine, splitList } from '@home-delivery/core';

export const joinList = (items: readonly string[]) => items.join(', ');

/** A list in any layout, as the one line that the search field holds. */
export const toOneLine = (text: string) => joinList(splitList(text));

/** An order's lines as the items of a list. A name with a comma must stay one item. */
export function itemsOfOrder(lines: readonly Pick<OrderLine, 'name' | 'qty'>[]) {
  const counts = new Map<string, number>();
  for (const { name, qty } of lines) counts.set(name, qty + (counts.get(name) ?? 0));
  return [...counts].map(([name, qty]) => {
    const isOneItem = splitList(name)[0] === name;
    const whole = isOneItem ? name : name.replace(/[,;:，、،]\s*/g, ' ');
    return `${qty > 1 ? `${qty} × ` : ''}${whole}`.slice(0, MAX_QUERY_LENGTH);
  });
}

type SearchText =
  | { kind: 'words'; words: string }
  | { kind: 'list'; items: string[] }
  | { kind: 'refused'; reason: string };

export const lengthRefusal = (words: string) =>
  words.length > MAX_QUERY_LENGTH ? `A search can have up to ${MAX_QUERY_LENGTH} characters` : null;

const refused = (reason: string) => ({ kind: 'refused', reason }) as const;

/** Two or more things are a shopping list; anything else is one search. */
export function readSearchText(text: string): SearchText {
  const items = splitList(text);
  if (items.length < 2) {
    const words = text.trim();
    const reason = lengthRefusal(words);
    return reason ? refused(reason) : { kind: 'words', words };
  }
  if (items.length > MAX_LIST_ITEMS)
    return refused(`A list can have up to ${MAX_LIST_ITEMS} items`);
  const tooLong = items.findIndex((item) => item.length > MAX_QUERY_LENGTH);
  return tooLong < 0
    ? { kind: 'list', items }
    : refused(
        `Item ${tooLong + 1} is too long. Each can have up to ${MAX_QUERY_LENGTH} characters`,
      );
}
