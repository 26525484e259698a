/**
 * A payment, from the tap on Pay to a known outcome. The cart saves its key and body before
 * anything is sent, and stays frozen until the server says what became of that key. So a lost
 * reply, a relaunch or a second window can only ever ask about the same payment again.
 */
import { ApiError, type CheckoutBody, type CheckoutGroup, MINUTE } from '@home-delivery/core';
import { create } from 'zustand';
import { emptied } from '@/lib/cart/edits';
import { isSuccess, type Outcome, outcomeOf } from '@/lib/checkout/outcome';
import { now } from '@/lib/clock';
import { ignore } from '@/lib/ignore';
import { newPaymentKey, useCart } from '@/stores/cart';
import { persistedWrites } from '@/stores/persisted';
import { onSignOut } from '@/stores/session';
import { api, isMissing } from './api';
import { recheckCart } from './checkout';
import { visitGatewayPage } from './gateway-page';
import { rememberOrders } from './orders';
import { queueOutcome } from './payment-outcomes';

/** After this, a payment that never arrived is dropped, since the order is no longer wanted. */
const RESEND_WITHIN_MS = 5 * MINUTE;

interface Progress {
  doing: 'sending' | 'resending' | 'cancelling' | null;
  /** The gateway's page, while the payment waits for the customer there. */
  actionUrl: string | null;
}

const IDLE: Progress = { doing: null, actionUrl: null };

export const usePaymentProgress = create(() => IDLE);

onSignOut(() => usePaymentProgress.setState(IDLE));

function openPayment() {
  const { payment, paymentKey } = useCart.getState();
  return payment && paymentKey ? { ...payment, key: paymentKey } : null;
}

/** Why a request never became a checkout. */
type Cause = Pick<Outcome, 'ending' | 'detail'>;

const REFUSALS: Record<string, string> = {
  prices_changed: 'The total changed.',
  payment_pending: 'Another payment was still open.',
};

const causeOf = ({ code, message }: ApiError): Cause => ({
  ending: 'refused',
  detail: REFUSALS[code] ?? message,
});

function follow(key: string, group: CheckoutGroup, cause?: Cause) {
  const cart = useCart.getState();
  if (cart.paymentKey !== key) return;
  usePaymentProgress.setState({ actionUrl: group.actionUrl });
  const outcome = outcomeOf(group, true);
  if (!outcome) return;

  if (isSuccess(outcome)) {
    rememberOrders(group.orders);
    queueOutcome(outcome);
    useCart.setState({ ...emptied(cart), paymentKey: newPaymentKey(), outcome: 'placed' });
  } else {
    // A key that was withdrawn before its request arrived has no `paymentRef`.
    queueOutcome({ ...outcome, ...(!group.paymentRef && cause) });
    useCart.setState({ payment: null, paymentKey: newPaymentKey() });
  }
}

/** The server closes the key, so a request that is still on its way can charge nothing. */
async function withdraw(key: string, cause?: Cause) {
  follow(key, await api.withdrawCheckout({ params: { key } }), cause);
}

/** Only a refusal proves that a request charged nothing. A reused key has a group, which is asked for. */
const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  error.status >= 400 &&
  error.status < 500 &&
  error.status !== 401 &&
  error.code !== 'idempotency_key_reused';

/** Answers with the refusal, if there is one. */
async function send(key: string, body: CheckoutBody) {
  try {
    follow(key, await api.checkout({ headers: { 'idempotency-key': key }, body }));
    return null;
  } catch (error) {
    return isRefusal(error) ? error : null;
  }
}

const find = (key: string) =>
  api.findCheckout({ params: { key } }).catch((error: unknown) => {
    if (isMissing(error)) return null;
    throw error;
  });

const isBusy = () => usePaymentProgress.getState().doing !== null;

async function whileDoing(doing: Progress['doing'], work: () => Promise<void>) {
  usePaymentProgress.setState({ doing });
  await work().finally(() => usePaymentProgress.setState({ doing: null }));
}

export async function pay(body: CheckoutBody) {
  const cart = useCart.getState();
  if (cart.payment || cart.groups.length === 0 || isBusy()) return;
  const key = cart.paymentKey ?? newPaymentKey();
  usePaymentProgress.setState(IDLE);
  await whileDoing('sending', async () => {
    useCart.setState({ paymentKey: key, payment: { body, sentAt: now() }, outcome: null });
    await persistedWrites();
    const refusal = await send(key, body);
    if (!refusal || openPayment()?.key !== key) return;
    const uncharged = { id: newPaymentKey(), reversal: null, amountMinor: 0, isOwn: true };
    queueOutcome({ ...uncharged, ...causeOf(refusal) });
    useCart.setState({ payment: null });
    await recheckCart();
  });
  await continueAtGateway();
}

async function resend(key: string, body: CheckoutBody, sentAt: number) {
  if (Math.abs(now() - sentAt) > RESEND_WITHIN_MS)
    return withdraw(key, { ending: 'never_arrived' });
  const refusal = await send(key, body);
  if (refusal) await withdraw(key, causeOf(refusal));
}

/** Asks what became of the open payment, and sends it again if it never arrived. */
export async function checkPayment() {
  const payment = openPayment();
  if (!payment || isBusy()) return;
  const { key, body, sentAt } = payment;
  const group = await find(key);
  if (openPayment()?.key !== key || isBusy()) return;

  if (group) follow(key, group);
  else await whileDoing('resending', () => resend(key, body, sentAt));
}

/** The server decides, since the payment may have gone through by now. */
export async function cancelPayment() {
  const key = openPayment()?.key;
  if (key !== undefined && !isBusy()) await whileDoing('cancelling', () => withdraw(key));
}

/**
 * Coming back only checks, since the customer may be half-way through their bank's app. While the
 * payment stays open, Checkout offers the page and Cancel.
 */
export async function continueAtGateway() {
  const { actionUrl } = usePaymentProgress.getState();
  if (actionUrl && openPayment())
    await visitGatewayPage(actionUrl).then(checkPayment).catch(ignore);
}
