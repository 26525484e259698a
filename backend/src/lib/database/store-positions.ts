import type { AgentPosition } from '@home-delivery/core';
import { Prisma } from '../../generated/sqlite/client';
import type { Transaction } from './database';

/** Stores many positions in one statement, but none of a closed order and none over a newer one. */
export async function storePositions(tx: Transaction, positions: AgentPosition[]) {
  const rows = positions.map(
    ({ orderId, lat, lng, at }) => Prisma.sql`(
      ${orderId},
      CAST(${lat} AS DOUBLE PRECISION),
      CAST(${lng} AS DOUBLE PRECISION),
      CAST(${Date.parse(at)} AS BIGINT))`,
  );
  await tx.$executeRaw`
    INSERT INTO "AgentPosition" ("orderId", "lat", "lng", "atMs")
    SELECT sent.* FROM (VALUES ${Prisma.join(rows)}) AS sent
    JOIN "Order" ON "Order"."id" = sent.column1
    WHERE "Order"."closedAt" IS NULL
    ON CONFLICT ("orderId") DO UPDATE
    SET "lat" = excluded."lat", "lng" = excluded."lng", "atMs" = excluded."atMs"
    WHERE excluded."atMs" >= "AgentPosition"."atMs"`;
}
