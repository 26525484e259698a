import { setTimeout as sleep } from 'node:timers/promises';
import { openDatabase } from '@home-delivery/backend/lib/database/open';
import { untilSettled } from '@home-delivery/backend/tests/faults/support/ledger';
import { seededRandom, showFigures, sized } from '@home-delivery/backend/tests/faults/support/run';
import { openTraffic } from '@home-delivery/backend/tests/faults/support/traffic';
import { expect, test } from 'vitest';
import { newDeployment } from './support/deployment';

const KILLS = Number(process.env.KILLS ?? sized(2, 200));

test(`${KILLS} kill -9s at random moments lose no money and no acknowledged write`, async () => {
  const { start, connect, gateway, place } = await newDeployment();
  const { below } = seededRandom();
  let server = await start();
  const setUp = await openDatabase(place);
  const traffic = await openTraffic(setUp, gateway.ledger, server);
  // While anyone has the SQLite file open, a new server needn't recover it.
  await setUp.close();

  for (let kill = 0; kill < KILLS; kill += 1) {
    await traffic.during([server], async () => {
      await traffic.untilWritten(1 + below(20));
      await sleep(below(50));
      const { stderr } = await server.stop('SIGKILL');
      expect(stderr).toBe('');
    });
    server = await start();
  }

  const db = await connect();
  const settledMs = await untilSettled(db);
  await traffic.checkLedger(db);
  expect(traffic.outcomes.unreachable).toBeGreaterThanOrEqual(KILLS);
  showFigures({
    settledMs,
    writes: traffic.acknowledged.length,
    charges: gateway.ledger.charges().length,
    refunds: gateway.ledger.refunds().length,
    ...traffic.outcomes,
  });
});
