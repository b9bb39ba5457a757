import { formatDate } from '@ptarmigan/domain/dates/calendarDate';
import type { HuntDocument } from '@ptarmigan/domain/finder/huntDocuments';
import type { RegEntry } from '@ptarmigan/domain/regulations/regulation';
import type { Href } from 'expo-router';

import { capitalizeText } from '@/components/regulations/huntText';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

export interface DocumentRow {
  title: string;
  detail: string;
  icon: IconName;
  tone: Tone;
  /** Null if the app can neither show nor sell the document. */
  href: Href | null;
}

const STORE_GROUPS: Partial<Record<HuntDocument['type'], string>> = {
  licence: 'Licences',
  harvestTicket: 'Harvest tickets',
  registration: 'Permits',
  lockingTag: 'Tags',
};

function getDocumentTitle(type: HuntDocument['type'], { species, huntCode }: RegEntry): string {
  const titles = {
    licence: 'hunting licence',
    harvestTicket: `${species} harvest ticket`,
    registration: `${huntCode ?? species} registration permit`,
    drawing: `${huntCode ?? species} drawing permit`,
    other: `${huntCode ?? species} permit`,
    lockingTag: `${species} locking tag`,
  };
  return capitalizeText(titles[type]);
}

/** `customerId` is the person to buy for, or null for a reader without a wallet. */
export function describeDocument(
  document: HuntDocument,
  entry: RegEntry,
  customerId: string | null,
): DocumentRow {
  const { type, credential, exemption, mayBeWaived } = document;
  if (credential) {
    const { id, validTo } = credential;
    const endsFirst = validTo !== null && validTo < (entry.seasonEnd ?? entry.effectiveTo);
    const detail = endsFirst
      ? `Held. It ends on ${formatDate(validTo)}, before the season does.`
      : 'Held';
    return {
      title: credential.type,
      detail,
      icon: 'check-circle',
      tone: 'green',
      href: `/credential/${id}`,
    };
  }

  const title = getDocumentTitle(type, entry);
  const group = STORE_GROUPS[type];
  if (exemption !== null || group === undefined) {
    const detail = exemption ?? 'Apply to the agency, and carry the paper permit.';
    return { title, detail, icon: 'information-outline', tone: 'blue', href: null };
  }
  return {
    title,
    detail: mayBeWaived
      ? 'Needed unless this unit waives it. Go to the store.'
      : 'Needed. Go to the store.',
    icon: 'cart-outline',
    tone: 'amber',
    href: { pathname: '/store', params: { group, ...(customerId && { customerId }) } },
  };
}
