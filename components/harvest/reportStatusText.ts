import { formatDate, type CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import { takesReport } from '@ptarmigan/domain/harvests/credentialUse';
import { NO_HARVEST_LABELS } from '@ptarmigan/domain/harvests/formatHarvest';
import { getReportDueDate } from '@ptarmigan/domain/harvests/reportDue';
import { formatCount } from '@ptarmigan/domain/text/formatCount';

import type { HeldCredential } from '@/hooks/useCredentials';

/** When the report is due, or that it is queued, or that it said "Did not go". Null if none applies. */
export function describeReportStatus(
  credential: HeldCredential,
  today: CalendarDate,
): string | null {
  const { report, reportDue, validation } = credential;
  if (report?.outcome === 'harvested') return report.isSent ? null : 'Report not sent yet';
  if (report) {
    return `${NO_HARVEST_LABELS[report.outcome]} · ${report.isSent ? 'reported' : 'report not sent yet'}`;
  }
  if (!reportDue || !takesReport(credential)) return null;

  const dueDate = getReportDueDate(reportDue, validation?.date ?? null);
  if (dueDate !== null)
    return `Report ${dueDate < today ? 'was due' : 'due'} ${formatDate(dueDate)}`;
  return reportDue.type === 'daysAfterKill'
    ? `Report within ${formatCount(reportDue.dayCount, 'day')} of a kill`
    : null;
}
