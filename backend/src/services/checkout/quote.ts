import {
  type CheckoutBody,
  hasDelivery,
  MAX_AMOUNT_MINOR,
  priceCart,
  type Quote,
} from '@home-delivery/core';
import { invalid } from '../../lib/errors';
import { isMethodAvailable, type PaymentContext } from '../payments/methods';
import { type Cart, readCart } from './cart';
import { basketProblems, inReportingOrder, problemsWhere } from './problems';

/** A cart at today's prices, with every problem that blocks paying for it. */
export async function evaluateCart(context: PaymentContext, userId: string, body: CheckoutBody) {
  const cart = await readCart(context, userId, body);
  const { customer, address, baskets } = cart;
  const { orders, totalMinor, tipTooHigh } = priceCart(baskets, body.tip, context.settings.region);
  if (totalMinor > MAX_AMOUNT_MINOR) throw invalid('stores', 'That is too much for one checkout');

  const [canUseMethod, ...ofBaskets] = await Promise.all([
    isMethodAvailable(context, userId, body),
    ...baskets.map((basket) => basketProblems(context, cart, basket, body)),
  ]);
  const ofCart = problemsWhere({
    profile_incomplete: !customer.name || !customer.phone,
    address_required: !address && hasDelivery(baskets),
    tip_too_high: tipTooHigh,
    method_unavailable: !canUseMethod,
  });

  const quote: Quote = {
    orders,
    totalMinor,
    prices: linesIn(cart).map(({ productId, choiceIds, priceMinor }) => ({
      productId,
      ...(choiceIds.length > 0 && { choices: choiceIds }),
      priceMinor,
    })),
    problems: inReportingOrder([...ofCart, ...ofBaskets.flat()]),
  };
  return { cart, quote };
}

export const linesIn = ({ baskets }: Cart) => baskets.flatMap((basket) => basket.lines);

export const quoteCheckout = async (context: PaymentContext, userId: string, body: CheckoutBody) =>
  (await evaluateCart(context, userId, body)).quote;
