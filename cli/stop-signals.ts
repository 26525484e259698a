import closeWithGrace from 'close-with-grace';

/** Longer than any request, and shorter than the 30 s that most supervisors allow. */
const GRACE_MS = 25_000;

/** On SIGINT or SIGTERM, lets the requests under way finish before the process ends. */
export function closeOnStop(close: () => Promise<unknown>) {
  closeWithGrace({ delay: GRACE_MS }, async ({ err }) => {
    if (err) console.error(err);
    await close();
  });
}
