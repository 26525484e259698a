import type { Dependencies } from '@home-delivery/backend/lib/dependencies';
import { OperatorError } from '@home-delivery/backend/lib/errors';
import { addressImporter } from '@home-delivery/backend/services/imports/addresses';
import type { Importer } from '@home-delivery/backend/services/imports/importer';
import { mapImporter } from '@home-delivery/backend/services/imports/map';
import { postalCodeImporter } from '@home-delivery/backend/services/imports/postal-codes';
import {
  productImporter,
  type ProductImportOptions,
} from '@home-delivery/backend/services/imports/products/importer';
import {
  type ImportSummary,
  runImport,
  type Stage,
} from '@home-delivery/backend/services/imports/run-import';
import { storeImporter } from '@home-delivery/backend/services/imports/stores';
import { wordImporter } from '@home-delivery/backend/services/imports/words';
import { type DataOption, withDependencies } from '../dependencies';

export interface ImportCommandOptions extends DataOption, ProductImportOptions {
  dryRun: boolean;
  radiusKm: number;
}

const IMPORTERS = {
  stores: (deps: Dependencies, { radiusKm, column }: ImportCommandOptions) =>
    storeImporter(deps, radiusKm, column),
  products: productImporter,
  'postal-codes': postalCodeImporter,
  map: mapImporter,
  addresses: addressImporter,
  words: (dependencies: Dependencies, { column }: ImportCommandOptions) =>
    wordImporter(dependencies, column),
};
export type ImportKind = keyof typeof IMPORTERS | 'town';

const TOWN_PARTS = ['stores', 'map', 'addresses'] as const;

const PRODUCT_OPTIONS = ['store', 'sheet', 'images', 'replace', 'force'] as const;

const BAR_WIDTH = 30;
const CLEAR_LINE = '\r\u001B[K';

function drawProgress(stage: Stage, fraction: number) {
  const bar = '█'.repeat(fraction * BAR_WIDTH).padEnd(BAR_WIDTH, '░');
  process.stderr.write(`${CLEAR_LINE}${stage.padEnd(8)} ${bar} ${Math.floor(fraction * 100)}%`);
}

function describeNote(reason: string, times: number, examples: string[] = []) {
  const rest =
    examples.length > 0 && times > examples.length ? [`and ${times - examples.length} more`] : [];
  return [times > 0 ? `  ${times} ${reason}` : `  ${reason}`, ...examples, ...rest].join(
    '\n      ',
  );
}

function describe({ noun, count, counts, notes, examples }: ImportSummary, dryRun: boolean) {
  const outcome = counts
    ? `: ${counts.created} new, ${counts.updated} changed, ${counts.unchanged} unchanged`
    : '';
  return [
    dryRun
      ? `Checked ${count} ${noun}. Nothing was changed.`
      : `Imported ${count} ${noun}${outcome}.`,
    ...[...notes].map(([reason, times]) => describeNote(reason, times, examples.get(reason))),
    ...([...notes.keys()].some((reason) => reason.startsWith('column ignored'))
      ? ['To read a column that was ignored, add --column "THEIRS=ours".']
      : []),
  ].join('\n');
}

export const importFile = (kind: ImportKind, file: string, options: ImportCommandOptions) =>
  withDependencies(options, async (deps) => {
    const misplaced = kind !== 'products' && PRODUCT_OPTIONS.find((name) => name in options);
    if (misplaced) throw new OperatorError(`--${misplaced} is only for "import products".`);
    const { dryRun } = options;
    const onProgress = process.stderr.isTTY ? drawProgress : undefined;
    const mayBeEmpty = kind === 'town';
    let total = 0;
    for (const part of kind === 'town' ? TOWN_PARTS : [kind]) {
      const importer: Importer<unknown> = await IMPORTERS[part](deps, options);
      const summary = await runImport(importer, file, { dryRun, mayBeEmpty, onProgress }).finally(
        () => {
          if (onProgress) process.stderr.write(CLEAR_LINE);
        },
      );
      console.log(describe(summary, dryRun));
      total += summary.count;
    }
    if (total === 0)
      throw new OperatorError(`${file}: there are no stores, streets or addresses in it.`);
  });
