import {
  type ListChoice,
  type ListedStore,
  type ListPlan,
  MAX_QTY,
  type ShoppingMode,
  subtotalOf,
  sum,
} from '@home-delivery/core';
import type { RowEdit } from '@/stores/shopping-lists';

type PlanLine = ListPlan['stops'][number]['lines'][number];

/** A line or a guess of a plan, after the customer's changes. With a `qty` of 0 it is left out. */
export interface PlanRow extends ListChoice {
  key: string;
  /** As the customer wrote it. */
  label: string;
  isGuess: boolean;
  /** The plan's own choice, and then what it can be swapped for. */
  choices: ListChoice[];
  /** The most that the cart can hold beside other rows with the same product. */
  maxQty: number;
}

export interface EditedPlan {
  stops: { store: ListedStore; rows: PlanRow[] }[];
  leftOut: PlanRow[];
  /** The items without even a guess. */
  notFound: string[];
  itemsMinor: number;
  feesMinor: number;
  totalMinor: number;
}

type Edits = Partial<Record<string, RowEdit>>;

function rowsOf({ stops, guesses }: ListPlan, edits: Edits) {
  const lines = [
    ...stops.flatMap(({ store, lines }) =>
      lines.map((line) => ({ ...line, store, isGuess: false })),
    ),
    ...guesses.map((guess) => ({ ...guess, isGuess: true })),
  ];
  const isOneOfSeveral = ({ wanted }: PlanLine) =>
    lines.filter((line) => line.wanted === wanted).length > 1;

  return lines.map((line) => {
    const { wanted, thing, store, isGuess } = line;
    const key = `${wanted}\n${thing}`;
    const own = { product: line.product, store, qty: line.qty };
    const alternatives = line.alternatives.map(({ qty, ...product }) => ({ product, store, qty }));
    const choices = [own, ...alternatives, ...line.elsewhere];
    const edit = edits[key];
    const chosen = choices.find(({ product }) => product.id === edit?.productId);
    const qty = isGuess && !chosen ? 0 : (edit?.qty ?? (chosen ?? own).qty);
    return {
      ...(chosen ?? own),
      qty,
      key,
      label: isOneOfSeveral(line) ? thing : wanted,
      isGuess,
      choices,
    };
  });
}

/** Rows with one product become one line of the cart, which holds only so many. */
function withinCartLimit(rows: Omit<PlanRow, 'maxQty'>[]): PlanRow[] {
  const taken = new Map<string, number>();
  const takenOf = ({ product }: ListChoice) => taken.get(product.id) ?? 0;
  return rows
    .map((row) => {
      const qty = Math.min(row.qty, MAX_QTY - takenOf(row));
      taken.set(row.product.id, takenOf(row) + qty);
      return { ...row, qty };
    })
    .map((row) => ({ ...row, maxQty: MAX_QTY - takenOf(row) + row.qty }));
}

export function withEdits(plan: ListPlan, edits: Edits, mode: ShoppingMode): EditedPlan {
  const rows = withinCartLimit(rowsOf(plan, edits));
  const ticked = rows.filter(({ qty }) => qty > 0);
  const stores = [...new Map(ticked.map(({ store }) => [store.id, store])).values()];
  const itemsMinor = subtotalOf(ticked.map(({ product, qty }) => ({ ...product, qty })));
  const feesMinor =
    mode === 'delivery' ? sum(stores.map((store) => store.deliveryFeeMinor ?? 0)) : 0;
  return {
    stops: stores.map((store) => ({
      store,
      rows: ticked.filter((row) => row.store.id === store.id),
    })),
    leftOut: rows.filter(({ qty }) => qty === 0),
    notFound: plan.missing.filter((item) => !plan.guesses.some(({ wanted }) => wanted === item)),
    itemsMinor,
    feesMinor,
    totalMinor: itemsMinor + feesMinor,
  };
}

/** "2 stores cover all 4", "1 store covers 3 of 4" */
export function planCoverageText({ stops, leftOut, notFound }: EditedPlan) {
  const found = sum(stops.map(({ rows }) => rows.length));
  const all = found + leftOut.length + notFound.length;
  const stores = stops.length === 1 ? '1 store covers' : `${stops.length} stores cover`;
  return `${stores} ${found < all ? `${found} of ${all}` : `all ${found}`}`;
}
