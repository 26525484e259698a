import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import type { DemoOptions } from './commands/demo';
import type { ImportCommandOptions, ImportKind } from './commands/import';
import type { ServeOptions } from './commands/serve';

function parsePort(text: string) {
  if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new InvalidArgumentError('Use a number from 0 to 65535.');
}

function parseRadius(text: string) {
  const km = Number(text.replace(',', '.'));
  if (text.trim() && km >= 0 && km <= 200) return km;
  throw new InvalidArgumentError('Use a number from 0 to 200.');
}

const portOption = () =>
  new Option('--port <number>', 'the port to listen on').argParser(parsePort).default(3000);

const dataOption = (folder = 'data/server') =>
  new Option('--data <folder>', "the embedded database's folder").default(folder);

export const program = new Command('home-delivery')
  .description('The backend and web app of Home Delivery. Settings come from the environment.')
  .showHelpAfterError('Add --help to see the usage.');

// Each command is loaded when it is run: `serve` must never load a stand-in.

program
  .command('demo')
  .description('run the real server with stand-ins and a made-up town')
  .addOption(portOption())
  .addOption(dataOption('data/demo'))
  .option('--empty', 'make up no stores', false)
  .option('--manual', 'let the stand-in store and agent do nothing by themselves', false)
  .option('--lan', 'accept connections from the local network, for a phone', false)
  .action(async (options: DemoOptions) => (await import('./commands/demo')).demo(options));

program
  .command('serve')
  .description('run the production server')
  .addOption(portOption())
  .addOption(dataOption())
  .option(
    '--host <address>',
    'the address to listen on (default: all, or loopback if PUBLIC_URL is)',
  )
  .action(async (options: ServeOptions) => (await import('./commands/serve')).serve(options));

program
  .command('import')
  .description('check a whole file, and then add or update what is in it')
  .addArgument(new Argument('<kind>').choices(['stores', 'products', 'postal-codes', 'map']))
  .argument('<file>')
  .addOption(dataOption())
  .option('--dry-run', 'check the file and change nothing', false)
  .option('--radius-km <km>', 'the delivery radius of stores from OpenStreetMap', parseRadius, 3)
  .action(async (kind: ImportKind, file: string, options: ImportCommandOptions) =>
    (await import('./commands/import')).importFile(kind, file, options),
  );
