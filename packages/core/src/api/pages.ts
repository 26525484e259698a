import { MAX_PAGE_SIZE, type Page } from './fields';

/** Every item of a paged list. */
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
