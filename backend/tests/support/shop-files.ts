import { productImporter } from '../../src/services/imports/products/importer';
import { runImport } from '../../src/services/imports/run-import';
import { addStore } from './catalog';
import { scratchFile } from './files';
import type { TestServer } from './server';

/** A new store, and ways to import its own files. `columns` is `--column`, as an object. */
export async function shopWithFiles(server: TestServer, category = 'grocery') {
  const { id } = await addStore(server, { category });

  const products = () =>
    server.context.db.read.product.findMany({
      where: { storeId: id },
      orderBy: { position: 'asc' },
    });

  async function importFile(file: string, { columns = {}, ...options } = {}) {
    const column = Object.entries(columns).map(([theirs, ours]) => ({ theirs, ours }));
    const importer = await productImporter(server.context, { store: id, column, ...options });
    return { ...(await runImport(importer, file, options)), products: await products() };
  }

  const load = (content: string | string[] | Buffer, options = {}) =>
    importFile(
      scratchFile('products', Array.isArray(content) ? content.join('\n') : content),
      options,
    );
  return { id, products, importFile, load };
}
