import { DIALECT_JSON_VALUES } from '@multipush/contract/dialects/lenient';
import { ApiError } from '../../http/api-error.ts';
import { isRecord } from '../../http/decode.ts';

/** Alertmanager writes ten JSON values or more for an alert, so a real group meets that limit first. */
const MAX_ALERTS = DIALECT_JSON_VALUES / 10;
const MAX_LABELS = 1000;

const hasTooManyLabels = (part: unknown) =>
  isRecord(part) && Object.values(part).some((labels) => isRecord(labels) && Object.keys(labels).length > MAX_LABELS);

/** Comes before the group is read, since an empty alert costs nearly as much to read as a real one. */
export function checkGroupSize(payload: unknown) {
  if (!isRecord(payload) || !Array.isArray(payload.alerts)) return;
  if (payload.alerts.length > MAX_ALERTS || hasTooManyLabels(payload) || payload.alerts.some(hasTooManyLabels)) {
    const message = `a group may have at most ${MAX_ALERTS} alerts, each with ${MAX_LABELS} labels or annotations`;
    throw new ApiError('request_too_large', { message });
  }
}
