import { formatDate } from '@ptarmigan/domain/dates/calendarDate';
import {
  getRegulatoryYear,
  getRegulatoryYearEnd,
  getRegulatoryYearStart,
} from '@ptarmigan/domain/dates/regulatoryYear';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useClock, useToday } from '@/hooks/useClock';
import { useEmergencyOrders } from '@/hooks/useEmergencyOrders';

/** Warns of anything that makes the status of the hunts of `regulatoryYear` unreliable today. */
export function HuntStatusNotices({ regulatoryYear }: { regulatoryYear: number }): ReactNode {
  const today = useToday();
  const isPhoneClockWrong = useClock((clock) => clock.isPhoneClockWrong);
  const areEmergencyOrdersKnown = useEmergencyOrders().confirmedAt !== null;
  const currentYear = getRegulatoryYear(today);
  return (
    <>
      {regulatoryYear < currentYear && (
        <Banner
          kind="warning"
          title={`These rules ended on ${formatDate(getRegulatoryYearEnd(regulatoryYear))}`}
          message="Get this year’s rules before you hunt."
        />
      )}
      {regulatoryYear > currentYear && (
        <Banner
          kind="info"
          title={`These rules start on ${formatDate(getRegulatoryYearStart(regulatoryYear))}`}
          message="They do not say what is open today."
        />
      )}
      {!areEmergencyOrdersKnown && (
        <Banner
          kind="warning"
          title="Emergency orders are not on this phone"
          message="A hunt shown as open may have been closed. Connect to check."
        />
      )}
      {isPhoneClockWrong && (
        <Banner
          kind="warning"
          title="This phone’s clock may be wrong"
          message={`Seasons are shown for ${formatDate(today)}. Set the clock to automatic.`}
        />
      )}
    </>
  );
}
