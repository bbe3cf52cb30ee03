import { getReviewQueue } from '@multipush/contract/review';
import { useRouteQuery } from '../api/queries.ts';

/** The oldest topics that await review, and how much else is waiting. */
export const useReviewQueue = (options?: { enabled: boolean }) => useRouteQuery('review', getReviewQueue, {}, options);
