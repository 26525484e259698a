import { fold } from '@home-delivery/core';
import type { Dependencies } from '../../../lib/dependencies';
import { groupBy } from '../../../lib/group-by';
import { newId } from '../../../lib/ids';
import { CellError, quoted } from '../mistakes';
import type { ProductDraft } from './fields';

interface Stored {
  id: string;
  sku: string | null;
  barcode: string | null;
  name: string;
  section: string;
  description: string | null;
}

const DEFAULT_SECTION = 'Other';

const nameKey = (name: string) => name.toLowerCase().replace(/\s+/g, ' ');
const withoutZeros = (code: string) => code.replace(/^0+(?=\d+$)/, '');
export const codeOf = ({ sku, barcode, shopId }: ProductDraft) => sku ?? barcode ?? shopId;

/** The candidates that pass the test, or all of them if none does. */
function narrowed(candidates: Stored[], test: (product: Stored) => boolean) {
  const passing = candidates.filter(test);
  return passing.length > 0 ? passing : candidates;
}

/** A store's products before an import, and which of them each row of the file is about. */
export class StoreProducts {
  readonly #byId;
  readonly #bySku;
  readonly #byBarcode;
  readonly #byName;
  readonly #byNumber;
  /** For each id, SKU or name that the file has had, where. */
  readonly #places = new Map<string, string>();

  private constructor(readonly all: Stored[]) {
    this.#byId = new Map(all.map((product) => [product.id, product]));
    this.#bySku = new Map(all.map((product) => [product.sku, product]));
    this.#byBarcode = groupBy(all, ({ barcode }) => barcode);
    this.#byName = groupBy(all, ({ name }) => nameKey(name));
    this.#byNumber = groupBy(
      all.flatMap((product) => [product.sku, product.barcode].map((code) => ({ code, product }))),
      ({ code }) => code && withoutZeros(code),
    );
  }

  static async load({ db }: Dependencies, storeId: string) {
    const all = await db.read.product.findMany({
      where: { storeId },
      select: { id: true, sku: true, barcode: true, name: true, section: true, description: true },
    });
    return new StoreProducts(all);
  }

  isListed({ id }: Stored) {
    return this.#places.has(`id ${id}`);
  }

  /** Those that no row has been about. */
  get unlisted() {
    return this.all.filter((product) => !this.isListed(product));
  }

  #withCode(draft: ProductDraft, code: string) {
    const { sku, barcode, shopId } = draft;
    const exact = this.#bySku.get(code);
    if (exact) return [exact];
    // A product whose SKU is its barcode has none of its own yet.
    const isFree = (product: Stored) => !sku || !product.sku || product.sku === product.barcode;
    const byBarcode = this.#byBarcode.get(barcode ?? code)?.filter(isFree);
    if (byBarcode?.length) return byBarcode;
    // Our ids may be the shop's codes, if it has used the partner API or our own format.
    const byId = [sku, barcode, shopId].flatMap((each) => this.#byId.get(each ?? '') ?? []);
    return byId.filter(isFree).slice(0, 1);
  }

  #withName(draft: ProductDraft) {
    const { name = '', size, section, description } = draft;
    const candidates = (this.#byName.get(nameKey(name)) ?? []).filter(
      (product) =>
        !this.isListed(product) &&
        !(codeOf(draft) && (product.sku ?? product.barcode)) &&
        (!size || (product.description ?? size).startsWith(size)),
    );
    const inSection = narrowed(candidates, (product) => product.section === section);
    return narrowed(inSection, (product) => product.description === description);
  }

  /** By code, or else by name. More than one product may fit. */
  matches(draft: ProductDraft) {
    if (draft.id) return [this.#byId.get(draft.id) ?? []].flat();
    const code = codeOf(draft);
    const byCode = code ? this.#withCode(draft, code) : [];
    return byCode.length > 0 ? byCode : this.#withName(draft);
  }

  #claim(key: string, place: string, column: string, text: string) {
    const earlier = this.#places.get(key);
    if (earlier) {
      const cause = `${quoted(text)} is in ${earlier} too. Delete one, or give each a SKU of its own`;
      throw new CellError(column, cause);
    }
    this.#places.set(key, place);
  }

  #checkNew(draft: ProductDraft, column: string) {
    const { name, priceMinor } = draft;
    const code = codeOf(draft);
    const padded = this.#byNumber
      .get(withoutZeros(code ?? ''))
      ?.find(({ product }) => !name || nameKey(product.name) === nameKey(name));
    if (code && padded?.code && padded.code !== code && !this.isListed(padded.product)) {
      throw new CellError(
        column,
        `${quoted(code)} is the store's ${quoted(padded.code)} but for its leading zeros. Format the column as text, and enter the code again`,
      );
    }
    if (name && priceMinor !== undefined) return;
    const subject = name ?? code;
    const cause = `a new product needs a ${name ? 'price' : 'name'}`;
    throw new CellError(
      name ? 'price' : 'name',
      subject ? `the store has no ${quoted(subject)} yet, and ${cause}` : cause,
    );
  }

  /** Makes the row a change to one of the products, or as a new one. */
  identify(draft: ProductDraft, place: string) {
    const code = codeOf(draft);
    const column = draft.sku ? 'sku' : draft.barcode ? 'barcode' : code ? 'id' : 'name';
    const text = code ?? draft.name ?? '';
    if (!code && !draft.id && draft.name) {
      const looks = fold([draft.name, draft.section, draft.description].join('\n'));
      this.#claim(`name ${looks}`, place, column, text);
    }
    const [stored, another] = this.matches(draft);
    if (another)
      throw new CellError(column, `several products fit ${quoted(text)}. Give this row its SKU`);
    if (!stored) this.#checkNew(draft, column);

    const id = stored?.id ?? draft.id ?? newId();
    const sku = draft.sku ?? stored?.sku ?? (draft.id ? undefined : code);
    const owner = sku ? this.#bySku.get(sku) : undefined;
    if (owner && owner.id !== id)
      throw new CellError(column, `${quoted(text)} is the SKU of the product ${owner.id}`);
    if (sku) this.#claim(`sku ${sku}`, place, column, sku);
    this.#claim(`id ${id}`, place, column, text);

    // A price list may give the size alone, which is no reason to drop the rest of a description.
    const keepsDescription = draft.description === draft.size && stored?.description;
    return Object.assign(draft, {
      id,
      sku,
      section: draft.section ?? (stored ? undefined : DEFAULT_SECTION),
      description: keepsDescription ? undefined : draft.description,
    });
  }
}
