// The thread of `sqlite-thread.ts`. It is JavaScript, since Node starts it without a compiler.
import { parentPort, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

const connection = new Sqlite(workerData.file, { readonly: true });
connection.pragma(workerData.cacheSetting);

parentPort.on('message', ({ sql, values }) => {
  parentPort.postMessage(connection.prepare(sql).all(...values));
});
