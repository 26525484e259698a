import { expect, expectAccessible, test } from './support/fixtures';
import { button, shown } from './support/locators';
import { drag, importFile, middleOf, pinMap, saveWithPin } from './support/places';

test('the map draws imported streets, moves in every way, and is still there out of reach', async ({
  page,
  server,
  world,
  customer,
}) => {
  const { lat, lng } = world.here;
  const coordinates = [-0.0005, 0.0005].map((east) => [lng + east, lat - 0.0003]);
  const street = {
    type: 'Feature',
    geometry: { type: 'LineString', coordinates },
    properties: { highway: 'residential', name: 'Mill <b>Road' },
  };
  const streets = JSON.stringify({ type: 'FeatureCollection', features: [street] });
  await importFile(server, 'map', 'streets.geojson', streets);
  const { id } = await customer.address();
  await page.goto(`/addresses/${id}`);

  const map = pinMap(page);
  const name = map.getByText('Mill <b>Road').last();
  const expectScale = (scale: string) => expect(map.getByLabel(`Scale: ${scale}`)).toBeVisible();
  const nameX = async () => (await middleOf(name).catch(() => null))?.x;
  await expect(name).toBeVisible();
  await expect(shown(page, /OpenStreetMap/)).toBeVisible();
  await expectScale('200 ft');

  await test.step('by dragging and by the arrow keys', async () => {
    const before = await nameX();
    await drag(page, map, 60);
    await expect.poll(nameX).toBeGreaterThan(before + 40);
    await map.getByRole('application').press('ArrowRight');
    await expect.poll(nameX).toBeLessThan(before + 20);
  });

  await test.step('by the buttons, the keys, the wheel and a pinch', async () => {
    await button(page, 'Zoom in').click();
    await expectScale('100 ft');
    await map.getByRole('application').press('-');
    await expectScale('200 ft');
    const { x, y } = await middleOf(map);
    await page.mouse.move(x, y);
    await page.mouse.wheel(0, 480);
    await expectScale('500 ft');

    const device = await page.context().newCDPSession(page);
    const touch = (type, apart?: number) =>
      device.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: apart ? [-1, 1].map((side) => ({ x: x + side * apart, y, id: side + 1 })) : [],
      });
    await touch('touchStart', 10);
    for (let apart = 15; apart <= 120; apart += 5) await touch('touchMove', apart);
    await touch('touchEnd');
    await expect(map.getByLabel(/^Scale: (50|100|200) ft/)).toBeVisible();
  });

  await test.step('the pin is saved where the map was left', async () => {
    await saveWithPin(page);
    await expect(page).not.toHaveURL(`/addresses/${id}`);
    const [saved] = (await customer.api.listAddresses()).items;
    expect(saved.lat).toBeCloseTo(lat, 5);
    expect(saved.lng).toBeLessThan(lng);
    expect(saved.lng).toBeGreaterThan(lng - 0.0003);
  });

  await test.step('in the dark, after a relaunch, with no answer from the server', async () => {
    await page.route('**/api/map?*', (route) => route.abort());
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.goto(`/addresses/${id}`);
    await expect(name).toHaveAttribute('fill', '#C3CDDC');
    await expectAccessible(page);
  });
});
