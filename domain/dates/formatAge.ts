import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Examples: `just now`, `9 days ago`. */
export function formatAge(timestamp: string, now: Date): string {
  if (now.getTime() - Date.parse(timestamp) < MILLISECONDS_PER_MINUTE) return 'just now';
  return formatDistanceStrict(timestamp, now, { addSuffix: true, roundingMethod: 'floor' });
}
