import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { takeNumbers } from '../src/lib/database/counter';
import { serverForFile } from './support/server';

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
