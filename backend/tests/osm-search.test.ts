import { expect, test } from 'vitest';
import { runImport } from '../src/services/imports/run-import';
import { storeImporter } from '../src/services/imports/stores';
import { addProducts, CENTRE } from './support/catalog';
import { scratchFile } from './support/files';
import { addShopper, shopForFile } from './support/orders';

const { server } = shopForFile();

test("a store's cuisine and diet tags from OpenStreetMap are searched and filtered", async () => {
  const places = {
    Aalto: { cuisine: 'thai;ice_cream', 'diet:vegan': 'only', 'diet:halal': 'no' },
    Bjork: { cuisine: 'pizza', 'diet:gluten_free': 'yes', 'diet:vegan': 'no' },
  };
  const features = Object.entries(places).map(([name, tags]) => ({
    type: 'Feature',
    id: name,
    geometry: { type: 'Point', coordinates: [CENTRE.lng, CENTRE.lat] },
    properties: { name, amenity: 'restaurant', opening_hours: '24/7', ...tags },
  }));
  const file = scratchFile('stores', JSON.stringify({ type: 'FeatureCollection', features }));
  await runImport(storeImporter(server.context, 3), file);
  for (const id of Object.keys(places)) await addProducts(server, id, ['Lunch of the day']);

  const { api } = await addShopper(server);
  const found = async (query) =>
    (await api.listStores({ query: { ...CENTRE, ...query } })).items.map(({ name }) => name);
  for (const [query, names] of [
    [{ q: 'thai' }, ['Aalto']],
    [{ q: 'asian' }, ['Aalto']],
    [{ q: 'ice cream' }, ['Aalto']],
    [{ q: 'pizzeria' }, ['Bjork']],
    [{ q: 'gluten free pizza' }, ['Bjork']],
    [{ q: 'vegan pizza' }, []],
    [{ diet: 'vegetarian' }, ['Aalto']],
    [{ diet: 'halal' }, []],
  ]) {
    expect.soft(await found(query), JSON.stringify(query)).toEqual(names);
  }
});
