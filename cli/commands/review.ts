import { reviewCatalog } from '@home-delivery/backend/services/catalog/review';
import { type DataOption, withDependencies } from '../dependencies';

export const review = (options: DataOption) =>
  withDependencies(options, async (deps) => {
    const findings = await reviewCatalog(deps);
    if (findings.length === 0) console.log('Nothing in the catalogue is in doubt.');
    for (const { heading, items } of findings)
      console.log([`${heading} (${items.length}):`, ...items].join('\n  '));
  });
