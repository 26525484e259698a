// Loaded into the demo's server, so that the pictures show a lunchtime whenever they are taken.
import { subscribe } from 'node:diagnostics_channel';

const RealDate = Date;
const STEP_MS = 2 * 60_000;
/** About noon in Portland, where the demo's town is. */
let aheadMs = new RealDate().setUTCHours(19, 50) - RealDate.now();
const now = () => RealDate.now() + aheadMs;

globalThis.Date = new Proxy(RealDate, {
  construct: (target, parts, kind) =>
    Reflect.construct(target, parts.length ? parts : [now()], kind),
  get: (target, name) => (name === 'now' ? now : target[name]),
});

subscribe('http.server.request.start', ({ request, response }) => {
  // Each step of an order takes a while, as it would in a real store.
  if (request.url.endsWith('/status')) aheadMs += STEP_MS;
  // The app sets its clock by this header, which Node would take from the real one.
  response.setHeader('date', new Date().toUTCString());
});
