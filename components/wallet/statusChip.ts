import { CHECK_DATE_LABEL, type HeldStatus } from '@ptarmigan/domain/credentials/status';
import { isExpiringSoon } from '@ptarmigan/domain/credentials/walletGroups';
import { formatMonthDay, type CalendarDate } from '@ptarmigan/domain/dates/calendarDate';

import type { StatusChipProps } from '@/components/ui/Chip';
import type { HeldCredential } from '@/hooks/useCredentials';

export function getStatusChip(
  { validFrom, validTo, validation }: HeldCredential,
  status: HeldStatus,
  today: CalendarDate,
): StatusChipProps {
  const validationDay = validation && formatMonthDay(validation.date);
  switch (status) {
    case 'checkDate':
      return { label: CHECK_DATE_LABEL, tone: 'amber', icon: 'alert-outline' };
    case 'revoked':
      return { label: 'Revoked', tone: 'red', icon: 'cancel' };
    case 'validated':
      return { label: `Validated ${validationDay}`, tone: 'green', icon: 'check-all' };
    case 'usedAndValidated':
      return { label: `Used · validated ${validationDay}`, tone: 'green', icon: 'check-all' };
    case 'used':
      return { label: 'Used', tone: 'supporting', icon: 'check-all' };
    case 'closed':
      return { label: 'Closed', tone: 'supporting', icon: 'check-all' };
    case 'expired':
      return { label: 'Expired', tone: 'supporting', icon: 'calendar-remove-outline' };
    case 'notYetValid':
      return {
        label: `Starts ${formatMonthDay(validFrom)}`,
        tone: 'blue',
        icon: 'calendar-clock-outline',
      };
    case 'active':
      if (validTo !== null && isExpiringSoon(validTo, today)) {
        const label = `Expires ${validTo === today ? 'today' : formatMonthDay(validTo)}`;
        return { label, tone: 'amber', icon: 'clock-outline' };
      }
      return { label: 'Active', tone: 'green', icon: 'check-circle' };
  }
}
