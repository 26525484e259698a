import { reviewCatalog } from '@home-delivery/backend/services/catalog/review';
import { type DataOption, withBasics } from '../basics';

export const review = (options: DataOption) =>
  withBasics(options, async (basics) => {
    const findings = await reviewCatalog(basics);
    if (findings.length === 0) console.log('Nothing in the catalogue is in doubt.');
    for (const { heading, items } of findings)
      console.log([`${heading} (${items.length}):`, ...items].join('\n  '));
  });
