import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Selector } from './database';

/** Reads on a thread of its own, which answers in the order asked. A failed read ends it. */
export async function readOnThread<Result>(
  workerData: { file: string; cacheSetting: string },
  work: (selector: Selector) => Promise<Result>,
) {
  const thread = new Worker(new URL('./sqlite-reader.mjs', import.meta.url), {
    workerData,
    execArgv: [],
  });
  const answers = on(thread, 'message');
  try {
    return await work({
      dialect: 'sqlite',
      async select<Row>(sql: string, ...values: unknown[]) {
        thread.postMessage({ sql, values });
        const answer = (await answers.next()) as IteratorResult<[Row[]]>;
        if (answer.done) throw new Error('The reading thread has failed');
        return answer.value[0];
      },
    });
  } finally {
    await thread.terminate();
  }
}
