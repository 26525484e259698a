import {
  type Address,
  type CheckoutBody,
  type ChoicesProblem,
  distanceKm,
  isDelivery,
  lineKey,
  type OrderLine,
  priceChoices,
  type StoreBasket,
} from '@home-delivery/core';
import type { Dependencies } from '../../lib/dependencies';
import { invalid, notFound, unauthorized } from '../../lib/errors';
import { toAddress } from '../addresses/addresses';
import { isDrinkSection } from '../catalog/drink-sections';
import { isAgeRestricted, optionsOf, type ProductRow, type StoreRow } from '../catalog/replies';
import { keptAt } from '../prescriptions/photos';

export interface CartLine extends Omit<OrderLine, 'id' | 'suppliedQty' | 'replacement'> {
  /** As they were asked for. */
  choiceIds: string[];
  choicesProblem: ChoicesProblem | null;
  seenPriceMinor: number;
  inStock: boolean;
  isAlcohol: boolean;
  photoIds: string[];
}

export interface Basket extends StoreBasket {
  store: StoreRow;
  pickupAt: Date | null;
  lines: CartLine[];
  note: string;
}

/** The requested cart, with the current rows of its stores and products. */
export interface Cart {
  customer: { name: string; phone: string; dateOfBirth: string | null };
  address: Address | null;
  baskets: Basket[];
}

type AskedStore = CheckoutBody['stores'][number];

function refuseRepeats(stores: AskedStore[]) {
  const firstRepeat = (ids: string[]) => ids.findIndex((id, index) => ids.indexOf(id) < index);
  const store = firstRepeat(stores.map(({ storeId }) => storeId));
  if (store >= 0) throw invalid(`stores/${store}/storeId`, 'List each store once');
  for (const [index, { lines }] of stores.entries()) {
    const line = firstRepeat(
      lines.map(({ productId, choices, note }) => lineKey(productId, choices, note)),
    );
    if (line >= 0)
      throw invalid(
        `stores/${index}/lines/${line}/productId`,
        'List a product once with the same choices and note',
      );
  }
}

/** Age-restricted goods other than alcohol, such as tobacco. */
const SMOKING_OR_GAMBLING = /nicotine|tobacco|cigar|\bvap|\bsnus|lottery/i;

function isAlcohol({ name, section }: ProductRow, { category }: StoreRow) {
  if (SMOKING_OR_GAMBLING.test(name)) return false;
  if (isDrinkSection(section) || isDrinkSection(name)) return true;
  return category === 'alcohol' && !SMOKING_OR_GAMBLING.test(section);
}

function toLine(asked: AskedStore['lines'][number], store: StoreRow, found?: ProductRow): CartLine {
  const product = found?.storeId === store.id ? found : undefined;
  const choiceIds = asked.choices ?? [];
  const unit =
    product &&
    priceChoices({ priceMinor: product.priceMinor, options: optionsOf(product) }, choiceIds);
  return {
    productId: asked.productId,
    name: product?.name ?? '',
    qty: asked.qty,
    // What can't be priced keeps the price that was seen, so it doesn't read as repriced.
    priceMinor: unit && unit.problem !== 'invalid_choices' ? unit.priceMinor : asked.priceMinor,
    taxRatePercent: product?.taxRatePercent ?? store.taxRatePercent,
    choices: unit?.choices ?? [],
    note: asked.note ?? '',
    ifMissing: asked.ifMissing ?? 'refund',
    imageUrl: product?.imageUrl ?? null,
    prescriptionRequired: product?.prescriptionRequired ?? false,
    ageRestricted: product ? isAgeRestricted(product.ageRestricted, store.category) : false,
    choiceIds,
    choicesProblem: unit?.problem ?? null,
    seenPriceMinor: asked.priceMinor,
    inStock: product?.inStock ?? false,
    isAlcohol: product ? isAlcohol(product, store) : false,
    // The store gets a photo only for a line that needs one.
    photoIds: product?.prescriptionRequired ? [...new Set(asked.prescriptionIds)] : [],
  };
}

async function assertOwnPhotos({ db, clock }: Dependencies, userId: string, ids: string[]) {
  if (ids.length === 0) return;
  const own = await db.read.photo.findMany({
    where: { userId, ...keptAt(clock()) },
    select: { id: true },
  });
  const ownIds = new Set(own.map(({ id }) => id));
  if (!ids.every((id) => ownIds.has(id))) throw notFound('photo');
}

export async function readCart(
  deps: Dependencies,
  userId: string,
  body: CheckoutBody,
): Promise<Cart> {
  refuseRepeats(body.stores);
  const { read } = deps.db;
  const { addressId } = body;
  const lines = body.stores.flatMap((store) => store.lines);
  const [customer, address, stores, products] = await Promise.all([
    read.user.findUnique({
      where: { id: userId },
      select: { name: true, phone: true, dateOfBirth: true },
    }),
    addressId ? read.address.findUnique({ where: { id: addressId } }) : null,
    read.store.findMany({ where: { id: { in: body.stores.map(({ storeId }) => storeId) } } }),
    read.product.findMany({ where: { id: { in: lines.map(({ productId }) => productId) } } }),
    assertOwnPhotos(
      deps,
      userId,
      lines.flatMap((line) => line.prescriptionIds),
    ),
  ]);
  if (!customer) throw unauthorized();
  if (addressId && address?.userId !== userId) throw notFound('address');

  const productsById = new Map(products.map((product) => [product.id, product]));
  const baskets = body.stores.map(({ storeId, fulfilment, pickupAt, lines, note = '' }): Basket => {
    const store = stores.find(({ id }) => id === storeId);
    if (!store) throw notFound('store');
    return {
      storeId,
      store,
      fulfilment,
      distanceKm: address ? distanceKm(store, address) : 0,
      pickupAt: pickupAt && !isDelivery(fulfilment) ? new Date(pickupAt) : null,
      lines: lines.map((line) => toLine(line, store, productsById.get(line.productId))),
      note,
    };
  });
  return { customer, address: address && toAddress(address), baskets };
}
