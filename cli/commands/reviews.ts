import { OperatorError, Refusal } from '@home-delivery/backend/lib/errors';
import { listReportedReviews, removeReview } from '@home-delivery/backend/services/reviews/reports';
import { type DataOption, withExistingData } from '../dependencies';

/** Escaped, so that what a customer wrote can't pass for a line of the list. */
const quoted = (text: string) => JSON.stringify(text);

export const showReportedReviews = (options: DataOption) =>
  withExistingData(options, async (deps) => {
    const reviews = await listReportedReviews(deps);
    if (reviews.length === 0) console.log('No review has been reported.');
    for (const { id, storeName, stars, text, reasons } of reviews) {
      const lines = [quoted(text), ...reasons.map((reason) => `Reported: ${quoted(reason)}`)];
      console.log([`${id}  ${storeName}, ${stars} of 5 stars`, ...lines].join('\n  '));
    }
  });

export const removeReviewCommand = (id: string, options: DataOption) =>
  withExistingData(options, async (deps) => {
    await removeReview(deps, id).catch((error: unknown) => {
      throw error instanceof Refusal ? new OperatorError(`${id}: ${error.message}`) : error;
    });
    console.log(`Removed ${id}. It no longer counts in the store's rating.`);
  });
