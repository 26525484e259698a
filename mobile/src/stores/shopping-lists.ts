import { z } from 'zod';
import { persistedStore } from './persisted';

const MAX_UNNAMED = 5;
export const MAX_LIST_NAME_LENGTH = 40;

const listSchema = z.object({ name: z.string(), items: z.array(z.string()) });
export type KeptList = z.output<typeof listSchema>;

/** What the customer changed in one row of a plan. A quantity of 0 leaves it out. */
const editSchema = z.object({ productId: z.string().optional(), qty: z.int().optional() });
export type RowEdit = z.output<typeof editSchema>;

const draftSchema = z.object({
  items: z.array(z.string()),
  edits: z.record(z.string(), editSchema),
  /** The cart's lines that this list made, which adding it again replaces. */
  cartLineIds: z.array(z.string()),
});
type Draft = z.output<typeof draftSchema>;

const NO_DRAFT: Draft = { items: [], edits: {}, cartLineIds: [] };

/** `lists` are newest first, and `draft` is about the one that was last worked on. */
const useLists = persistedStore({
  name: 'shopping-lists',
  keptFor: 'customer',
  schema: z.object({ lists: z.array(listSchema), draft: draftSchema }),
  initial: { lists: [], draft: NO_DRAFT },
});

const sharedBy = (a: string[], b: string[]) => a.filter((item) => b.includes(item)).length;

export const hasSameItems = (a: string[], b: string[]) =>
  a.length === b.length && sharedBy(a, b) === a.length;

/** Whether one list is the other with items added or removed, or with a few of them changed. */
function isVersionOf(a: string[], b: string[]) {
  const shared = sharedBy(a, b);
  return shared === Math.min(a.length, b.length) || 3 * shared >= 2 * Math.max(a.length, b.length);
}

export const useKeptLists = () => useLists(({ lists }) => lists);

/** A named list stays until it is deleted. Of the others, only the latest few do. */
export function keepList(items: string[], name = '', replaced?: KeptList) {
  useLists.setState(({ lists }) => {
    const others = lists.filter((list) => list !== replaced);
    const same = name ? undefined : others.find((list) => hasSameItems(list.items, items));
    const isOutdated = (list: KeptList) =>
      list === same || (!list.name && isVersionOf(list.items, items));
    const all = [same ?? { name, items }, ...others.filter((list) => !isOutdated(list))];
    const dropped = all.filter((list) => !list.name).slice(MAX_UNNAMED);
    return { lists: all.filter((list) => !dropped.includes(list)) };
  });
}

export const deleteList = (deleted: KeptList) =>
  void useLists.setState(({ lists }) => ({ lists: lists.filter((list) => list !== deleted) }));

const draftFor = (draft: Draft, items: string[]) =>
  isVersionOf(draft.items, items) ? draft : NO_DRAFT;

export const useListDraft = (items: string[]) => useLists(({ draft }) => draftFor(draft, items));

export const changeListDraft = (items: string[], change: (draft: Draft) => Partial<Draft>) =>
  void useLists.setState((state) => {
    const draft = draftFor(state.draft, items);
    return { draft: { ...draft, ...change(draft), items } };
  });
