import { MAX_PAGE_SIZE, type Page } from '@home-delivery/core';

/** Every item of a list that is short by nature. */
export async function readAllPages<Item>(
  readPage: (query: { limit: number; cursor?: string }) => Promise<Page<Item>>,
) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await readPage({ limit: MAX_PAGE_SIZE, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
