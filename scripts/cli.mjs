// Runs the command line from a checkout, after building what that command needs.
import { build } from './build.mjs';

const servesTheApp = ['demo', 'serve'].includes(process.argv[2]);
await build(servesTheApp ? undefined : ['install', 'client', 'server']);

// npm runs scripts in the project's folder, but file names are meant from where it was typed.
process.chdir(process.env.INIT_CWD ?? '.');
await import('../dist/cli/main.mjs');
