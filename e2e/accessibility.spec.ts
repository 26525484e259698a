import { violationsOn } from './support/axe';
import { expect } from './support/fixtures';
import { brokenWords, resize, scaleText, setTheme, sidewaysOverflow } from './support/tour/looks';
import { guide, test } from './support/tour/tour';
import { WALKS } from './support/tour/walks';

for (const [name, walk] of Object.entries(WALKS)) {
  test(`${name}: every screen meets WCAG 2.2 AA in both themes, and fits 320 wide with 200% text`, async ({
    page,
    world,
    town,
  }) => {
    test.slow();
    async function check(stop: string) {
      for (const theme of ['dark', 'light'] as const) {
        await setTheme(page, theme);
        expect.soft(await violationsOn(page), `${stop}, ${theme}`).toEqual([]);
      }
      expect.soft(await sidewaysOverflow(page), `${stop}, sideways`).toEqual([]);
      await scaleText(page, 2);
      expect.soft(await sidewaysOverflow(page), `${stop}, sideways with large text`).toEqual([]);
      expect.soft(await brokenWords(page), `${stop}, broken words`).toEqual([]);
      await scaleText(page, 1);
    }

    await resize(page, 320, 568);
    await walk({ ...guide(page, check), world, town });
  });
}
