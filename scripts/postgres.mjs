import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { findProgram, freePort, installDebianPackage, isRoot } from './run.mjs';

/** Debian keeps PostgreSQL's server programs off the path. */
const DEBIAN = '/usr/lib/postgresql';

function findPrograms() {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort((a, b) => b - a) : [];
  const inDebian = versions.map((version) => join(DEBIAN, version, 'bin/initdb')).find(existsSync);
  const initdb = inDebian ?? findProgram(['initdb']);
  return initdb && dirname(initdb);
}

/**
 * A throwaway PostgreSQL on loopback, or null if there is none to be had. Given a `folder` that it
 * has used before, it carries on with the databases there.
 */
export async function startPostgres({ durable = false, folder = '' } = {}) {
  if (!findPrograms()) await installDebianPackage('postgresql');
  const programs = findPrograms();
  if (!programs) return null;

  folder ||= mkdtempSync(join(tmpdir(), 'home-delivery-postgres-'));
  // PostgreSQL refuses to run as root.
  const idOfNobody = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  const user = isRoot ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : {};
  if (isRoot) chownSync(folder, user.uid, user.gid);
  const run = (program, ...args) =>
    promisify(execFile)(join(programs, program), ['-D', 'data', ...args], { cwd: folder, ...user });

  const port = await freePort();
  const settings = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=500 -c fsync=${durable}`;
  const start = () => run('pg_ctl', '-l', 'log', '-o', settings, 'start');
  const halt = () => run('pg_ctl', '-m', 'immediate', 'stop');
  if (!existsSync(join(folder, 'data'))) {
    await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  }
  await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    halt,
    remove: () => halt().finally(() => rmSync(folder, { recursive: true, force: true })),
  };
}

/** Runs `work` with a throwaway PostgreSQL's address, which is undefined if there is none to be had. */
export async function withPostgres(work, options) {
  const postgres = await startPostgres(options);
  // Ctrl-C ends the work's own process, but would leave the detached database running.
  let wasInterrupted = false;
  const noteInterrupt = () => (wasInterrupted = true);
  process.on('SIGINT', noteInterrupt);
  try {
    await work(postgres?.url);
  } finally {
    await postgres?.remove();
    process.off('SIGINT', noteInterrupt);
  }
  if (wasInterrupted) process.exit(130);
}
