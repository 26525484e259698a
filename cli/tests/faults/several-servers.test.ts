import { untilSettled } from '@home-delivery/backend/tests/faults/support/ledger';
import {
  isLongRun,
  LONG_WAIT,
  showFigures,
  sized,
  timed,
  times,
} from '@home-delivery/backend/tests/faults/support/run';
import { openTraffic } from '@home-delivery/backend/tests/faults/support/traffic';
import { addStore, CENTRE, kmNorth } from '@home-delivery/backend/tests/support/catalog';
import { postgresUrl } from '@home-delivery/backend/tests/support/databases';
import {
  addressAt,
  at,
  basket,
  connectSocket,
  outcomeOf,
  report,
} from '@home-delivery/backend/tests/support/orders';
import { addCustomer, startTestServer } from '@home-delivery/backend/tests/support/server';
import { beginSignIn, deliver, redeem } from '@home-delivery/backend/tests/support/sign-in';
import { startStandInSignIn } from '@home-delivery/demo/sign-in';
import { describe, expect, onTestFinished, test } from 'vitest';
import { newDeployment } from './support/deployment';

/** Starts two processes at the same moment on an empty database, so both try to migrate it. */
async function startTwo(settings = {}, command?: string[]) {
  const deployment = await newDeployment();
  const [one, other] = await Promise.all(times(2, () => deployment.start(settings, command)));
  return { ...deployment, one, other, db: await deployment.connect() };
}

const msUntil = async (look: () => unknown, expected: unknown) =>
  (await timed(() => expect.poll(look, LONG_WAIT).toEqual(expected))).ms;

describe.runIf(postgresUrl)('two servers on one PostgreSQL', () => {
  test("share a sign-in, an order's events, the catalogue and a sign-out", async () => {
    const { one, other } = await startTwo({ PUBLIC_URL: '' }, ['demo', '--empty', '--manual']);
    const { choose, verifier } = await beginSignIn(one.origin, 'google');
    const link = await deliver(await choose('New customer'));
    const { token } = await redeem(other.origin, 'google', link, verifier);
    const [here, there] = [one.apiWith(token), other.apiWith(token)];
    await here.updateMe({ body: { name: 'Maya', phone: '+12025550123' } });
    const address = await here.addAddress({ body: addressAt(1) });
    const phone = await connectSocket(other, token);

    const context = { settings: { region: await here.getConfig() } };
    const shop = await addStore({ ...one, context }, { products: ['Whole milk'] });
    const search = async () => (await there.listStores({ query: { ...CENTRE, q: 'milk' } })).total;
    const catalogueMs = await msUntil(search, 1);

    const body = { addressId: address.id, paymentMethodId: 'test-ok', stores: [basket(shop)] };
    const [order] = (await here.checkout({ headers: { 'idempotency-key': 'k' }, body })).orders;
    await report(one.storeSystem, order, 'accepted');
    await one.deliverySystem.reportPosition({ ...at(order), body: kmNorth(0.5) });
    await one.deliverySystem.sendAgentMessage({ ...at(order), body: { text: 'Nearly there' } });
    const heard = () =>
      ['order:status', 'agent:position', 'chat:message'].map((name) => phone.heard(name).length);
    const eventsMs = await msUntil(heard, [2, 1, 1]);

    await there.getMe();
    await here.signOut();
    const access = async () => [await outcomeOf(there.getMe()), phone.socket.connected];
    showFigures({
      catalogueMs,
      eventsMs,
      signOutMs: await msUntil(access, ['unauthorized', false]),
    });
  });

  test("take a provider's answer to a sign-in that the other began", async () => {
    const standIn = await startStandInSignIn();
    onTestFinished(standIn.close);
    const { providers, pages } = standIn;
    const one = await startTestServer({ providers, plugin: pages });
    const other = await startTestServer({ providers, place: one.place });
    onTestFinished(() => other.stop().then(one.stop));

    const { choose, verifier } = await beginSignIn(one.origin, 'google');
    const answer = await choose('New customer');
    const link = await deliver({
      ...answer,
      action: answer.action.replace(one.origin, other.origin),
    });
    expect(await redeem(one.origin, 'google', link, verifier)).toMatchObject({ isNew: true });
  });

  test.runIf(isLongRun)('find each other again after their links are cut', async () => {
    const { one, other, db } = await startTwo();
    const { token } = await addCustomer(db);
    const phone = await connectSocket(other, token);
    const listeners = `FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`;
    const listening = async () =>
      (await db.pool.query(`SELECT pid ${listeners}`)).rows.map(({ pid }) => pid);
    const cut = await listening();
    await db.pool.query(`SELECT pg_terminate_backend(pid) ${listeners}`);

    await msUntil(async () => (await listening()).filter((pid) => !cut.includes(pid)).length, 2);
    await one.apiWith(token).signOut();
    expect(await phone.closed).toBe('io server disconnect');
  });

  test('do each job of the sweep once, skip nothing in the feed, and survive each other', async () => {
    // Short enough that both sweeps have unanswered orders to cancel.
    const { one, other, db, gateway } = await startTwo({ STORE_ANSWER_MINUTES: '0.01' });
    const traffic = await openTraffic(db, gateway.ledger, one);
    const feed = { items: [], after: undefined };
    async function readOn({ storeSystem }) {
      const page = await storeSystem.listEvents({ query: { after: feed.after, limit: 100 } });
      feed.items.push(...page.items.map(({ orderId }) => orderId));
      feed.after = page.nextCursor;
      return page.items.length;
    }
    const untilAllAnswered = () =>
      expect.poll(() => db.read.order.count({ where: { status: 'placed' } }), LONG_WAIT).toBe(0);

    await traffic.during([one, other], async () => {
      const goal = sized(150, 2000);
      for (let turn = 0; turn < 100 * goal && feed.items.length < goal; turn += 1) {
        await readOn(turn % 2 ? one : other);
      }
    });
    await untilAllAnswered();
    await untilSettled(db, { hurry: false });
    const refunds = gateway.calls.filter(({ url }) => url.startsWith('/refunds'));
    expect(refunds.length).toBeGreaterThan(0);
    expect(refunds).toHaveLength(gateway.ledger.refunds().length);

    await traffic.during([one, other], async () => {
      await traffic.untilWritten(20);
      await one.stop('SIGKILL');
      await traffic.untilWritten(20);
    });
    await untilSettled(db);
    await untilAllAnswered();
    await untilSettled(db);
    await traffic.checkLedger();

    await expect.poll(() => readOn(other), LONG_WAIT).toBe(0);
    const events = await db.read.orderEvent.findMany({
      where: { kind: { in: ['status', 'shortage', 'refund'] } },
      orderBy: { number: 'asc' },
    });
    expect(feed.items).toEqual(events.map(({ orderId }) => orderId));
    showFigures({ events: events.length, refunds: gateway.ledger.refunds().length });
  });
});
