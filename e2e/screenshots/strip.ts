import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { fillCart } from '../support/cart';
import { expect, signIn } from '../support/fixtures';
import { button } from '../support/locators';
import { standAt } from '../support/places';
import { setTheme } from '../support/tour/looks';
import { guide, test } from '../support/tour/tour';

const FILE = fileURLToPath(new URL('../../docs/screenshots.webp', import.meta.url));
const CLOCK = new URL('lunchtime.mjs', import.meta.url);
const PHONE = { width: 585, height: 1266, radius: 48 };
const GAP = 36;

const outline = (paint: string) =>
  Buffer.from(`<svg width="${PHONE.width}" height="${PHONE.height}">
    <rect x="1" y="1" width="${PHONE.width - 2}" height="${PHONE.height - 2}" rx="${PHONE.radius}" ${paint}/>
  </svg>`);

const framed = (screen: Buffer) =>
  sharp(screen)
    .resize(PHONE.width, PHONE.height)
    .composite([
      { input: outline('fill="black"'), blend: 'dest-in' },
      { input: outline('fill="none" stroke="#A9B6C9" stroke-width="2"') },
    ])
    .png()
    .toBuffer();

function sideBySide(phones: Buffer[]) {
  const step = PHONE.width + GAP;
  const size = { width: phones.length * step - GAP, height: PHONE.height };
  return sharp({ create: { ...size, channels: 4, background: 'transparent' } }).composite(
    phones.map((input, index) => ({ input, left: index * step, top: 0 })),
  );
}

/** Otherwise each loads only when it is scrolled to. */
const picturesHaveLoaded = () =>
  [...document.images].every((image) => {
    image.loading = 'eager';
    return image.complete;
  });

test.use({
  serverOptions: { flags: ['--manual'], settings: { NODE_OPTIONS: `--import ${CLOCK}` } },
  timezoneId: 'America/Los_Angeles',
});

test("the README's strip", async ({ page, town }) => {
  const { maya, orders, pizza, groceries } = town;
  const phones: Buffer[] = [];
  const { visit } = guide(page, async () => {
    await page.waitForFunction(picturesHaveLoaded);
    await expect(button(page, /^View$/), 'the toast has gone').toHaveCount(0);
    phones.push(await framed(await page.screenshot()));
  });

  const health = await page.request.get('/api/health');
  await page.clock.install({ time: health.headers().date });
  await signIn(page, maya);
  await fillCart(page, maya, groceries, { ...pizza, fulfilment: 'takeaway' });
  await town.reportAgent();
  await visit('/', 'home', /fee$/);
  await visit('/search?q=ibuprofin', 'search results', /^\d+ stores$/);
  await visit('/cart', 'cart', 'Pickup time');
  await setTheme(page, 'dark');
  await town.reportAgent();
  await visit(`/orders/${orders.onTheWay.id}`, 'tracking', 'Made-up streets');
  await setTheme(page, 'light');
  await standAt(page.context(), town.home);
  await visit(`/orders/${orders.preparing.id}`, 'pass', /Works offline/);

  const { size } = await sideBySide(phones).webp({ quality: 85, effort: 6 }).toFile(FILE);
  expect(size).toBeLessThan(300_000);
});
