/**
 * A payment, from the tap on Pay to a known outcome. The cart saves its key and body before
 * anything is sent, and stays frozen until the server says what became of that key. So a lost
 * reply, a relaunch or a second window can only ever ask about the same payment again.
 */
import { ApiError, type CheckoutBody, type CheckoutGroup, MINUTE } from '@home-delivery/core';
import { create } from 'zustand';
import { emptied } from '@/lib/cart/edits';
import type { Outcome } from '@/lib/cart/model';
import { now } from '@/lib/clock';
import { ignore } from '@/lib/ignore';
import { newPaymentKey, useCart } from '@/stores/cart';
import { persistedWrites } from '@/stores/persisted';
import { onSignOut } from '@/stores/session';
import { api, isMissing } from './api';
import { recheckCart } from './checkout';
import { launchedByBackingOut, visitGatewayPage } from './gateway-page';
import { rememberOrders } from './orders';

/** After this, a payment that never arrived is dropped: nobody wants last night's dinner sent. */
const RESEND_WITHIN_MS = 5 * MINUTE;

interface Progress {
  doing: 'sending' | 'resending' | 'cancelling' | null;
  /** The gateway's page, while the payment waits for the customer there. */
  actionUrl: string | null;
  /** Why the server would not start the last payment. Nothing was charged. */
  refusal: ApiError | null;
}

const IDLE: Progress = { doing: null, actionUrl: null, refusal: null };

export const usePaymentProgress = create(() => IDLE);

export const forgetRefusal = () => usePaymentProgress.setState({ refusal: null });

onSignOut(() => usePaymentProgress.setState(IDLE));

function openPayment() {
  const { payment, paymentKey } = useCart.getState();
  return payment && paymentKey ? { ...payment, key: paymentKey } : null;
}

/** For a key that has no group. The cart keeps it, in case the request still turns up. */
function release(key: string, outcome: Outcome | null) {
  if (openPayment()?.key === key) useCart.setState({ payment: null, outcome });
}

function follow(key: string, group: CheckoutGroup) {
  const cart = useCart.getState();
  if (cart.paymentKey !== key) return;
  usePaymentProgress.setState({ actionUrl: group.actionUrl });

  // Orders, not `paymentState`, show success: paying on handover stays `pending` until handed over.
  if (group.orders.length > 0) {
    rememberOrders(group.orders);
    useCart.setState({ ...emptied(cart), paymentKey: newPaymentKey(), outcome: 'placed' });
  } else if (group.paymentState !== 'pending') {
    const cancelled = usePaymentProgress.getState().doing === 'cancelling';
    const outcome = cancelled ? 'cancelled' : 'declined';
    useCart.setState({ payment: null, paymentKey: newPaymentKey(), outcome });
  }
}

/** Only a refusal proves that nothing was charged. A reused key has a group, which is asked for. */
const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  error.status >= 400 &&
  error.status < 500 &&
  error.status !== 401 &&
  error.code !== 'idempotency_key_reused';

async function send(key: string, body: CheckoutBody) {
  try {
    follow(key, await api.checkout({ headers: { 'idempotency-key': key }, body }));
  } catch (error) {
    if (!isRefusal(error)) return;
    release(key, null);
    await recheckCart();
    usePaymentProgress.setState({ refusal: error });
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
    await send(key, body);
  });
  await continueAtGateway();
}

/** Asks what became of the open payment, and sends it again if it never arrived. */
export async function checkPayment() {
  const payment = openPayment();
  if (!payment || isBusy()) return;
  const { key, body, sentAt } = payment;
  const group = await find(key);
  if (openPayment()?.key !== key || isBusy()) return;

  if (group) follow(key, group);
  else if (Math.abs(now() - sentAt) > RESEND_WITHIN_MS) release(key, 'never_arrived');
  else await whileDoing('resending', () => send(key, body));
}

/** The server decides: Android reports some finished visits to the gateway as backed out. */
export async function cancelPayment() {
  const key = openPayment()?.key;
  if (key === undefined || isBusy()) return;
  await whileDoing('cancelling', async () => {
    follow(key, await api.withdrawCheckout({ params: { key } }));
  });
}

/** If anything fails here the payment stays open, and Checkout offers the page and Cancel. */
export async function continueAtGateway() {
  const { actionUrl } = usePaymentProgress.getState();
  if (!actionUrl || !openPayment()) return;
  await visitGatewayPage(actionUrl)
    .then((visit) => (visit === 'backed_out' ? cancelPayment() : checkPayment()))
    .catch(ignore);
}

/** Picks up a payment that was open when the app last closed. */
export async function resumePayment() {
  await checkPayment();
  if (usePaymentProgress.getState().actionUrl && launchedByBackingOut()) await cancelPayment();
}
