// The demo from source and Expo's dev server, both reloading on change, behind one address.
import { createServer } from 'node:http';
import { build } from './build.mjs';
import { freePort, start } from './run.mjs';

const PORT = Number(process.env.PORT ?? 3000);
const BACKEND_PATHS = /^\/(api|docs|demo|socket\.io)([/?]|$)/;

await build(['install', 'client', 'artwork']);
const { createProxyServer } = await import('http-proxy-3');

const [backendPort, expoPort] = [await freePort(), await freePort()];
const backend = start(`tsx watch --clear-screen=false cli/main.ts demo --port ${backendPort}`, {
  stdio: ['ignore', 'ignore', 'inherit'],
});
const expo = start(`npm exec -w mobile -- expo start --localhost --port ${expoPort}`);
expo.on('close', () => {
  backend.kill();
  process.exit();
});

// One origin, as in production: the API allows no other, and sign-in returns to it.
const proxy = createProxyServer().on('error', (_error, _request, response) => response.destroy());
const targetOf = ({ url }) => ({
  target: BACKEND_PATHS.test(url)
    ? `http://127.0.0.1:${backendPort}`
    : `http://localhost:${expoPort}`,
});
createServer((request, response) => proxy.web(request, response, targetOf(request)))
  .on('upgrade', (request, socket, head) => proxy.ws(request, socket, head, targetOf(request)))
  .listen(PORT, '127.0.0.1', () => console.log(`Open http://localhost:${PORT}`));
