import { Argument, Command } from 'commander';
import type { BackupOptions } from './commands/backup';
import type { DemoOptions } from './commands/demo';
import type { ImportCommandOptions, ImportKind } from './commands/import';
import type { CancelOptions, RefundOptions } from './commands/orders';
import type { CreateKeyOptions, ResumeKeysOptions } from './commands/keys';
import type { ReportOptions } from './commands/report';
import type { ServeOptions } from './commands/serve';
import type { SettleOptions } from './commands/settle';
import type { DataOption } from './dependencies';
import {
  addColumnChoice,
  addValue,
  dataOption,
  parseDay,
  parseRadius,
  parseReason,
  portOption,
} from './options';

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

program
  .command('report')
  .description('print the orders of some days as CSV, and what each store is owed')
  .requiredOption('--from <day>', "the first day, in each store's own time zone", parseDay)
  .requiredOption('--to <day>', 'the last day, which is included', parseDay)
  .option('--store <id>', 'this store alone')
  .option('--summary', 'a row for each store, in place of one for each order')
  .addOption(dataOption())
  .action(async (options: ReportOptions) => (await import('./commands/report')).report(options));

const keys = program.command('keys').description("manage stores' own keys to the partner API");

keys
  .command('create')
  .description('print a new key for one business')
  .requiredOption('--store <id>', 'a store that it covers; can be repeated', addValue)
  .addOption(dataOption())
  .action(async (options: CreateKeyOptions) =>
    (await import('./commands/keys')).createKey(options),
  );

keys
  .command('list')
  .description("list each key's id, state, time of making and stores")
  .addOption(dataOption())
  .action(async (options: DataOption) => (await import('./commands/keys')).listKeys(options));

keys
  .command('revoke')
  .description('stop a key for good, on every server')
  .argument('<id>', "the key's id, or the key itself")
  .addOption(dataOption())
  .action(async (id: string, options: DataOption) =>
    (await import('./commands/keys')).revokeKey(id, options),
  );

keys
  .command('resume')
  .description('let keys that a restore put on hold work again')
  .argument('[id...]')
  .option('--all', 'every key that is held')
  .addOption(dataOption())
  .action(async (ids: string[], options: ResumeKeysOptions) =>
    (await import('./commands/keys')).resumeKeys(ids, options),
  );

const orders = program.command('orders').description('step in on an order');
const ORDER = ['<order>', 'its short number or its id'] as const;

orders
  .command('attention')
  .description('list late orders, failed handovers, problems, refunds to repay and holds')
  .addOption(dataOption())
  .action(async (options: DataOption) =>
    (await import('./commands/attention')).showAttention(options),
  );

orders
  .command('show')
  .description('show an order with its steps, lines, refunds and reported problems')
  .argument(...ORDER)
  .addOption(dataOption())
  .action(async (order: string, options: DataOption) =>
    (await import('./commands/show-order')).showOrder(order, options),
  );

orders
  .command('refund')
  .description('refund part of an order, at any status')
  .argument(...ORDER)
  .requiredOption('--amount <money>', 'such as 4.99')
  .requiredOption('--reason <text>', 'why, as the customer will read it', parseReason)
  .addOption(dataOption())
  .action(async (order: string, options: RefundOptions) =>
    (await import('./commands/orders')).refundOrder(order, options),
  );

orders
  .command('cancel')
  .description('cancel and refund an order at any open status')
  .argument(...ORDER)
  .requiredOption('--reason <text>', 'why, as the customer will read it', parseReason)
  .addOption(dataOption())
  .action(async (order: string, options: CancelOptions) =>
    (await import('./commands/orders')).cancelOrder(order, options),
  );

orders
  .command('settle')
  .description('say what became of orders that need attention, or list what a restore put on hold')
  .argument('[order...]', "short numbers or ids, or a held charge's id")
  .option('--delivered', 'held or with an agent, it was handed over: close it, and keep the money')
  .option('--refunded', 'held, it was cancelled and paid back: close it, and send nothing more')
  .option('--release', 'held, it may carry on, with its time-outs, void or refund')
  .option('--repaid', 'you have paid back by hand the refunds that the gateway could not make')
  .option('--dismiss', 'its failed handover and reported problems need no refund')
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
