import { EventEmitter } from 'node:events';
import type { Device, PageQuery } from '@home-delivery/core';
import { LRUCache } from 'lru-cache';
import type { SignInProviders } from '../../clients/sign-in/provider';
import { byCreation } from '../../lib/cursor';
import type { Transaction } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { notFound, Refusal, unauthorized } from '../../lib/errors';
import { newId, newSecret, sha256 } from '../../lib/ids';
import { DAY, HOUR, later } from '../../lib/time';
import type { Sockets } from '../events/sockets';

export interface Session {
  id: string;
  userId: string;
  expiresAt: Date;
}

/** A session lasts this long after its last use. */
const LIFETIME = 90 * DAY;
/** While an expired session is kept, its device gets `session_expired` and keeps the cart. */
const KEPT_AFTER_EXPIRY = 730 * DAY;
/** Short enough that a sign-out on one server reaches the others within a second. */
const CACHE_MS = 500;

export function createSessionCache() {
  return {
    byTokenHash: new LRUCache<string, Promise<Session | null>>({ max: 20_000, ttl: CACHE_MS }),
    /** `ended` tells the socket server which sessions' connections to close. */
    events: new EventEmitter<{ ended: [sessionIds: string[]] }>(),
  };
}

export interface AccountContext extends Dependencies {
  providers: SignInProviders;
  sessions: ReturnType<typeof createSessionCache>;
  sockets: Sockets;
}

/** Returns the token, of which only a hash is stored. */
export async function startSession(tx: Transaction, userId: string, deviceName: string, now: Date) {
  const token = newSecret();
  await tx.session.create({
    data: {
      id: newId(),
      tokenHash: sha256(token),
      userId,
      deviceName,
      createdAt: now,
      lastSeenAt: now,
      expiresAt: later(now, LIFETIME),
    },
  });
  return token;
}

async function loadSession({ db, clock, log }: Dependencies, tokenHash: string) {
  const session = await db.read.session.findUnique({
    where: { tokenHash },
    select: { id: true, userId: true, expiresAt: true, lastSeenAt: true },
  });
  const now = clock();
  if (session && session.expiresAt > now && later(session.lastSeenAt, HOUR) < now) {
    const data = { lastSeenAt: now, expiresAt: later(now, LIFETIME) };
    // A read must not wait for this, nor fail with it.
    db.write((tx) => tx.session.updateMany({ where: { tokenHash }, data })).catch(
      (err: unknown) => {
        log.warn({ err }, 'could not extend a session');
      },
    );
  }
  return session;
}

export async function requireSession(context: AccountContext, token: string): Promise<Session> {
  const { byTokenHash } = context.sessions;
  const tokenHash = sha256(token);
  let loading = byTokenHash.get(tokenHash);
  if (!loading) byTokenHash.set(tokenHash, (loading = loadSession(context, tokenHash)));
  const session = await loading;
  if (!session) throw unauthorized();
  if (session.expiresAt <= context.clock()) {
    throw new Refusal(401, 'session_expired', 'Your session has expired. Sign in again.');
  }
  return session;
}

/** Skips the cache. A socket's token is checked only once, so that check must be current. */
export function requireSessionAfresh(context: AccountContext, token: string) {
  context.sessions.byTokenHash.delete(sha256(token));
  return requireSession(context, token);
}

/** A command has no session cache. The servers' caches expire by themselves. */
export type SessionWriter = Dependencies & Partial<Pick<AccountContext, 'sessions'>>;

/** Ends one of the customer's sessions, or all of them. Returns how many there were. */
export async function endSessions(
  { sessions }: SessionWriter,
  tx: Transaction,
  where: { userId: string; id?: string },
) {
  const ending = await tx.session.findMany({ where, select: { id: true, tokenHash: true } });
  await tx.session.deleteMany({ where });
  tx.afterCommit(() => {
    for (const { tokenHash } of ending) sessions?.byTokenHash.delete(tokenHash);
    if (ending.length > 0)
      sessions?.events.emit(
        'ended',
        ending.map(({ id }) => id),
      );
  });
  return ending.length;
}

export async function signOutDevice(context: AccountContext, userId: string, id: string) {
  const ended = await context.db.write((tx) => endSessions(context, tx, { userId, id }));
  if (ended === 0) throw notFound('device');
}

export async function listDevices({ db, clock }: Dependencies, current: Session, query: PageQuery) {
  const paging = byCreation(query, 'desc');
  const rows = await db.read.session.findMany({
    where: { userId: current.userId, expiresAt: { gt: clock() }, ...paging.where },
    ...paging.window,
  });
  return paging.toPage(rows, (row): Device => ({
    id: row.id,
    name: row.deviceName,
    createdAt: row.createdAt.toISOString(),
    lastSeenAt: row.lastSeenAt.toISOString(),
    current: row.id === current.id,
  }));
}

export async function forgetExpiredSessions({ db, clock }: Dependencies) {
  const now = clock();
  await db.write(async (tx) => {
    await tx.session.deleteMany({ where: { expiresAt: { lte: later(now, -KEPT_AFTER_EXPIRY) } } });
    await tx.signIn.deleteMany({ where: { expiresAt: { lte: now } } });
  });
}
