import { appendFileSync, existsSync, readFileSync } from 'node:fs';

/**
 * Replays a file of JSON lines, and returns the function that adds one. Without a file, nothing
 * outlives the process.
 */
export function openJournal<Entry>(file: string | undefined, apply: (entry: Entry) => void) {
  const lines = file && existsSync(file) ? readFileSync(file, 'utf8').split('\n') : [];
  for (const line of lines) {
    try {
      apply(JSON.parse(line) as Entry);
    } catch {
      // A line that a crash cut short was never acknowledged, so its caller will ask again.
    }
  }
  return <Written extends Entry>(entry: Written) => {
    if (file) appendFileSync(file, `\n${JSON.stringify(entry)}`);
    apply(entry);
    return entry;
  };
}
