import { Argument, Command } from 'commander';
import type { BackupOptions } from './commands/backup';
import type { DemoOptions } from './commands/demo';
import type { ImportCommandOptions, ImportKind } from './commands/import';
import type { CancelOptions } from './commands/orders';
import type { ServeOptions } from './commands/serve';
import type { SettleOptions } from './commands/settle';
import type { DataOption } from './dependencies';
import { addColumnChoice, dataOption, parseRadius, parseReason, portOption } from './options';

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
  .addArgument(
    new Argument('<kind>').choices([
      'town',
      'stores',
      'products',
      'postal-codes',
      'map',
      'addresses',
      'words',
    ]),
  )
  .argument('<file>')
  .addOption(dataOption())
  .option('--dry-run', 'check the file and change nothing', false)
  .option('--radius-km <km>', 'the delivery radius of stores from OpenStreetMap', parseRadius, 3)
  .option(
    '--column <theirs=ours>',
    'read a column as one of ours, or drop it with "=ignore"; can be repeated',
    addColumnChoice,
  )
  .option('--store <id>', "read the products as this store's own file, in its own headings")
  .option('--sheet <name>', 'the sheet to read, where a workbook has products on several')
  .option('--images <folder>', 'photos, named in a column or after a SKU, barcode or product')
  .option('--replace', "remove the store's products that the file doesn't have")
  .option('--force', 'let --replace remove more than half of them')
  .action(async (kind: ImportKind, file: string, options: ImportCommandOptions) =>
    (await import('./commands/import')).importFile(kind, file, options),
  );

program
  .command('review')
  .description('list the stored hours, positions and products that deserve a second look')
  .addOption(dataOption())
  .action(async (options: DataOption) => (await import('./commands/review')).review(options));

const orders = program.command('orders').description('step in on an order');

orders
  .command('cancel')
  .description('cancel and refund an order at any open status')
  .argument('<id>')
  .requiredOption('--reason <text>', 'why, as the customer will read it', parseReason)
  .addOption(dataOption())
  .action(async (id: string, options: CancelOptions) =>
    (await import('./commands/orders')).cancelOrder(id, options),
  );

orders
  .command('settle')
  .description('list the orders and charges that a restore put on hold, or say what became of them')
  .argument('[id...]')
  .option('--delivered', 'it was paid and handed over: close it, and keep the money')
  .option('--refunded', 'it was cancelled and paid back: close it, and send nothing more')
  .option('--release', 'let it carry on, with its time-outs, void or refund')
  .option('--all', 'everything that is held')
  .addOption(dataOption())
  .action(async (ids: string[], options: SettleOptions) =>
    (await import('./commands/settle')).settleOrders(ids, options),
  );

const reviews = program.command('reviews').description("look after customers' reviews");

reviews
  .command('reported')
  .description('list the reviews that customers have reported, with their reasons')
  .addOption(dataOption())
  .action(async (options: DataOption) =>
    (await import('./commands/reviews')).showReportedReviews(options),
  );

reviews
  .command('remove')
  .description("take a review down, and out of its store's rating")
  .argument('<id>')
  .addOption(dataOption())
  .action(async (id: string, options: DataOption) =>
    (await import('./commands/reviews')).removeReviewCommand(id, options),
  );

program
  .command('accounts')
  .description("step in on a customer's account")
  .command('delete')
  .description('delete accounts as their owners can, such as those that a restore brought back')
  .argument('<id...>')
  .addOption(dataOption())
  .action(async (ids: string[], options: DataOption) =>
    (await import('./commands/accounts')).deleteAccounts(ids, options),
  );

program
  .command('backup')
  .description('copy the embedded database, photos included, also while a server runs')
  .argument('<file>')
  .addOption(dataOption())
  .option('--force', 'replace the file if it exists')
  .action(async (file: string, options: BackupOptions) =>
    (await import('./commands/backup')).backupCommand(file, options),
  );

program
  .command('restore')
  .description('make a backup the embedded database')
  .argument('<file>')
  .addOption(dataOption())
  .option('--force', 'replace the data that is there')
  .action(async (file: string, options: BackupOptions) =>
    (await import('./commands/backup')).restoreCommand(file, options),
  );

program
  .command('restored')
  .description('after pg_restore: end all sessions, reset feed cursors and hold what is open')
  .addOption(dataOption())
  .action(async (options: DataOption) =>
    (await import('./commands/backup')).restoredCommand(options),
  );
