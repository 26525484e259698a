import { prepare } from './build.mjs';

await prepare();
