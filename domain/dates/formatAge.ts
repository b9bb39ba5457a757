import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

/** Examples: `just now`, `9 days ago`. */
export function formatAge(timestamp: string, now: Date): string {
  if (now.getTime() - Date.parse(timestamp) < millisecondsInMinute) return 'just now';
  return formatDistanceStrict(timestamp, now, { addSuffix: true, roundingMethod: 'floor' });
}
