import { createInterface } from 'node:readline';

/** Waits for a server process's "Ready at" line, and gives its address. The output keeps flowing. */
export const addressWhenReady = (server) =>
  new Promise((resolve, reject) => {
    server.once('close', () => reject(new Error('The server ended before it was ready.')));
    const lines = createInterface(server.stdout).on('line', (line) => {
      // `serve` says it inside a line of JSON.
      const address = /Ready at (http[^\s"]+)/.exec(line)?.[1];
      if (!address) return;
      lines.close();
      server.stdout.resume();
      resolve(address);
    });
  });
