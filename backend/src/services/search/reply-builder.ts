import {
  deliversAt,
  deliveryFeeMinor,
  type FoundProduct,
  listedMinutes,
  type ListedStore,
  type Product,
} from '@home-delivery/core';
import { selectTuples } from '../../lib/database/bulk';
import { detailsOf, isAgeRestricted } from '../catalog/replies';
import { FLAG } from '../search-index/flags';
import { COLUMN } from '../search-index/listings';
import type { IndexedStore } from '../search-index/store-index';
import { productArtworkUrl, storeArtworkUrl } from '../vocabulary/artwork';
import type { SearchContext } from './history';
import type { Matcher } from './matcher';
import type { Candidate } from './search-scope';

type Details = [
  id: string,
  sku: string | null,
  description: string | null,
  imageUrl: string | null,
  keywords: string,
  diets: string,
  allergens: string | null,
  options: string,
];

/** Makes the stores and products of one reply from the index. */
export class ReplyBuilder {
  private readonly index;
  private readonly now;
  private readonly undetailed: Product[] = [];

  /** Create it with no await after the search, so that both see the same index. */
  constructor(private readonly context: SearchContext) {
    this.index = context.searchIndex.index;
    this.now = context.clock().getTime();
  }

  store(candidate: Candidate, forPickup = false, matches: FoundProduct[] = []): ListedStore {
    const { store, distanceKm, history } = candidate;
    const { isOpen, opensAt, closesAt } = candidate.timetable.at(this.now);
    const delivers = deliversAt(store, distanceKm);
    const { region } = this.context.settings;
    return Object.assign({}, store, {
      isOpen,
      opensAt,
      closesAt,
      artworkUrl: storeArtworkUrl(candidate.kinds, store.category),
      distanceKm,
      etaMinutes: isOpen ? listedMinutes(store, distanceKm, forPickup) : null,
      delivers,
      deliveryFeeMinor: delivers ? deliveryFeeMinor('standard', distanceKm, region) : null,
      matches,
      history: history && {
        orderCount: history.orderCount,
        lastOrderedAt: new Date(history.lastOrderedAt).toISOString(),
      },
    });
  }

  product(
    { store, table }: Pick<IndexedStore, 'store' | 'table'>,
    slot: number,
    foundBy?: Matcher,
  ): FoundProduct {
    const saidRestricted = table.has(slot, FLAG.saidRestricted | FLAG.saidUnrestricted)
      ? table.has(slot, FLAG.saidRestricted)
      : null;
    const product = {
      id: table.id(slot),
      storeId: store.id,
      name: this.index.lexicon.text(table.cell(slot, COLUMN.name)).text,
      section: this.index.lexicon.text(table.cell(slot, COLUMN.section)).text,
      sku: null,
      description: null,
      priceMinor: table.priceMinor(slot),
      currency: this.context.settings.region.currency,
      prescriptionRequired: table.has(slot, FLAG.prescription),
      ageRestricted: isAgeRestricted(saidRestricted, store.category),
      inStock: !table.has(slot, FLAG.outOfStock),
      imageUrl: null,
      artworkUrl: productArtworkUrl(this.index.kindOf(table, slot)),
      keywords: [],
      diets: [],
      allergens: null,
      options: [],
      reason: foundBy?.reason(table, slot),
    };
    if (table.has(slot, FLAG.hasDetails)) this.undetailed.push(product);
    return product;
  }

  /** Returns the reply, once its products have their descriptions and pictures: one query at most. */
  async finish<Reply>(reply: Reply): Promise<Reply> {
    if (this.undetailed.length === 0) return reply;
    const rows = await selectTuples<Details>(this.context.db, {
      table: 'Product',
      columns:
        '"id", "sku", "description", "imageUrl", "keywords", "diets", "allergens", "options"',
      key: 'id',
      values: this.undetailed.map(({ id }) => id),
    });
    const byId = new Map(
      rows.map(([id, sku, description, imageUrl, keywords, diets, allergens, options]) => [
        id,
        detailsOf({ sku, description, imageUrl, keywords, diets, allergens, options }),
      ]),
    );
    for (const product of this.undetailed) Object.assign(product, byId.get(product.id));
    return reply;
  }
}
