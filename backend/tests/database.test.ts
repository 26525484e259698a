import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { takeNumbers } from '../src/lib/database/counter';
import type { Transaction } from '../src/lib/database/database';
import { isOutage } from '../src/lib/database/error-codes';
import { openDatabase } from '../src/lib/database/open';
import { postgresUrl } from './support/databases';
import { addressAt } from './support/orders';
import { refusalOf, serverForFile } from './support/server';

const server = serverForFile();

test("one request's rollback is invisible to others and undoes none of their writes", async () => {
  const { db } = server.context;
  const signals = new EventEmitter();
  const doomed = db.write(async (tx) => {
    await tx.fact.create({ data: { name: 'doomed', value: '1' } });
    signals.emit('written');
    await once(signals, 'overtaken');
    throw new Error('rolled back');
  });
  await once(signals, 'written');

  expect(await db.read.fact.findUnique({ where: { name: 'doomed' } })).toBeNull();
  const kept = db.write((tx) => tx.fact.create({ data: { name: 'kept', value: '1' } }));
  // On SQLite it has to wait its turn, and would finish at once if it joined the open transaction.
  await Promise.race([kept, sleep(50)]);
  signals.emit('overtaken');
  await expect(doomed).rejects.toThrow('rolled back');
  await kept;

  const facts = await db.read.fact.findMany({ where: { name: { in: ['doomed', 'kept'] } } });
  expect(facts.map((fact) => fact.name)).toEqual(['kept']);
});

test('the reading door refuses a write', async () => {
  const write = server.context.db.read.fact.create({ data: { name: 'sneaked', value: '1' } });
  await expect(write).rejects.toThrow(/read-?only/i);
});

test('effects run after a commit, and not after a rollback', async () => {
  const { db } = server.context;
  const ran = [];
  await db.write(async (tx) => tx.afterCommit(() => ran.push('committed')));
  await db
    .write(async (tx) => {
      tx.afterCommit(() => ran.push('rolled back'));
      throw new Error('no');
    })
    .catch(() => {});
  expect(ran).toEqual(['committed']);
});

test('a counter gives simultaneous transactions different numbers', async () => {
  const take = () =>
    server.context.db.write(async (tx) => {
      await tx.lock('test');
      return takeNumbers(tx, 'test');
    });
  const numbers = await Promise.all(Array.from({ length: 20 }, take));
  expect(numbers.sort((a, b) => a - b)).toEqual(Array.from({ length: 20 }, (_, i) => i + 1));
});

test('a scan answers each of its reads, and fails with one that is wrong', async () => {
  const { db } = server.context;
  const answers = await db.scan((selector) =>
    Promise.all([1, 2, 3].map((n) => selector.select('SELECT CAST(? AS INTEGER) AS "n"', n))),
  );
  expect(answers).toEqual([[{ n: 1 }], [{ n: 2 }], [{ n: 3 }]]);

  const failing = db.scan((selector) =>
    Promise.allSettled(
      ['Nowhere', 'Nowhere'].map((name) => selector.select(`SELECT 1 FROM "${name}"`)),
    ),
  );
  expect((await failing).map(({ status }) => status)).toEqual(['rejected', 'rejected']);
});

test('a write that lost a race to a deletion is a 404, unless the account went', async () => {
  const { db } = server.context;
  const { id, api } = await server.customer();
  const write = db.write.bind(db);
  const writes = vi.spyOn(db, 'write');
  onTestFinished(() => writes.mockRestore());
  const statusWhen = async (lost: (tx: Transaction) => Promise<unknown>, before = () => {}) => {
    writes.mockImplementationOnce(() => Promise.resolve(before()).then(() => write(lost)));
    return (await refusalOf(api.addAddress({ body: addressAt(1) }))).status;
  };
  const addToWhatWent = (tx: Transaction) =>
    tx.agentPosition.create({ data: { orderId: 'gone', lat: 0, lng: 0, atMs: 0 } });
  const changeWhatWent = (tx: Transaction) =>
    tx.address.update({ where: { id: 'gone' }, data: { label: 'Work' } });
  const deleteAccount = () => write((tx) => tx.user.delete({ where: { id } }));

  expect(await statusWhen(addToWhatWent)).toBe(404);
  expect(await statusWhen(changeWhatWent)).toBe(404);
  expect(await statusWhen(addToWhatWent, deleteAccount)).toBe(401);
});

test('an error is an outage by its code, whatever text it quotes', async () => {
  const { read } = server.context.db;
  const mistake = await read.$queryRaw`SELECT * FROM "ECONNREFUSED database is locked"`.catch(
    (error) => error,
  );
  const readOnly = await read.fact.create({ data: { name: 'x', value: '' } }).catch((e) => e);
  expect([isOutage(mistake), isOutage(readOnly)]).toEqual([false, true]);
});

test.runIf(postgresUrl)("options in the URL apply beside the server's own", async () => {
  const url = new URL(server.place.databaseUrl);
  url.searchParams.set('options', '-c work_mem=5MB');
  const db = await openDatabase({ ...server.place, databaseUrl: url.href });
  onTestFinished(() => db.close());
  const shown = `SELECT current_setting('work_mem') AS memory, current_setting('lock_timeout') AS wait,
    current_setting('transaction_read_only') AS frozen`;

  expect(await db.select(shown)).toEqual([{ memory: '5MB', wait: '7s', frozen: 'on' }]);
  expect(await db.write((tx) => tx.$queryRawUnsafe(shown))).toEqual([
    { memory: '5MB', wait: '7s', frozen: 'off' },
  ]);
});
