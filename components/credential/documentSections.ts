import type { Person } from '@ptarmigan/domain/accounts/person';
import { sortByRelation } from '@ptarmigan/domain/credentials/relatedCredentials';
import { groupCredentials } from '@ptarmigan/domain/credentials/walletGroups';
import type { CalendarDate } from '@ptarmigan/domain/dates/calendarDate';

import type { HeldCredential } from '@/hooks/useCredentials';

interface DocumentSection {
  key: string;
  title: string;
  data: HeldCredential[];
}

/** The valid credential that goes best with `current`, from the same holder if there is one. */
export function findNextDocument(
  current: HeldCredential,
  credentials: HeldCredential[],
  today: CalendarDate,
): HeldCredential | undefined {
  const others = groupCredentials(credentials, today).valid.filter(({ id }) => id !== current.id);
  const sorted = sortByRelation(others, current);
  return sorted.find(({ customerId }) => customerId === current.customerId) ?? sorted[0];
}

/** Every credential by person, with the holder of `current` first and the expired ones last. */
export function listDocumentSections(
  current: HeldCredential,
  credentials: HeldCredential[],
  people: Person[],
  today: CalendarDate,
): DocumentSection[] {
  const { valid, upcoming, inactive, expired } = groupCredentials(credentials, today);
  const isHolder = ({ customerId }: Person): boolean => customerId === current.customerId;
  const orderedPeople = [
    ...people.filter(isHolder),
    ...people.filter((person) => !isHolder(person)),
  ];

  const splitByPerson = (items: HeldCredential[], suffix = ''): DocumentSection[] =>
    orderedPeople.map(({ customerId, name }) => ({
      key: customerId + suffix,
      title: name + suffix,
      data: items.filter((item) => item.customerId === customerId),
    }));
  return [
    ...splitByPerson([...sortByRelation(valid, current), ...upcoming, ...inactive]),
    ...splitByPerson(expired, ' · Expired'),
  ].filter(({ data }) => data.length > 0);
}
