import { networkInterfaces } from 'node:os';
import { isLoopback } from '@home-delivery/backend/lib/settings';

/** This machine's addresses on its local networks. */
const lanHosts = () =>
  Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);

interface Options {
  lan: boolean;
  publicUrl: string | undefined;
  /** Known only once the server listens. */
  port: () => number;
}

/** The addresses at which the demo is meant to be reached. */
export function demoOrigins({ lan, publicUrl, port }: Options) {
  const url = () => publicUrl ?? `http://localhost:${port()}`;
  const lanUrls = () => (lan ? lanHosts().map((host) => `http://${host}:${port()}`) : []);

  /** The origin that a Host header names, if it is one of ours. Anyone can send any header. */
  function recognise(host: string): string | undefined {
    if (!URL.canParse(`http://${host}`)) return undefined;
    const asked = new URL(`http://${host}`);
    if (publicUrl && new URL(publicUrl).host === asked.host) return publicUrl;
    return isLoopback(asked.origin) || lanUrls().includes(asked.origin) ? asked.origin : undefined;
  }

  return {
    url,
    lanUrls,
    recognise,
    originFor: (host = '') => recognise(host) ?? url(),
    /** For the stand-ins, which run on this machine. */
    loopback: () => `http://127.0.0.1:${port()}`,
  };
}
export type DemoOrigins = ReturnType<typeof demoOrigins>;
