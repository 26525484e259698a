import { MAX_LIST_ITEMS, MAX_QUERY_LENGTH } from '@home-delivery/core';

/** Commas of several scripts, semicolons and new lines, but not the comma of "1,5 l". */
const SEPARATOR = /[;\n，、،]|,(?!\d)/;
const BULLET = /^(?:[-*•☐]|\d+[.)])\s+/;

function splitList(text: string): string[] {
  const items = text
    .replace(/(\D),/g, '$1\n')
    .split(SEPARATOR)
    .map((item) => item.trim().replace(BULLET, ''))
    .filter(Boolean);
  return [...new Map(items.map((item) => [item.toLowerCase(), item])).values()];
}

export const joinList = (items: readonly string[]) => items.join(', ');

/** A list in any layout, as the one line that the search field holds. */
export const toOneLine = (text: string) => joinList(splitList(text));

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
