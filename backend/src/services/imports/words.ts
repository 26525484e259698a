import { fold, requiredText, termsOf } from '@home-delivery/core';
import { z } from 'zod';
import type { Dependencies } from '../../lib/dependencies';
import { type SearchWord, upsertSearchWords } from '../catalog/search-words';
import { LONGEST_NAME } from '../vocabulary/vocabulary';
import type { Cells } from './cells';
import { type ColumnChoice, ColumnMap } from './columns';
import { readCsv } from './csv-rows';
import type { Importer } from './importer';

const COLUMNS = {
  word: { required: true },
  means: { required: true, synonyms: 'meaning' },
} as const;

const phrase = requiredText(100)
  .regex(/\p{L}/u, 'Use words')
  .refine((text) => termsOf(text).length <= LONGEST_NAME, `Use at most ${LONGEST_NAME} words`);
const rowSchema = z.object({ word: phrase, means: phrase });

function toWord(cells: Cells<keyof typeof COLUMNS>): SearchWord {
  const row = cells.checked(rowSchema, { word: cells.text('word'), means: cells.text('means') });
  return { id: fold(row.word), ...row };
}

export const wordImporter = (
  dependencies: Dependencies,
  choices?: ColumnChoice[],
): Importer<SearchWord> => ({
  noun: 'words',
  read: (source) => readCsv(source, new ColumnMap(COLUMNS, choices), toWord),
  idOf: ({ id }) => id,
  save: (words) => upsertSearchWords(dependencies, words),
});
