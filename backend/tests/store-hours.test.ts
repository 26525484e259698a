import { expect, test, vi } from 'vitest';
import { parsedIntervals } from '../src/services/hours/parser';
import { runImport } from '../src/services/imports/run-import';
import { storeImporter } from '../src/services/imports/stores';
import { addProducts, addStore, CENTRE } from './support/catalog';
import { scratchFile } from './support/files';
import { refusalOf, serverForFile } from './support/server';

vi.mock('../src/services/hours/parser', { spy: true });

const server = serverForFile({ settings: { REGION_COUNTRY: 'GB', REGION_STATE: 'GB-SCT' } });

async function importStore(id: string, hours: string) {
  const header = 'id,name,category,lat,lng,hours,offersTakeaway,deliveryRadiusKm';
  const row = `${id},Bakery,food,${CENTRE.lat},${CENTRE.lng},"${hours}",yes,3`;
  await runImport(storeImporter(server.context, 3), scratchFile('stores', `${header}\n${row}\n`));
}

test.each([
  ['Mon-Sat 9:00-5:30', '09:00-17:30'],
  ['Mo-Su 11:00-14:00; Mo-Su 17:00-22:00', '11:00-14:00,17:00-22:00'],
])('%s is refused from a partner and from a file, showing %s', async (hours, advice) => {
  expect(await refusalOf(addStore(server, { hours }))).toMatchObject({
    status: 400,
    errors: [{ pointer: '#/hours', detail: expect.stringContaining(advice) }],
  });
  await expect(importStore('doubted', hours)).rejects.toThrow(advice);
});

test("hours pasted from a web page are understood, with the state's holidays", async () => {
  const hours = 'Mon–Sat: 9:00\u202FAM\u2009–\u20095:30\u202FPM\nBank holidays closed';
  server.setTime('2027-11-29T17:00-05:00');
  expect(await addStore(server, { hours })).toMatchObject({ closesAt: '2027-11-29T22:30:00.000Z' });
  server.setTime('2027-11-30T12:00-05:00');
  expect((await addStore(server, { hours })).isOpen, "on St Andrew's Day").toBe(false);
});

test('a listing parses no hours, after an import or two days on', async () => {
  server.setTime('2027-06-07T12:00-04:00');
  const { api } = await server.customer();
  await importStore('seasonal', 'May-Aug Mo-Su 10:00-18:00');
  await addProducts(server, 'seasonal', ['Ice cream']);

  for (const minutes of [0, 48 * 60]) {
    server.passMinutes(minutes);
    vi.mocked(parsedIntervals).mockClear();
    const { items } = await api.listStores({ query: CENTRE });
    expect(items).toMatchObject([{ id: 'seasonal', isOpen: true }]);
    expect(parsedIntervals).not.toHaveBeenCalled();
  }
});
