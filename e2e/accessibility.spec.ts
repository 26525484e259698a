import { expect, violationsOn } from './support/fixtures';
import { resize, setTheme, sidewaysOverflow } from './support/tour/looks';
import { guide, test } from './support/tour/tour';
import { WALKS } from './support/tour/walks';

/** A theme changes only colours, so the second needs only these of axe's rules. */
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

for (const [name, walk] of Object.entries(WALKS)) {
  test(`${name}: every screen meets WCAG 2.2 AA in both themes, and fits 320 wide`, async ({
    page,
    world,
    town,
  }) => {
    test.slow();
    async function check(stop: string) {
      expect.soft(await violationsOn(page), `${stop}, light`).toEqual([]);
      await setTheme(page, 'dark');
      expect.soft(await violationsOn(page, COLOR_RULES), `${stop}, dark`).toEqual([]);
      await setTheme(page, 'light');
      expect.soft(await sidewaysOverflow(page), `${stop}, sideways`).toEqual([]);
    }

    await resize(page, 320, 844);
    await walk({ ...guide(page, check), world, town });
  });
}
